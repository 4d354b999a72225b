import reactNativeConfig from '@react-native/eslint-config/flat';

const TEST_FILES = ['**/*.test.{ts,tsx}'];
const DEV_IMPORTS = {group: ['**/dev/**', '@trajin/dev'], message: 'Source never imports dev/; inject the dependency.'};
const NODE_IMPORTS = {group: ['node:*'], message: 'Node APIs do not exist on Hermes.'};
const SERVER_IMPORTS = {group: ['**/server/src/**'], message: 'Share code through @trajin/domain.'};
const MOBILE_IMPORTS = {group: ['**/mobile/src/**'], message: 'Share code through @trajin/domain.'};
const REACT_IMPORTS = {group: ['react', 'react-native'], message: 'This layer does not depend on React.'};
const SQL_IMPORTS = {group: ['kysely'], message: 'SQL belongs in mobile/src/database.'};
const DEVICE_RESTRICTIONS = [DEV_IMPORTS, NODE_IMPORTS, SERVER_IMPORTS];

const BROWSER_GLOBALS = ['window', 'document', 'navigator', 'location', 'localStorage', 'sessionStorage', 'indexedDB'];
const GLOBALS_MISSING_ON_HERMES = ['crypto', 'Buffer', 'Temporal', 'WebAssembly', 'process'];
const PROPERTIES_MISSING_ON_HERMES = [
  {object: 'Array', property: 'fromAsync'},
  {object: 'Symbol', property: 'asyncDispose'},
  {object: 'Intl', property: 'PluralRules'},
  {object: 'Intl', property: 'RelativeTimeFormat'},
  {object: 'Intl', property: 'ListFormat'},
  {object: 'Intl', property: 'Segmenter'},
  {object: 'Uint8Array', property: 'fromBase64'},
  {property: 'toBase64'},
  {property: 'formatToParts'},
];
const DYNAMIC_PACKAGE_IMPORT = {
  selector: 'ImportExpression[source.value=/^[^.]/]',
  message:
    'A debug build cannot load a lazy bundle from outside mobile/. Import a local module that imports the package.',
};

function restrictImports(files, patterns) {
  return {files, ignores: TEST_FILES, rules: {'no-restricted-imports': ['error', {patterns}]}};
}

function forbidLayers(...layerNames) {
  return {
    regex: `^(\\.\\./)+(${layerNames.join('|')})/`,
    allowTypeImports: true,
    message: 'Imports point one way: screens → hooks → services → database and api → domain.',
  };
}

export default [
  {ignores: ['mobile/android', 'mobile/ios', '**/dist', '**/test-results', '**/playwright-report']},
  ...reactNativeConfig,
  {
    files: ['**/*.js'],
    languageOptions: {parserOptions: {requireConfigFile: false, babelOptions: {parserOpts: {plugins: ['jsx']}}}},
  },
  {rules: {'no-void': ['error', {allowAsStatement: true}]}},
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'e2e/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', {allowExpressions: true}],
    },
  },
  {files: TEST_FILES, rules: {'jest/expect-expect': ['error', {assertFunctionNames: ['expect*']}]}},
  {
    files: ['domain/src/**', 'mobile/src/**', 'mobile/App.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', ...BROWSER_GLOBALS, ...GLOBALS_MISSING_ON_HERMES],
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_ON_HERMES],
      'no-restricted-syntax': ['error', DYNAMIC_PACKAGE_IMPORT],
      'react-native/no-color-literals': 'error',
    },
  },
  restrictImports(['server/src/**'], [DEV_IMPORTS, MOBILE_IMPORTS]),
  restrictImports(['domain/src/**'], [...DEVICE_RESTRICTIONS, MOBILE_IMPORTS, REACT_IMPORTS]),
  restrictImports(['mobile/src/**', 'mobile/App.tsx', 'mobile/index.js'], [...DEVICE_RESTRICTIONS, SQL_IMPORTS]),
  restrictImports(
    ['mobile/src/{screens,components,navigation}/**'],
    [...DEVICE_RESTRICTIONS, SQL_IMPORTS, forbidLayers('services', 'database', 'api')],
  ),
  restrictImports(['mobile/src/hooks/**'], [...DEVICE_RESTRICTIONS, SQL_IMPORTS, forbidLayers('screens')]),
  restrictImports(
    ['mobile/src/services/**'],
    [...DEVICE_RESTRICTIONS, SQL_IMPORTS, REACT_IMPORTS, forbidLayers('screens', 'components', 'hooks')],
  ),
  restrictImports(
    ['mobile/src/{database,api}/**'],
    [...DEVICE_RESTRICTIONS, REACT_IMPORTS, forbidLayers('screens', 'components', 'hooks', 'services')],
  ),
];
