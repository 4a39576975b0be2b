const expo = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

// Each folder, and the other folders that it may import.
const RULES = ['services', 'records', 'utils'];
const MAY_IMPORT = {
  navigation: ['screens', 'context', 'components', 'constants', 'theme', 'locales'],
  screens: ['components', 'context', 'hooks', 'constants', 'theme', 'locales', ...RULES],
  hooks: ['components', 'context', 'constants', 'locales', ...RULES],
  components: ['constants', 'theme', 'locales', ...RULES],
  context: ['store', ...RULES],
  store: ['pipeline', ...RULES],
  pipeline: ['locales', ...RULES],
  storage: ['records', 'utils'],
  device: ['engine', 'utils'],
  engine: ['utils'],
  services: ['locales', 'records', 'utils'],
  records: ['utils'],
  constants: [],
  theme: [],
  locales: [],
  utils: [],
};
const FOLDERS = Object.keys(MAY_IMPORT);
const inFolders = (folders) => folders.map((folder) => `${folder}/**/*.js`);
const TESTS = ['**/*.test.js', 'tests/**'];

const zones = [
  ...FOLDERS.map((folder) => ({
    target: `./${folder}`,
    from: '.',
    except: [folder, 'node_modules', ...MAY_IMPORT[folder]].map((allowed) => `./${allowed}`),
  })),
  { target: './components/ui', from: './services' },
  { target: './components/ui', from: './components', except: ['./ui'] },
];

const DEVICE_MODULES = {
  group: ['expo', 'expo-*', '!expo-status-bar'],
  message: 'Only device/ touches the platform.',
};
const KEY_VALUE = {
  group: ['@react-native-async-storage/*', 'idb-keyval'],
  message: 'Only storage/ keeps records.',
};
const REACT = { group: ['react', 'react-*', '@react-*'], message: 'Rules and the store run without React.' };
const forbidImports = (folders, patterns) => ({
  files: inFolders(folders),
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns }] },
});

const OFFLINE = 'The app makes no network request.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'RTCPeerConnection'];
const NETWORK_MEMBERS = [
  ...NETWORK_GLOBALS,
  'sendBeacon',
  'getIpAddressAsync',
  'downloadFileAsync',
  'createDownloadTask',
  'createUploadTask',
  'upload',
  'openURL',
];
const networkGlobals = NETWORK_GLOBALS.map((name) => ({ name, message: OFFLINE }));
const browserGlobals = ['document', 'window', 'localStorage'].map((name) => ({
  name,
  message: 'Phones have no browser; use a .web.js twin.',
}));
const networkSyntax = [
  {
    selector: `CallExpression > MemberExpression.callee[property.name=/^(${NETWORK_MEMBERS.join('|')})$/]`,
    message: OFFLINE,
  },
  { selector: 'ImportSpecifier[imported.name="getIpAddressAsync"]', message: OFFLINE },
  { selector: 'Literal[value=/^(https?|wss?):/]', message: OFFLINE },
];
const colorLiteral = {
  selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
  message: 'Colours come from theme/.',
};

module.exports = defineConfig([
  { ignores: ['dist/', '.expo/', '.scratch/', 'ios/', 'android/'] },
  expo,
  { rules: { 'import/named': 'error', 'no-unused-vars': ['error', { ignoreRestSiblings: true }] } },
  {
    files: ['App.js', ...inFolders(FOLDERS)],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
      'no-restricted-globals': ['error', ...networkGlobals, ...browserGlobals],
      'no-restricted-syntax': ['error', ...networkSyntax, colorLiteral],
    },
  },
  {
    files: ['**/*.web.js', 'engine/**/*.js'],
    rules: { 'no-restricted-globals': ['error', ...networkGlobals] },
  },
  // The preset would check a phone adapter's imports against their browser twins.
  {
    files: ['device/*.js'],
    ignores: ['**/*.web.js'],
    settings: { 'import/resolver': { node: { extensions: ['.js'] }, typescript: { extensions: ['.js'] } } },
  },
  { files: ['theme/colors.js'], rules: { 'no-restricted-syntax': 'off' } },
  forbidImports(
    ['navigation', 'screens', 'hooks', 'components', 'context', 'theme'],
    [DEVICE_MODULES, KEY_VALUE],
  ),
  forbidImports(['store', 'pipeline', 'engine', 'locales', ...RULES], [DEVICE_MODULES, KEY_VALUE, REACT]),
  forbidImports(['storage'], [DEVICE_MODULES]),
  forbidImports(['device'], [{ ...KEY_VALUE, group: ['@react-native-async-storage/*'] }]),
  {
    files: ['*.config.js', 'plugins/**', 'scripts/**', ...TESTS],
    languageOptions: { globals: globals.node },
  },
  { files: TESTS, ignores: ['tests/browser/**'], languageOptions: { globals: globals.jest } },
]);
