const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const tseslint = require('typescript-eslint');

const TYPESCRIPT_FILES = ['**/*.{ts,tsx}'];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**', 'server/test/**'];

const UI_DIRECTORIES = ['components', 'context', 'hooks', 'store'];
const APP_DIRECTORIES = ['app', ...UI_DIRECTORIES, 'constants', 'lib', 'services'];
const DEVELOPMENT_DIRECTORIES = ['dev', 'test', 'e2e', 'scripts'];

// Files in `target` must not import files in `from`.
const IMPORT_ZONES = [
  {
    target: [...UI_DIRECTORIES, 'constants', 'lib', 'services'],
    from: ['app'],
    message: 'Only an entry point imports app/.',
  },
  {
    target: ['constants', 'lib', 'services/*.ts'],
    from: UI_DIRECTORIES,
    message: 'Imports point from the UI to lib/ and the service interfaces, never back.',
  },
  {
    target: ['services/*.ts'],
    from: ['lib'],
    message: 'lib/ imports the service interfaces, never the reverse.',
  },
  {
    target: ['app', ...UI_DIRECTORIES, 'constants', 'lib', 'services/*.ts'],
    from: ['services/native'],
    message: 'Only an entry point imports a native service. Depend on its interface in services/.',
  },
  {
    target: ['index.ts', ...APP_DIRECTORIES],
    from: [...DEVELOPMENT_DIRECTORIES, 'server'],
    message: 'The app must build without development code, tests and the server.',
  },
  {
    target: ['server/src'],
    from: [...APP_DIRECTORIES, ...DEVELOPMENT_DIRECTORIES, 'server/dev', 'server/test', 'server/bench'],
    message: 'The server must build without development code, tests and the app.',
  },
  {
    target: ['packages'],
    from: [...APP_DIRECTORIES, ...DEVELOPMENT_DIRECTORIES, 'server', 'node_modules'],
    message: 'A shared package has no dependencies.',
  },
];

const DOUBLE_CAST_RESTRICTION = {
  selector: 'TSAsExpression > TSAsExpression[typeAnnotation.type="TSUnknownKeyword"]',
  message: '`as unknown as` hides a type mismatch.',
};

const ENVIRONMENT_SWITCH_RESTRICTIONS = [
  'Identifier[name="__DEV__"]',
  'BinaryExpression:has(> MemberExpression[property.name=/^(OS|EXPO_OS)$/]) > Literal[value="web"]',
  'SwitchStatement[discriminant.property.name="OS"] > SwitchCase[test.value="web"]',
  'CallExpression[callee.object.name="Platform"] > ObjectExpression > Property[key.name="web"]',
].map((selector) => ({
  selector,
  message: 'Only dev/ switches on development mode or the browser. Pass a stand-in from dev/index.tsx.',
}));

module.exports = defineConfig([
  globalIgnores([
    '**/.expo/',
    '**/*.generated.ts',
    'android/',
    'ios/',
    'build/',
    'server/dist/',
    'playwright-report/',
    'test-results/',
  ]),
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: TYPESCRIPT_FILES,
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: {
      parserOptions: { project: 'tsconfig.json', tsconfigRootDir: __dirname },
    },
    settings: { 'import/resolver': { typescript: { project: path.join(__dirname, 'tsconfig.json') } } },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      // React ignores the result of an event handler, and the app's async handlers catch their own errors.
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: { attributes: false } }],
      // React Navigation's route types are registered by declaration merging.
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'with-single-extends' }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
      // An implementation of an asynchronous interface may have nothing to await.
      '@typescript-eslint/require-await': 'off',
      'no-empty': 'error',
      'no-restricted-syntax': ['error', DOUBLE_CAST_RESTRICTION],
      // tsc checks imported names. These rules would parse every imported package a second time.
      'import/export': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: TYPESCRIPT_FILES,
    ignores: [...TEST_FILES, 'dev/**'],
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      'no-restricted-syntax': ['error', DOUBLE_CAST_RESTRICTION, ...ENVIRONMENT_SWITCH_RESTRICTIONS],
    },
  },
  {
    // `npm run lint` checks the server in a second process, so that one heap holds one TypeScript program.
    files: ['server/**/*.ts'],
    languageOptions: { parserOptions: { project: 'server/tsconfig.json' } },
  },
  {
    files: ['dev/index.tsx'],
    rules: {
      '@typescript-eslint/no-require-imports': ['error', { allow: ['^@/services/native$', '/PanelLayout$'] }],
    },
  },
  {
    files: TEST_FILES,
    rules: {
      // Asymmetric matchers, mock call lists and Supertest response bodies are typed `any`.
      '@typescript-eslint/no-unsafe-argument': 'off',
      '@typescript-eslint/no-unsafe-assignment': 'off',
      '@typescript-eslint/no-unsafe-member-access': 'off',
      '@typescript-eslint/no-unsafe-return': 'off',
      // A `jest.mock` factory is hoisted above the imports.
      '@typescript-eslint/no-require-imports': 'off',
      // `expect(object.method)` passes a mock without calling it.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    // Outside React, `use` is a Playwright fixture's callback and `process.env` is an ordinary object.
    files: ['e2e/**', 'scripts/**', 'server/**'],
    rules: {
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
      'react-hooks/rules-of-hooks': 'off',
    },
  },
]);
