import { View } from 'react-native';
import { createMutex } from '../../../src/services/createMutex';

function createNetworkFake(isInitiallyConnected) {
  const listeners = new Set();
  let isConnected = isInitiallyConnected;
  return {
    subscribe(listener) {
      listeners.add(listener);
      listener(isConnected);
      return () => listeners.delete(listener);
    },
    isConnected: () => isConnected,
    setConnected(value) {
      isConnected = value;
      listeners.forEach(listener => listener(value));
    },
  };
}

/** Drive it with `fireEvent(screen.getByLabelText(label), 'change', value)`. */
function ControlFake({ label, title, ...props }) {
  return <View accessibilityLabel={label ?? title} {...props} />;
}

export function createDeviceFakes({ isConnected }) {
  return {
    appearance: { applyTheme: jest.fn() },
    crashReporter: { recordError: jest.fn(error => console.error(error)) },
    files: {
      pickDocument: jest.fn(async () => undefined),
      pickImage: jest.fn(async () => ({ status: 'cancelled' })),
      uploadFile: jest.fn(),
      shareDownload: jest.fn(),
      retainFile: jest.fn(async file => file),
      getDisplayUri: async file => file.uri,
      releaseFile: jest.fn(async () => {}),
      releaseAllFiles: jest.fn(async () => {}),
    },
    keepScreenAwake: jest.fn(() => jest.fn()),
    network: createNetworkFake(isConnected),
    notifications: {
      getPermission: jest.fn(async () => 'undetermined'),
      requestPermission: jest.fn(async () => 'granted'),
      show: jest.fn(async () => {}),
      replaceSchedule: jest.fn(async () => {}),
      cancelAll: jest.fn(async () => {}),
      subscribeToOpen: jest.fn(() => jest.fn()),
    },
    openSystemSettings: jest.fn(async () => {}),
    passkeys: {
      isSupported: () => true,
      createCredential: jest.fn(),
      getAssertion: jest.fn(),
    },
    runExclusive: createMutex(),
    sharing: {
      copyText: jest.fn(async () => {}),
      shareLink: jest.fn(async () => 'shared'),
    },
    DateTimeInput: ControlFake,
    IconGlyph: () => null,
    OptionPicker: ControlFake,
    PagePreview: ControlFake,
  };
}
