// Replaces each native library that phone/ imports. Import this file before any of them.
jest.mock('../../../global.css', () => ({}));
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('@notifee/react-native', () => {
  const notifeeMock = require('@notifee/react-native/jest-mock');
  notifeeMock.default.getInitialNotification.mockResolvedValue(null);
  return notifeeMock;
});
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-clipboard/clipboard', () => ({
  setString: jest.fn(),
}));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
}));
jest.mock('@react-native-vector-icons/material-design-icons/static', () => ({
  MaterialDesignIcons: 'MaterialDesignIcons',
}));
jest.mock('react-native-device-info', () => ({
  getDeviceNameSync: () => 'Zoë’s phone',
}));
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-passkey', () => ({
  Passkey: { isSupported: () => true, create: jest.fn(), get: jest.fn() },
}));
jest.mock('react-native-share', () => ({
  open: jest.fn(async () => ({ success: true })),
}));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('react-native-keychain', () => {
  const passwords = new Map();
  return {
    ACCESSIBLE: {},
    getGenericPassword: async ({ service }) =>
      passwords.has(service) && { password: passwords.get(service) },
    setGenericPassword: async (_username, password, { service }) =>
      passwords.set(service, password),
    resetGenericPassword: async ({ service }) => passwords.delete(service),
  };
});
jest.mock('@react-native-documents/picker', () => ({
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  types: { allFiles: '*/*', pdf: 'application/pdf' },
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
}));
jest.mock('@dr.pogodin/react-native-fs', () => ({
  CachesDirectoryPath: '/caches',
  DocumentDirectoryPath: '/documents',
  copyFile: jest.fn(),
  exists: jest.fn(async () => true),
  mkdir: jest.fn(),
  readFile: jest.fn(),
  unlink: jest.fn(),
}));
jest.mock('react-native-blob-util', () => {
  const fetch = jest.fn();
  return { fetch, config: () => ({ fetch }), wrap: path => `wrapped:${path}` };
});

beforeEach(() => jest.clearAllMocks());
