import type { ComponentType } from 'react';
import type { ApiClient, AuthClient } from '../api/clients';
import type { Billing } from './billing';
import type {
  DateTimeInputProps,
  IconGlyphProps,
  OptionPickerProps,
  PagePreviewProps,
} from './components';
import type { Desktop } from './desktop';
import type {
  Appearance,
  CrashReporter,
  Network,
  Passkeys,
  RunExclusive,
  Sharing,
  Unsubscribe,
} from './device';
import type { Files } from './files';
import type { LocalNotifications } from './notifications';

/** Everything that an entry point hands to the app. */
export interface Services {
  api: ApiClient;
  auth: AuthClient;

  appearance: Appearance;
  /** Absent without a billing vendor. */
  billing?: Billing;
  crashReporter: CrashReporter;
  /** Absent on the phone. */
  desktop?: Desktop;
  files: Files;
  /** Sends Android's Back to `listener` until the returned function is called. Absent in browsers. */
  interceptBackButton?(listener: () => void): Unsubscribe;
  /** Keeps the screen on until the returned function is called. */
  keepScreenAwake(): Unsubscribe;
  network: Network;
  notifications: LocalNotifications;
  /** Opens the app's page in the system settings. Absent in browsers. */
  openSystemSettings?(): Promise<void>;
  passkeys: Passkeys;
  runExclusive: RunExclusive;
  sharing: Sharing;
  /** Resolves once a modal that was just closed has left the screen. Present only on iOS. */
  waitForSheetDismissal?(): Promise<void>;

  DateTimeInput: ComponentType<DateTimeInputProps>;
  IconGlyph: ComponentType<IconGlyphProps>;
  OptionPicker: ComponentType<OptionPickerProps>;
  PagePreview: ComponentType<PagePreviewProps>;
}
