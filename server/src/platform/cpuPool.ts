import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';

// Aborting terminates the thread, so a file that makes a parser loop cannot hold one for good.
const TASK_TIMEOUT_MS = 300_000;

/** A function listed in `cpuTasks.ts`. Its input and result cross a thread boundary. */
export type CpuTask = (input: never) => unknown;

/** Tasks by name. Each loads on first use, so a thread holds only the libraries that it needs. */
export type CpuTaskLoaders = Record<string, () => Promise<CpuTask>>;

export interface CpuPool {
  run<Task extends CpuTask>(
    name: string,
    input: Parameters<Task>[0],
  ): Promise<Awaited<ReturnType<Task>>>;
  close(): Promise<void>;
}

export function createCpuPool(workerFile: URL): CpuPool {
  const pool = new Piscina({
    filename: workerFile.href,
    minThreads: 0,
    maxThreads: Math.min(2, availableParallelism()),
    idleTimeout: 60_000,
    // Synchronous waiting would pause timers and lazy imports between tasks.
    atomics: 'disabled',
  });
  return {
    run: (name, input) =>
      pool.run(
        { name, input },
        { signal: AbortSignal.timeout(TASK_TIMEOUT_MS) },
      ),
    close: () => pool.destroy(),
  };
}
