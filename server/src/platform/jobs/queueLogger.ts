import { Logger } from 'graphile-worker';

// The queue's own log lines quote error messages, which can hold personal data.
export const silentQueueLogger = new Logger(() => () => {});
