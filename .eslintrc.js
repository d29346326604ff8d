const NATIVE_SERVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-clipboard/clipboard',
  '@react-native-community/netinfo',
  '@react-native-documents/picker',
  'react-native-device-info',
  'react-native-mmkv',
  'react-native-share',
  'react-native-zip-archive',
];
const NETWORK_LIBRARIES = ['axios'];
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const REACT_LIBRARIES = ['react', 'react-native', 'react-i18next', '@react-navigation/*'];

/** The sibling directories that each directory of `src/` may import. */
const ALLOWED_IMPORTS = {
  navigation: ['screens', 'components', 'hooks', 'modules', 'theme', 'i18n', 'utils'],
  screens: ['components', 'hooks', 'modules', 'services', 'theme', 'i18n', 'utils'],
  components: ['hooks', 'modules', 'services', 'theme', 'i18n', 'utils'],
  hooks: ['store', 'modules', 'services', 'theme', 'i18n', 'utils'],
  store: ['modules', 'services', 'utils'],
  modules: ['services', 'utils'],
  api: ['services', 'utils'],
  platform: ['services', 'utils'],
  services: [],
  theme: [],
  i18n: ['services', 'utils'],
  utils: [],
};
const LAYERS = Object.keys(ALLOWED_IMPORTS);

function restrictLibraries(libraries) {
  return ['error', { patterns: libraries }];
}

module.exports = {
  root: true,
  extends: '@react-native',
  plugins: ['import'],
  ignorePatterns: ['build/', 'coverage/', 'android/'],
  env: { es2022: true },
  settings: {
    'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js', '.json'] } },
  },
  rules: {
    'no-void': ['error', { allowAsStatement: true }],
    'import/no-restricted-paths': [
      'error',
      {
        zones: [
          { target: './src', from: ['./dev', './test', './bench'] },
          { target: './src/App.tsx', from: ['./src/api', './src/platform'] },
          ...LAYERS.map(layer => ({
            target: `./src/${layer}`,
            from: './src',
            except: [layer, ...ALLOWED_IMPORTS[layer]].map(name => `./${name}`),
          })),
        ],
      },
    ],
  },
  overrides: [
    {
      files: ['src/**'],
      rules: {
        'no-restricted-globals': ['error', ...NETWORK_GLOBALS],
        'no-restricted-imports': restrictLibraries([
          ...NATIVE_SERVICE_LIBRARIES,
          ...NETWORK_LIBRARIES,
        ]),
      },
    },
    {
      files: ['src/modules/**', 'src/utils/**'],
      rules: {
        'no-restricted-imports': restrictLibraries([
          ...NATIVE_SERVICE_LIBRARIES,
          ...NETWORK_LIBRARIES,
          ...REACT_LIBRARIES,
        ]),
      },
    },
    {
      files: ['src/api/**'],
      rules: {
        'no-restricted-imports': restrictLibraries([
          ...NATIVE_SERVICE_LIBRARIES,
          ...REACT_LIBRARIES,
        ]),
      },
    },
    {
      files: ['src/platform/**'],
      rules: { 'no-restricted-imports': restrictLibraries(NETWORK_LIBRARIES) },
    },
    { files: ['test/**'], env: { jest: true, node: true } },
    { files: ['bench/**', 'scripts/**'], env: { node: true } },
    { files: ['dev/web/**', 'test/e2e/**'], env: { browser: true } },
    { files: ['*.mjs'], parserOptions: { ecmaVersion: 'latest' } },
    { files: ['*.mts'], parser: '@typescript-eslint/parser' },
  ],
};
