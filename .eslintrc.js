const BARREL_IMPORTS = ['date-fns', 'date-fns/locale', 'lodash', 'lucide-react-native'].map(
  name => ({
    name,
    allowTypeImports: true,
    message: 'Metro does not tree-shake: import the individual module.',
  }),
);

/** Forbids files from importing dev tooling, and from importing values out of the given layers. */
function restrictImports(files, layers) {
  const patterns = [{ group: ['**/dev/**', '**/test-utils/**', '**/e2e/**', '**/server/**'] }];
  if (layers.length > 0) {
    patterns.push({ group: layers.map(layer => `**/${layer}/**`), allowTypeImports: true });
  }
  return {
    files,
    excludedFiles: ['*.test.*'],
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { paths: BARREL_IMPORTS, patterns }],
    },
  };
}

const UI_LAYERS = ['screens', 'navigation', 'hooks', 'bootstrap'];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['/server/', 'dev/dist/', 'services/api/generated.d.ts', '/output/'],
  rules: {
    'no-nested-ternary': 'error',
    'no-empty': 'error',
  },
  overrides: [
    {
      files: ['*.mts'],
      parser: '@typescript-eslint/parser',
      env: { node: true },
      globals: { URL: 'readonly' },
    },
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/no-unused-vars': [
          'error',
          { argsIgnorePattern: '^_', ignoreRestSiblings: true },
        ],
      },
    },
    {
      // Jest tolerates text outside a Text component, which is an error on a phone.
      files: ['components/**', 'navigation/**', 'screens/**'],
      rules: { 'react-native/no-raw-text': ['error', { skip: ['AppText'] }] },
    },
    { files: ['test-utils/**'], env: { jest: true } },
    restrictImports(['App.tsx', 'config.ts', 'bootstrap/**'], []),
    restrictImports(
      ['screens/**', 'navigation/**'],
      ['stores', 'device', 'bootstrap', 'services/sync'],
    ),
    restrictImports(['hooks/**'], ['screens', 'device']),
    restrictImports(['components/**', 'utils/**'], [...UI_LAYERS, 'stores', 'device']),
    restrictImports(['stores/**'], [...UI_LAYERS, 'components', 'device']),
    restrictImports(['services/**'], [...UI_LAYERS, 'components', 'stores', 'device']),
    restrictImports(['device/**/*.ts', 'device/**/*.tsx'], [...UI_LAYERS, 'stores', 'services']),
    restrictImports(
      ['domain/**'],
      [...UI_LAYERS, 'components', 'stores', 'services', 'device', 'utils', 'lodash'],
    ),
  ],
};
