// Replaces the libraries behind src/platform/native, for that directory's tests. Import it first.
import { Platform } from 'react-native';

jest.mock('react-native-blob-util', () =>
  jest.requireActual('./blobUtilMock').createBlobUtilMock(),
);
jest.mock('react-native-get-random-values', () => ({}));
jest.mock('react-native-video', () => ({
  __esModule: true,
  default: 'Video',
}));
jest.mock('react-native-pdf', () => 'Pdf');
jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));
jest.mock('react-native-localize', () => ({ getCountry: () => 'PT', uses24HourClock: () => true }));
jest.mock('react-native-device-info', () => ({
  getModel: () => 'Pixel 9',
  getVersion: () => '1.2.3',
}));
jest.mock('react-native-image-picker', () => ({
  launchCamera: jest.fn(),
  launchImageLibrary: jest.fn(),
}));
jest.mock('react-native-permissions', () => jest.requireActual('react-native-permissions/mock'));
jest.mock('@bam.tech/react-native-image-resizer', () => ({ createResizedImage: jest.fn() }));
jest.mock('@react-native-clipboard/clipboard', () => ({ setString: jest.fn() }));
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));
jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(() => () => {}),
}));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: error => 'code' in error,
  types: { pdf: 'application/pdf' },
  pick: jest.fn(),
  keepLocalCopy: jest.fn(),
  saveDocuments: jest.fn(),
}));
jest.mock('@platform/native/specs/NativeVideoFrames', () => ({ writeFirstFrame: jest.fn() }));

jest.mock('@notifee/react-native', () => ({
  __esModule: true,
  ...jest.requireActual('@notifee/react-native/src/types/Notification'),
  ...jest.requireActual('@notifee/react-native/src/types/NotificationAndroid'),
  default: {
    cancelAllNotifications: jest.fn(async () => {}),
    createChannel: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: jest.fn(async () => ({ authorizationStatus: 0 })),
    isChannelBlocked: jest.fn(async () => false),
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    registerForegroundService: jest.fn(),
    requestPermission: jest.fn(async () => {}),
    stopForegroundService: jest.fn(async () => {}),
  },
}));

jest.mock('@op-engineering/op-sqlite', () => {
  const database = {
    execute: jest.fn(async () => ({ rows: [] })),
    executeBatch: jest.fn(async () => {}),
    close: jest.fn(),
  };
  return { database, open: jest.fn(() => database), isSQLCipher: jest.fn(() => true) };
});

const mockPreferences = new Map();
jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: async key => mockPreferences.get(key) ?? null,
  setItem: async (key, value) => void mockPreferences.set(key, value),
}));

const mockSecrets = new Map();
jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'AccessibleAfterFirstUnlockThisDeviceOnly' },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(
    async ({ service }) => mockSecrets.has(service) && { password: mockSecrets.get(service) },
  ),
  setGenericPassword: jest.fn(async (_name, secret, { service }) =>
    mockSecrets.set(service, secret),
  ),
  resetGenericPassword: async ({ service }) => mockSecrets.delete(service),
}));

export function setOperatingSystem(name: 'android' | 'ios', version = 35): void {
  Object.defineProperties(Platform, { OS: { value: name }, Version: { value: version } });
}

beforeEach(() => {
  jest.clearAllMocks();
  mockPreferences.clear();
  mockSecrets.clear();
  jest.requireMock('react-native-blob-util').resetDisk();
  setOperatingSystem('android');
});
