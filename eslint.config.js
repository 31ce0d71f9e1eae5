const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const toolingImports = {
  group: ['**/dev/**', '@test/*', '**/test/**', '**/e2e/**'],
  message: 'Production code must not import dev/, test/ or e2e/.',
};
const deviceImports = {
  group: ['@/device/*', '**/device/*'],
  message: 'Only index.ts imports src/device/. Call useAdapters().',
};
const screenImports = {
  group: ['@/screens/*', '**/screens/*'],
  message: 'Only navigation and screens may import screens.',
};
const barrelImports = ['phosphor-react-native', 'date-fns', 'date-fns/locale'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the single module: Metro bundles the whole barrel.',
}));

const restrictImports = (files, patterns) => ({
  files,
  ignores: ['**/*.test.*'],
  rules: { 'no-restricted-imports': ['error', { paths: barrelImports, patterns }] },
});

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
  restrictImports(['index.ts', 'src/device/**'], [toolingImports]),
  restrictImports(['src/App.tsx', 'src/{navigation,screens}/**'], [toolingImports, deviceImports]),
  restrictImports(
    ['src/{adapters,api,components,formatting,hooks,locales,store,theme}/**'],
    [toolingImports, deviceImports, screenImports],
  ),
  // Playwright's fixture callback is named `use`, which is not a React hook.
  { files: ['e2e/**'], rules: { 'react-hooks/rules-of-hooks': 'off' } },
]);
