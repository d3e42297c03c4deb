// Node does not pass tsx's loader on to worker threads, so this entry registers it again.
import { fileURLToPath } from 'node:url';
import { register } from 'tsx/esm/api';

register({
  tsconfig: fileURLToPath(
    new URL('../../server/tsconfig.json', import.meta.url),
  ),
});

export default (await import('../../server/src/cpuTasks.ts')).default;
