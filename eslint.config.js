const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

/** A folder imports only from those after it. */
const LAYERS = ['app', 'components', 'hooks', 'contexts', 'services', 'storage', 'constants', 'domain'];
const TOOLING = ['dev', 'test', 'bench'];
const TESTS = ['test/**', '**/*.test.{ts,tsx}', 'bench/**'];

const zones = [
  ...LAYERS.map((layer, index) => ({
    target: layer,
    from: [...LAYERS.slice(0, index), 'functions', 'scripts', ...TOOLING],
  })),
  { target: 'functions', from: [...LAYERS.slice(0, -1), 'scripts', ...TOOLING] },
  { target: ['index.ts', 'scripts', 'plugins'], from: TOOLING },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/lib', '**/.expo', '.local', 'ios', 'android']),
  expo,
  { settings: { 'import/resolver': { typescript: true }, 'import/ignore': ['node_modules'] } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones }],
      'no-empty': 'error',
    },
  },
  {
    // A release build runs every `import` of a view at once, so screens are required when they open.
    files: ['app/*/index.ts', 'app/navigation/*-navigator.tsx'],
    rules: {
      '@typescript-eslint/no-require-imports': ['error', { allow: ['-screen$'] }],
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
    },
  },
  {
    files: ['{app,components,hooks,contexts,domain}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: [{ group: ['firebase', 'firebase/*'], message: 'Go through services/.' }] },
      ],
    },
  },
]);
