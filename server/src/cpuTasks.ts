// The entry of worker threads.
import { agreementCpuTasks } from './modules/agreements/cpuTasks';
import { designCpuTasks } from './modules/designs/cpuTasks';

const TASK_LOADERS = { ...agreementCpuTasks, ...designCpuTasks };

export default async function runCpuTask({
  name,
  input,
}: {
  name: string;
  input: never;
}) {
  const loadTask = TASK_LOADERS[name];
  if (!loadTask) {
    throw new Error(`Unknown CPU task name: ${name}`);
  }
  const task = await loadTask();
  return task(input);
}
