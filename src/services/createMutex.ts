import type { RunExclusive } from './device';

/** `RunExclusive` for an app that runs as a single JavaScript instance. */
export function createMutex(): RunExclusive {
  const lastTasks = new Map<string, Promise<unknown>>();
  return (name, task) => {
    const result = (lastTasks.get(name) ?? Promise.resolve()).then(task, task);
    lastTasks.set(name, result);
    return result;
  };
}
