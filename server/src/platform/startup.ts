// Whatever is still running then is recovered as after a crash.
const SHUTDOWN_TIMEOUT_MS = 30_000;

/** A failure that the operator can fix, reported as one line without a stack trace. */
export class StartupError extends Error {}

export function runEntryPoint(main: () => Promise<void>): void {
  main().catch(error => {
    console.error(error instanceof StartupError ? error.message : error);
    process.exit(1);
  });
}

export function stopOnSignal(stop: () => Promise<void>): void {
  let stopping: Promise<void> | undefined;
  for (const signal of ['SIGINT', 'SIGTERM']) {
    // npm forwards a terminal's SIGINT, so the same signal can arrive twice.
    process.on(signal, () => {
      setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT_MS);
      stopping ??= stop().then(() => process.exit(0));
    });
  }
}
