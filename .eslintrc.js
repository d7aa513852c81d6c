// Each folder of src/ and the folders that it may import.
const LAYERS = {
  navigation: [
    'screens',
    'components',
    'store',
    'services',
    'hooks',
    'constants',
    'domain',
  ],
  screens: [
    'components',
    'store',
    'services',
    'hooks',
    'constants',
    'domain',
    'data',
  ],
  components: ['hooks', 'constants', 'domain', 'data'],
  store: ['storage', 'services', 'constants', 'domain'],
  platform: ['services', 'hooks', 'constants', 'domain', 'data'],
  hooks: ['constants', 'domain'],
  storage: ['domain'],
  services: ['domain'],
  constants: ['domain'],
  domain: ['data'],
  data: [],
};

const STAND_INS = {
  group: ['**/dev/**', '**/test/**'],
  message: 'Stand-ins are handed in by an entry in dev/.',
};

const PHONE_ONLY = {
  group: [
    '@notifee/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    'react-native-file-access',
    'react-native-modal-datetime-picker',
    'react-native-share',
    'react-native-webview',
  ],
  message: 'Only src/platform/ talks to this library.',
};

const REACT = {
  group: ['react', 'react-*', '@react-*/*', 'zustand'],
  message: 'Rules are plain functions.',
};

const HEAVY_ENTRIES = [
  {name: 'date-fns', message: 'Import one function at a time.'},
  {
    name: 'chrono-node',
    message: 'Import chrono-node/en.',
    allowTypeImports: true,
  },
];

const ban = (message, ...selectors) =>
  selectors.map(selector => ({selector, message}));

const APP_BANS = [
  ...ban(
    'Hermes lacks this, on one phone or both.',
    'MemberExpression[object.name="Intl"][property.name!=/^(Collator|NumberFormat|DateTimeFormat)$/]',
    'MemberExpression[property.name=/^(toSorted|groupBy|formatRange)$/]',
    'MemberExpression[property.name="formatToParts"][object.name!=/[dD]ate/]',
    'Identifier[name=/^(structuredClone|TextDecoder|crypto)$/]',
    'Property[key.name=/^(signDisplay|notation)$/]',
    'Literal[value="narrowSymbol"]',
    'Literal[regex.flags=/v/]',
    'Literal[regex.pattern=/\\(\\?<[A-Za-z]/]',
  ),
  ...ban(
    'Stand-ins are handed in, never chosen by the app.',
    'Identifier[name="__DEV__"]',
    'BinaryExpression[left.property.name="OS"][right.value="web"]',
  ),
];

const CLOCK_BANS = ban(
  'Rules read no clock: pass the time in.',
  'MemberExpression[object.name="Date"][property.name="now"]',
  'NewExpression[callee.name="Date"][arguments.length=0]',
);

const restrictImports = (...patterns) => ({
  '@typescript-eslint/no-restricted-imports': [
    'error',
    {paths: HEAVY_ENTRIES, patterns: [STAND_INS, ...patterns]},
  ],
});

const layerRules = Object.entries(LAYERS).map(([layer, allowed]) => ({
  files: [`src/${layer}/**`],
  rules: restrictImports(
    {
      group: Object.keys(LAYERS)
        .filter(other => other !== layer && !allowed.includes(other))
        .flatMap(other => [`@${other}/*`, `../**/${other}/*`]),
      message: 'Imports run downward: see docs/architecture.md.',
    },
    ...(layer === 'platform' ? [] : [PHONE_ONLY]),
    ...(layer === 'domain' ? [REACT] : []),
  ),
}));

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:react-native-a11y/basic'],
  ignorePatterns: ['build/', 'android/', 'ios/', 'test-results/'],
  rules: {
    // Browsers drop hints, so a control's name has to be enough.
    'react-native-a11y/has-accessibility-hint': 'off',
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx', '*.mts'],
      parser: '@typescript-eslint/parser',
      plugins: ['@typescript-eslint'],
      rules: {'@typescript-eslint/no-explicit-any': 'error'},
    },
    {
      files: ['src/**', 'App.tsx', './index.js'],
      plugins: ['@typescript-eslint'],
      rules: {
        ...restrictImports(),
        'no-console': 'error',
        'no-restricted-syntax': ['error', ...APP_BANS],
        '@typescript-eslint/explicit-module-boundary-types': 'error',
      },
    },
    ...layerRules,
    {
      files: ['src/domain/**'],
      rules: {'no-restricted-syntax': ['error', ...APP_BANS, ...CLOCK_BANS]},
    },
    {
      files: ['dev/**', 'test/**'],
      env: {browser: true, node: true, es2022: true},
    },
    {files: ['test/**'], env: {jest: true}},
  ],
};
