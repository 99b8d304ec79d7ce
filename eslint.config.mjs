import js from '@eslint/js';
import {defineConfig} from 'eslint/config';
import {createTypeScriptImportResolver} from 'eslint-import-resolver-typescript';
import {importX} from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import ts from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', 'e2e/*.spec.ts'];

/** A folder of src/ imports only from its own row and the rows below it. */
const APP_LAYERS = [
  ['native'],
  ['runtime', 'navigation/!(routes.ts)'],
  ['screens'],
  ['components', 'modals', 'hooks'],
  ['api', 'maps'],
  ['atoms'],
  ['services', 'i18n', 'theme', 'assets'],
].map(row =>
  row.map(name => `./src/${name}${name.includes('/') ? '' : '/**'}`),
);

const inServer = files => `./server/src/**/${files}.ts`;

const zones = [
  {
    target: ['./index.js', './App.tsx', './src', './domain', './server'],
    from: ['./dev', './e2e', './bench', './scripts'],
    message: 'Nothing that ships imports dev tooling.',
  },
  {target: ['./App.tsx', './src', './domain'], from: './server'},
  {target: ['./server', './domain'], from: './src'},
  {
    target: ['./App.tsx', './dev'],
    from: './src/native',
    message: 'Only index.js imports the real services.',
  },
  ...APP_LAYERS.slice(1).map((target, above) => ({
    target,
    from: APP_LAYERS.slice(0, above + 1).flat(),
    message: 'Imports run one way. See docs/architecture.md.',
  })),
  {
    target: './server/src/!(database)/!(drizzleStore|sql|tables|command).ts',
    from: inServer('{drizzleStore,drizzleStores,sql,tables}'),
    message: 'Routes and rules reach the database through a store interface.',
  },
  {
    target: inServer('{store,drizzleStore,tables}'),
    from: inServer('{rules,routes}'),
    message: 'Stores hold no rules.',
  },
  {
    target: './server/src/*/*.ts',
    from: inServer('routes'),
    message: 'Only app.ts imports routes.',
  },
];

const forbidImports = (...group) => ({
  'no-restricted-imports': ['error', {patterns: [{group}]}],
});

export default defineConfig(
  {ignores: ['**/dist/', 'android/', 'ios/', 'test-results/']},
  js.configs.recommended,
  ts.configs.recommended,
  {
    plugins: {'import-x': importX},
    settings: {
      'import-x/extensions': ['.js', '.ts', '.tsx'],
      'import-x/resolver-next': [
        createTypeScriptImportResolver({project: 'tsconfig.json'}),
      ],
    },
    rules: {
      eqeqeq: 'error',
      'sort-imports': [
        'error',
        {ignoreCase: true, ignoreDeclarationSort: true},
      ],
      'import-x/no-cycle': ['error', {ignoreExternal: true}],
      'import-x/no-duplicates': 'error',
      'import-x/order': [
        'error',
        {
          groups: [
            'builtin',
            'external',
            'internal',
            ['parent', 'sibling', 'index'],
          ],
          pathGroups: [
            {pattern: '@hitoiki/**', group: 'internal', position: 'before'},
            {pattern: '@/**', group: 'internal'},
          ],
          pathGroupsExcludedImportTypes: [],
          'newlines-between': 'always',
          alphabetize: {order: 'asc', caseInsensitive: true},
        },
      ],
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        {allowInterfaces: 'with-single-extends'},
      ],
      '@typescript-eslint/no-namespace': ['error', {allowDeclarations: true}],
      '@typescript-eslint/no-unused-vars': [
        'error',
        {argsIgnorePattern: '^_', ignoreRestSiblings: true},
      ],
    },
  },
  {ignores: TESTS, rules: {'import-x/no-restricted-paths': ['error', {zones}]}},
  {
    files: ['App.tsx', '{src,domain,server}/**/*.{ts,tsx}'],
    ignores: TESTS,
    languageOptions: {parserOptions: {projectService: true}},
    rules: {
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-misused-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['App.tsx', 'src/**', 'dev/preview/**/*.{ts,tsx}'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['domain/**'],
    ignores: TESTS,
    rules: {
      'import-x/no-nodejs-modules': 'error',
      ...forbidImports('react', 'react-*', 'express'),
    },
  },
  {
    files: ['server/src/*/*.ts'],
    ignores: [
      ...TESTS,
      'server/src/database/*',
      '**/{drizzleStore,sql,tables}.ts',
    ],
    rules: forbidImports('drizzle-orm', 'pg'),
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: {globals: globals.node},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
);
