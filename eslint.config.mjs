import expo from 'eslint-config-expo/flat.js';
import { defineConfig } from 'eslint/config';
import typescript from 'typescript-eslint';

const TESTS = ['**/__tests__/**', 'server/src/test/**', 'e2e/**', 'simulation/**', 'mobile/jest/**'];

/** Files under `target` may not import from any of `from`. */
const never = (root, target, from) => ({
  target: `${root}/${target}`,
  from: from.map((folder) => `${root}/${folder}`),
  message: 'This import runs against the layers; see docs/architecture.md.',
});

/** Each layer may import only the layers after it. */
const oneWay = (root, layers) =>
  layers
    .slice(1)
    .flatMap((layer, index) =>
      [layer].flat().map((target) => never(root, target, layers.slice(0, index + 1).flat())),
    );

const zones = [
  never('.', 'shared', ['server', 'mobile']),
  never('.', 'server', ['mobile']),
  never('.', 'mobile', ['server']),
  ...oneWay('mobile/src', ['navigation', 'screens', 'hooks', 'lib', 'store', ['api', 'platform']]),
  ...oneWay('mobile/src', ['navigation', 'screens', 'components', 'theme']),
  never('mobile/src', 'components', ['hooks', 'store', 'api']),
  ...['lib', 'store', 'api', 'platform'].map((layer) => never('mobile/src', layer, ['components'])),
  ...oneWay('server/src', ['routes', 'services', ['db', 'adapters']]),
];

const banned = (group, message) => ({
  'no-restricted-imports': ['error', { patterns: [{ group, message }] }],
});

export default defineConfig(
  {
    ignores: [
      '**/dist/**',
      '**/.expo/**',
      '.cache/**',
      '.data/**',
      'test-results/**',
      'mobile/{ios,android}/**',
    ],
  },
  expo,
  { files: ['**/*.{ts,tsx}'], extends: [typescript.configs.recommended] },
  {
    settings: {
      react: { version: '19.2' },
      'import/resolver': { node: { extensions: ['.ts', '.tsx', '.js', '.mjs'] }, typescript: true },
      'import/ignore': ['node_modules'],
    },
    rules: {
      // tsc checks these, and they would parse every dependency.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/named': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/no-empty-object-type': ['error', { allowInterfaces: 'always' }],
      '@typescript-eslint/no-namespace': ['error', { allowDeclarations: true }],
      // A schema and its type share a name.
      '@typescript-eslint/no-redeclare': 'off',
    },
  },
  {
    files: ['{shared,server,mobile}/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'import/no-restricted-paths': ['error', { basePath: import.meta.dirname, zones }],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'max-lines': ['error', 400],
    },
  },
  {
    files: ['shared/src/**/*.ts'],
    ignores: TESTS,
    rules: {
      ...banned(['node:*', 'react', 'react-*', 'expo*'], 'shared/ has no React and no I/O.'),
      'no-restricted-syntax': [
        'error',
        {
          selector: "NewExpression[callee.name='Date'][arguments.length=0]",
          message: 'Take the time as an argument.',
        },
        {
          selector: "MemberExpression[object.name='Date'][property.name='now']",
          message: 'Take the time as an argument.',
        },
      ],
    },
  },
  {
    files: ['mobile/src/{lib,store,api}/**/*.ts'],
    ignores: TESTS,
    rules: banned(['react'], 'React bindings belong in hooks/.'),
  },
  {
    files: ['{scripts,bench,server,e2e,simulation}/**'],
    rules: {
      'react-hooks/rules-of-hooks': 'off',
      'expo/no-dynamic-env-var': 'off',
      'expo/no-env-var-destructuring': 'off',
    },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
);
