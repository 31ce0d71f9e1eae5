const { readdirSync } = require('node:fs');
const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** A directory may import the ones before it. */
const COMPONENT_DIRECTORIES = [
  'ui',
  'account',
  'cities',
  'analysis',
  'products',
  'routine',
  'booking',
  'family',
];

const BASE_PATHS = ['adapters', 'formatting', 'hooks', 'locales', 'store', 'theme'];
const FEATURE_PATHS = [...BASE_PATHS, 'api', 'domain'];
const UI_PATHS = [
  ...BASE_PATHS,
  'api/errors.ts',
  'api/pagedQuery.ts',
  'domain/dates.ts',
  'domain/textLimits.ts',
];

const listDirectories = (path) =>
  readdirSync(`${__dirname}/src/${path}`, { withFileTypes: true })
    .filter((entry) => entry.isDirectory())
    .map((entry) => `${path}${entry.name}`);

const componentPaths = COMPONENT_DIRECTORIES.map((name) => `components/${name}`);
const screenPaths = listDirectories('screens/');

/** What each directory of src/ may import from src/, besides its own files. */
const ALLOWED_IMPORTS = {
  adapters: [],
  domain: ['api/types.ts'],
  locales: [],
  theme: [],
  formatting: ['api/types.ts', 'domain', 'locales'],
  store: ['adapters', 'api/types.ts', 'domain'],
  api: ['adapters/tokenStorage.ts', 'domain', 'locales', 'store'],
  hooks: ['adapters', 'api/errors.ts', 'store', 'theme'],
  ...Object.fromEntries(
    componentPaths.map((path, index) => [
      path,
      path === 'components/ui' ? UI_PATHS : [...FEATURE_PATHS, ...componentPaths.slice(0, index)],
    ]),
  ),
  ...Object.fromEntries(
    screenPaths.map((path) => [
      path,
      [...FEATURE_PATHS, 'components', 'navigation/RootStack.ts', 'navigation/types.ts'],
    ]),
  ),
  navigation: [...FEATURE_PATHS, 'components', 'screens'],
  device: ['adapters', 'components', 'theme'],
};

// A directory that the table omits may import nothing, so a new one must be added to it.
const sourceDirectories = [
  ...listDirectories('').filter((path) => path !== 'components' && path !== 'screens'),
  ...listDirectories('components/'),
  ...screenPaths,
];

const directoryZones = sourceDirectories.map((path) => ({
  target: `src/${path}`,
  from: 'src',
  except: [path, ...(ALLOWED_IMPORTS[path] ?? [])],
  message: `ALLOWED_IMPORTS in eslint.config.js lists what src/${path} may import.`,
}));

const entryZones = [
  {
    target: 'src/App.tsx',
    from: 'src/device',
    message: 'Only index.ts imports src/device/. Call useAdapters().',
  },
  {
    target: ['index.ts', 'src'],
    from: ['dev', 'test', 'e2e', 'server'],
    message: 'Production code must not import dev/, test/, e2e/ or server/.',
  },
];

const bareMutationImport = {
  name: '@tanstack/react-query',
  importNames: ['useMutation'],
  message: 'Use useWrite for an API write, and useAction for any other action.',
};

const barrelImports = ['phosphor-react-native', 'date-fns', 'date-fns/locale'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the single module: Metro bundles the whole barrel.',
}));

// Node and Chromium have these, so no test would fail where the phone throws.
const HERMES_MESSAGE = 'Hermes does not implement it.';

const missingHermesProperties = [
  { property: 'toSorted' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'RegExp', property: 'escape' },
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
  ].map((property) => ({ object: 'Intl', property })),
].map((entry) => ({ ...entry, message: HERMES_MESSAGE }));

const missingHermesGlobals = ['FinalizationRegistry', 'Iterator', 'Temporal'].map((name) => ({
  name,
  message: HERMES_MESSAGE,
}));

/** Matches `map.values().filter()`. Unlike an iterator's method, `Object.values` takes an argument. */
const iteratorHelperCall = {
  selector:
    'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
  message: 'Hermes has no iterator helpers. Spread the iterator into an array first.',
};

// React Native translates `aria-*` inside View, Text, TextInput and Pressable, but not inside these.
const untranslatedAriaProp = {
  selector:
    'JSXOpeningElement[name.name=/^(Switch|ScrollView)$/] > JSXAttribute[name.name=/^aria-/]',
  message: 'A phone ignores aria-* on this component. Use the accessibility* prop.',
};

module.exports = defineConfig([
  { ignores: ['server/', 'dist/', '.expo/', 'dev/public/', 'src/api/schema.d.ts'] },
  expoConfig,
  {
    // These rules parse every imported package; the type check already covers them.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-imports': ['error', { paths: [...barrelImports, bareMutationImport] }],
      'no-restricted-properties': ['error', ...missingHermesProperties],
      'no-restricted-globals': ['error', ...missingHermesGlobals],
      'no-restricted-syntax': ['error', iteratorHelperCall, untranslatedAriaProp],
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...directoryZones, ...entryZones] },
      ],
    },
  },
  {
    files: ['src/hooks/useAction.ts'],
    rules: { 'no-restricted-imports': ['error', { paths: barrelImports }] },
  },
  { files: ['eslint.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  // Playwright's fixture callback is named `use`, which is not a React hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
