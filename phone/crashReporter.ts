import { TurboModuleRegistry } from 'react-native';
import type { CrashReporter } from '../src/services/device';

// Linked only when the project has a Firebase configuration file; see react-native.config.js.
const NATIVE_MODULE_NAME = 'NativeRNFBTurboCrashlytics';

/** A copy with only the type and the stack frames, because a message can quote contact data. */
function redactError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`Thrown value of type ${typeof error}`);
  }
  const frames =
    (error.stack ?? '').replace(error.message, '').match(/^\s+at .*/gm) ?? [];
  return Object.assign(new Error(error.name), {
    stack: [error.name, ...frames].join('\n'),
  });
}

async function startCrashlytics() {
  const { getCrashlytics, recordError } =
    await import('@react-native-firebase/crashlytics');
  const crashlytics = getCrashlytics();
  // getCrashlytics installs a global handler that would report messages as they are.
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) =>
    reportUncaughtError(redactError(error), isFatal),
  );
  return (error: unknown) => recordError(crashlytics, redactError(error));
}

export function createCrashReporter(): CrashReporter {
  const pendingRecorder = TurboModuleRegistry.get(NATIVE_MODULE_NAME)
    ? startCrashlytics().catch(() => undefined)
    : undefined;
  return {
    recordError(error) {
      // A report that cannot be sent is dropped.
      pendingRecorder?.then(sendReport => sendReport?.(error)).catch(() => {});
    },
  };
}
