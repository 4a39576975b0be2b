// Stand-ins for the native modules. The file system is Expo's own in-memory mock.
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-font', () => ({ useFonts: () => [true], isLoaded: () => true, loadAsync: async () => {} }));
jest.mock('expo-splash-screen', () => ({ hide() {}, preventAutoHideAsync() {} }));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-localization', () => ({
  getLocales: () => [
    { currencyCode: 'USD', regionCode: 'US', decimalSeparator: '.', digitGroupingSeparator: ',' },
  ],
}));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-linking', () => ({
  getLinkingURL: () => null,
  clearInitialURL() {},
  addEventListener: () => ({ remove() {} }),
  openSettings: jest.fn(),
}));
jest.mock('expo-sharing', () => ({ getSharedPayloads: () => [], shareAsync: jest.fn() }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  launchImageLibraryAsync: jest.fn(),
}));

jest.mock('expo-image-manipulator', () => {
  const sharp = require('sharp');
  const { File } = require('expo-file-system');
  const { cached } = require('./cached');
  function manipulate(source) {
    let image =
      typeof source === 'string'
        ? sharp(Buffer.from(new File(source).bytesSync())).autoOrient()
        : sharp(source.png);
    return {
      rotate: (degrees) => (image = image.rotate(degrees)),
      crop: ({ originX, originY, width, height }) =>
        (image = image.extract({ left: originX, top: originY, width, height })),
      resize: ({ width }) => (image = image.resize(width)),
      release() {},
      async renderAsync() {
        const { data: png, info } = await image
          .png({ compressionLevel: 0 })
          .toBuffer({ resolveWithObject: true });
        const saveAsync = async ({ format, compress }) =>
          cached(
            await sharp(png)
              .toFormat(format, { quality: Math.round(compress * 100) })
              .toBuffer(),
          );
        return { png, width: info.width, height: info.height, saveAsync, release() {} };
      },
    };
  }
  return { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg', PNG: 'png' } };
});

// Chromium's own print-to-PDF is the nearest thing to a phone's WebView.
jest.mock('expo-print', () => ({
  async printToFileAsync({ html, width, height, margins }) {
    const page = margins
      ? `margin:${margins.top}pt ${margins.right}pt ${margins.bottom}pt ${margins.left}pt`
      : '';
    const input = html.replace('</head>', `<style>@page{size:${width}pt ${height}pt;${page}}</style></head>`);
    const pdf = require('node:child_process').execFileSync(
      process.execPath,
      ['tests/support/printWithChromium.mjs'],
      { input },
    );
    return require('./cached').cached(pdf);
  },
}));
