import { createHttpClient } from '@worksprig/core/client';
import { colorScheme } from 'nativewind';
import { Linking, Platform } from 'react-native';
import { getDeviceNameSync } from 'react-native-device-info';
import { generateId } from '../src/api/generateId';
import { createMutex } from '../src/services/createMutex';
import type { Services } from '../src/services/services';
import { createCrashReporter } from './crashReporter';
import { DateTimeInput } from './DateTimeInput';
import { pickDocument, pickImage } from './filePickers';
import { shareDownload, uploadFile } from './fileTransfer';
import { IconGlyph } from './IconGlyph';
import { interceptBackButton } from './interceptBackButton';
import { keepScreenAwake } from './keepScreenAwake';
import { createKeychainTokenStore } from './keychainTokenStore';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { OptionPicker } from './OptionPicker';
import { PagePreview } from './PagePreview';
import { passkeys } from './passkeys';
import {
  getDisplayUri,
  releaseAllFiles,
  releaseFile,
  retainFile,
} from './retainedFiles';
import { sharing } from './sharing';
import { waitForSheetDismissal } from './waitForSheetDismissal';

export function createPhoneServices(serverUrl: string): Services {
  const tokenStore = createKeychainTokenStore(serverUrl);
  return {
    ...createHttpClient({
      serverUrl,
      deviceName: getDeviceNameSync(),
      generateId,
      tokenStore,
    }),
    appearance: { applyTheme: preference => colorScheme.set(preference) },
    crashReporter: createCrashReporter(),
    files: {
      pickDocument,
      pickImage,
      uploadFile,
      shareDownload,
      retainFile,
      getDisplayUri,
      releaseFile,
      releaseAllFiles,
    },
    interceptBackButton,
    keepScreenAwake,
    network: createNetwork(serverUrl),
    notifications: createNotifications(),
    openSystemSettings: () => Linking.openSettings(),
    passkeys,
    runExclusive: createMutex(),
    sharing,
    waitForSheetDismissal: Platform.select({ ios: waitForSheetDismissal }),
    DateTimeInput,
    IconGlyph,
    OptionPicker,
    PagePreview,
  };
}
