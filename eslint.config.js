import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import { createTypeScriptImportResolver } from 'eslint-import-resolver-typescript';
import { importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';
import typescript from 'typescript-eslint';

const ROOT_DIRECTORY = import.meta.dirname;
const TEST_FILES = ['**/__tests__/**', '*/testing/**', 'e2e/**'];

/** Builds one zone per feature in `sourceDirectory`: other directories may import only its index.ts. */
function buildFeatureZones(sourceDirectory, sharedDirectories) {
  return readdirSync(join(ROOT_DIRECTORY, sourceDirectory), { withFileTypes: true })
    .filter((entry) => entry.isDirectory() && !sharedDirectories.includes(entry.name))
    .map(({ name }) => ({
      target: [`${sourceDirectory}/!(${name})/**/*`, `${sourceDirectory}/*.{ts,tsx}`],
      from: `${sourceDirectory}/${name}`,
      except: ['./index.ts'],
      message: `Import the ${name} feature through its index.ts.`,
    }));
}

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/*-env.d.ts', 'mobile/android', 'mobile/ios', 'wear']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/internal-regex': '^@/',
      'import-x/resolver-next': [
        createTypeScriptImportResolver({ project: join(ROOT_DIRECTORY, 'mobile/tsconfig.json') }),
      ],
    },
    rules: {
      curly: ['error', 'multi-line'],
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'import-x/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@nearpost/**', group: 'external' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: { '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }] },
  },
  {
    files: ['{domain,server,mobile}/src/**/*.{ts,tsx}', 'mobile/index.ts', 'mobile/modules/*/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-imports': [
        'error',
        {
          paths: [
            ...['date-fns', '@expo/vector-icons', '@expo-google-fonts/open-sans'].map((name) => ({
              name,
              message: 'Import by subpath: Metro bundles everything that a package index exports.',
            })),
            {
              name: '@tanstack/react-query',
              importNames: ['useQuery', 'useQueries', 'useInfiniteQuery'],
              message: 'Call useAppQuery or usePagedQuery, which do not refetch in a hidden screen.',
            },
          ],
          patterns: [
            { group: ['@nearpost/dev', '**/dev/**', '**/testing/**'], message: 'Not part of the product.' },
          ],
        },
      ],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          basePath: ROOT_DIRECTORY,
          zones: [
            ...buildFeatureZones('domain/src', []),
            ...buildFeatureZones('server/src', ['db', 'http']),
            ...buildFeatureZones('mobile/src', [
              'adapters',
              'api',
              'components',
              'lib',
              'navigation',
              'theme',
            ]),
            {
              target: ['mobile/src/!(adapters)/**/*', 'mobile/src/*.{ts,tsx}'],
              from: 'mobile/src/adapters',
              message: 'Only an entry point imports an adapter; call useServices().',
            },
            // no-restricted-imports does not check import().
            { target: ['domain', 'server', 'mobile'], from: 'dev', message: 'Not part of the product.' },
          ],
        },
      ],
    },
  },
  {
    files: ['{mobile,dev}/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'dev/server/**'],
    extends: [reactHooks.configs.flat.recommended],
  },
  {
    files: ['**/*.{js,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  { files: ['mobile/testing/**/*.js'], languageOptions: { globals: globals.jest } },
);
