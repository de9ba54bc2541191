import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

const PHONE_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, bottom: 34, left: 0, right: 0 },
};

function createFakeFileStore() {
  const files = new Map();
  const cachedUrls = new Set();
  function listPaths(directoryPath) {
    return [...files.keys()].filter((path) => path.startsWith(`${directoryPath}/`));
  }

  return {
    files,
    async importFile(sourceUri, path) {
      files.set(path, sourceUri);
      return `file:///${path}`;
    },
    listFiles: async (directoryPath) =>
      listPaths(directoryPath).map((path) => ({
        name: path.split('/').at(-1),
        uri: `file:///${path}`,
      })),
    readText: async (path) => files.get(path) ?? null,
    readBase64: async (uri) => btoa(uri),
    writeText: async (path, text) => files.set(path, text),
    deleteFile: async (path) => files.delete(path),
    deleteDirectory: async (directoryPath) =>
      listPaths(directoryPath).forEach((path) => files.delete(path)),
    appendFilePart: async (form, { uri }) => form.append('file', uri),
    cacheRemoteFile: async (url) => cachedUrls.add(url),
    isRemoteFileCached: async (url) => cachedUrls.has(url),
    shareRemoteFile: jest.fn(async () => {}),
    getCacheBytes: async () => 0,
    clearCaches: jest.fn(async () => {}),
  };
}

function createFakeReminderScheduler() {
  let pendingReminders = [];
  return {
    listReminders: () => pendingReminders,
    async setReminders(reminders, { keepsUnlisted }) {
      const unlistedReminders = pendingReminders.filter(
        ({ id }) => !reminders.some((reminder) => reminder.id === id),
      );
      pendingReminders = keepsUnlisted ? [...unlistedReminders, ...reminders] : reminders;
    },
    async clearReminders() {
      pendingReminders = [];
    },
    subscribeToTaps: jest.fn(() => () => {}),
  };
}

/** The device services other than the network ones. */
export function createFakeDevice() {
  const credentials = new Map();
  return {
    deviceName: 'Test phone',
    platform: 'ios',
    credentialStore: {
      getItem: async (key) => credentials.get(key) ?? null,
      setItem: async (key, value) => credentials.set(key, value),
      removeItem: async (key) => credentials.delete(key),
    },
    crashReporter: { reportError: jest.fn(console.error) },
    mediaPicker: { takePhoto: jest.fn(), pickPhotos: jest.fn(), pickDocuments: jest.fn() },
    fileStore: createFakeFileStore(),
    pushTokenProvider: {
      getPermission: jest.fn(async () => 'granted'),
      requestToken: jest.fn(async () => null),
      subscribeToTaps: jest.fn(() => () => {}),
      setBadgeCount: jest.fn(async () => {}),
      dismissAll: jest.fn(async () => {}),
    },
    reminderScheduler: createFakeReminderScheduler(),
    locationProvider: {
      getAccess: jest.fn(async () => 'granted'),
      requestAccess: jest.fn(async () => 'granted'),
      watchPosition: jest.fn(async () => () => {}),
    },
    contactReader: {
      getAccess: jest.fn(async () => 'undetermined'),
      requestAccess: jest.fn(async () => {}),
      extendLimitedAccess: jest.fn(async () => {}),
      readContacts: jest.fn(async () => []),
    },
    biometricAuthenticator: {
      isAvailable: async () => true,
      authenticateUser: jest.fn(async () => true),
    },
    setSnapshotHidden: jest.fn(async () => {}),
    setAppearance: jest.fn(),
    RadiusMap: View,
    WebView: (props) => <View aria-label={props.label} {...props} />,
    // Pick a date with `fireEvent(screen.getByTestId('date-picker'), 'confirm', date)`.
    DatePicker: (props) => props.isVisible && <View testID="date-picker" {...props} />,
    SafeAreaProvider: (props) => <SafeAreaProvider initialMetrics={PHONE_METRICS} {...props} />,
  };
}
