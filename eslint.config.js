const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/*.{ts,tsx}', 'test/!(fakes|node)/**/*.{ts,tsx}'];

function forbidImports(target, from, except) {
  return { target, from, ...(except && { except }) };
}

const LAYER_ZONES = [
  forbidImports('./src/domain', './src', ['./domain']),
  forbidImports('./src/shared', './src', ['./shared', './domain']),
  forbidImports('./src/infrastructure', './src', ['./infrastructure', './domain', './shared/native-views.ts']),
  forbidImports('./src/application', './src', ['./application', './infrastructure', './domain']),
  forbidImports('./src/features', './src', ['./features', './application', './domain', './shared']),
  forbidImports('./app', './src', ['./features', './application', './shared']),
  forbidImports(['./src/application', './src/app-root.tsx', './src/app-providers.tsx'], './src/infrastructure/device'),
  forbidImports(['./app', './src', './index.tsx'], ['./dev', './test', './bench', './scripts']),
  forbidImports('./src', './app'),
];

const NETWORK_MESSAGE = 'The app makes no network request.';
const HERMES_MESSAGE = 'Hermes does not implement this API.';
const LOCAL_TIME_MESSAGE = 'Hermes caches the UTC offset. Use Clock.getTimeZone() or the UTC methods.';

const BANNED_GLOBALS = [
  ...['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'].map((name) => ({ name, message: NETWORK_MESSAGE })),
  ...['crypto', 'Buffer', 'Temporal', 'WebAssembly', 'Iterator', 'Worker', 'window', 'document', 'navigator'].map(
    (name) => ({ name, message: HERMES_MESSAGE }),
  ),
  { name: '__DEV__', message: 'Development behaviour belongs in dev/.' },
];

const NETWORK_METHODS =
  /^(fetch|XMLHttpRequest|WebSocket|get(Expo|Device)PushTokenAsync|addPushTokenListener|(un)?subscribe(To|From)TopicAsync|(reverseG|g)eocodeAsync|downloadFileAsync)$/;

const BANNED_SYNTAX = [
  { selector: `MemberExpression > Identifier.property[name=${NETWORK_METHODS}]`, message: NETWORK_MESSAGE },
  { selector: `ImportSpecifier[imported.name=${NETWORK_METHODS}]`, message: NETWORK_MESSAGE },
  {
    selector:
      'MemberExpression[property.name=/^(toSorted|groupBy|fromAsync|toBase64|fromBase64|toHex|fromHex|formatRange)$/]',
    message: HERMES_MESSAGE,
  },
  { selector: 'MemberExpression[object.name="RegExp"][property.name="escape"]', message: HERMES_MESSAGE },
  {
    selector: 'MemberExpression[object.name="Intl"][property.name!=/^(Collator|DateTimeFormat|NumberFormat)$/]',
    message: HERMES_MESSAGE,
  },
  {
    // Iterator helpers, such as map.values().filter(). Object.values() returns an array and takes an argument.
    selector:
      'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]',
    message: HERMES_MESSAGE,
  },
  {
    selector:
      'ImportDeclaration[source.value="fflate"] ImportSpecifier[imported.name=/^(Async.*|gzip|gunzip|deflate|inflate|zip|unzip|zlib|unzlib|compress|decompress)$/]',
    message: 'The asynchronous API of fflate needs Worker, which Hermes does not implement.',
  },
  {
    selector:
      'MemberExpression[property.name=/^([gs]et(FullYear|Month|Date|Day|Hours|Minutes|TimezoneOffset)|toLocale(Date|Time)String)$/]',
    message: LOCAL_TIME_MESSAGE,
  },
  { selector: 'NewExpression[callee.name="Date"][arguments.length>1]', message: LOCAL_TIME_MESSAGE },
];

const SCREEN_IMPORTS = { regex: '^\\.\\./[^.]+-screen$', message: "A feature never imports another feature's screen." };

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'screenshots/', 'coverage/', '**/expo-env.d.ts'] },
  expoConfig,
  {
    // The type checker already verifies what these rules parse every imported module for.
    rules: {
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    plugins: { '@typescript-eslint': typescriptEslint.plugin },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
    },
  },
  {
    files: ['index.tsx', '{app,src}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: LAYER_ZONES }],
      'import/no-nodejs-modules': 'error',
      'no-console': 'error',
      'no-restricted-globals': ['error', ...BANNED_GLOBALS],
      'no-restricted-syntax': ['error', ...BANNED_SYNTAX],
    },
  },
  {
    files: ['src/features/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [SCREEN_IMPORTS] }] },
  },
  {
    files: ['src/domain/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^(react|expo|@expo|zustand)', message: 'The domain layer is pure TypeScript.' }] },
      ],
      'no-restricted-properties': ['error', { object: 'Date', property: 'now', message: 'Take today as a parameter.' }],
    },
  },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
]);
