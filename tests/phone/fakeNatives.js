// Stand-ins for the native modules, each written from the installed library's Kotlin and Swift.
// The file system is Expo's own in-memory mock, with Android's content addresses added.
jest.mock('@react-native-async-storage/async-storage', () => require('./natives/asyncStorage').default);
jest.mock('expo-file-system', () => require('./natives/fileSystem'));
jest.mock('expo-file-system/legacy', () => require('./natives/legacyFileSystem'));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///cache/engine.html' }) }) },
}));
jest.mock('react-native-webview', () => require('./natives/webView'));
jest.mock('../../device/engine', () => require('./quickEngine'));
jest.mock('expo-document-picker', () => require('./natives/pickers'));
jest.mock('expo-image-picker', () => require('./natives/pickers'));
jest.mock('expo-image-manipulator', () => require('./natives/imageManipulator'));
jest.mock('expo-print', () => require('./natives/print'));
jest.mock('expo-sharing', () => require('./natives/sharing'));
jest.mock('expo-linking', () => require('./natives/system'));
jest.mock('expo-network', () => require('./natives/system'));
jest.mock('expo-localization', () => require('./natives/system'));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-font', () => ({ useFonts: () => [true], isLoaded: () => true, loadAsync: async () => {} }));
jest.mock('expo-splash-screen', () => ({ hide() {}, preventAutoHideAsync() {} }));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
