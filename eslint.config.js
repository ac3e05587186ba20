import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';

const SHIPPED_DIRECTORIES = ['./src', './server', './common', './scripts'];

// Imports point down: routes, features, kit or ledger, common.
const IMPORT_ZONES = [
  { target: SHIPPED_DIRECTORIES, from: ['./dev', './tests', './bench'] },
  { target: './dev', from: ['./tests', './bench'] },
  { target: './common', from: ['./src', './server'] },
  { target: './src', from: './server' },
  { target: './server', from: './src' },
  { target: './src/features', from: './src/app' },
  {
    target: [
      './src/api',
      './src/components',
      './src/constants',
      './src/format',
      './src/hooks',
      './src/state',
    ],
    from: ['./src/app', './src/features'],
  },
  {
    target: ['./server/chain', './server/database', './server/http', './server/ledger'],
    from: './server/features',
  },
  { target: ['./server/database', './server/ledger'], from: './server/chain' },
  { target: './server/database', from: './server/ledger' },
];

export default defineConfig([
  globalIgnores(['**/dist', '**/.expo', '.cache', '.dev-data', '**/expo-env.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
    },
  },
  {
    files: ['{src,server,common,scripts,dev,bench}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['{src,server,common}/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Identifier[name=/^(__DEV__|NODE_ENV)$/]',
          message: 'Shipped code must not branch on the environment. Hand a stand-in in from dev/.',
        },
      ],
    },
  },
]);
