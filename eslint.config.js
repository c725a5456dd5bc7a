const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');

/** A directory of mobile/src may import only from its own layer and those after it. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['stores'],
  ['sync'],
  ['services', 'i18n', 'theme'],
  ['domain'],
  ['api'],
];

const toPaths = (directories) => directories.map((directory) => `./mobile/src/${directory}`);
const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: toPaths(layer),
  from: toPaths(LAYERS.slice(0, index + 1).flat()),
}));

module.exports = defineConfig([
  { ignores: ['backend', 'artifacts', '**/.expo', 'mobile/src/api/generated'] },
  expoConfig,
  {
    settings: {
      'import/internal-regex': '^@(dev|test)?/',
      'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } },
    },
    rules: {
      // TypeScript already checks these, and they parse every imported package.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/default': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['mobile/index.ts', 'mobile/src/**'],
    ignores: ['**/*.test.*'],
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': { include: ['label', 'title', 'message', 'placeholder', '.*Label'] },
        },
      ],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [...layerZones, { target: './mobile', from: ['./mobile/dev', './mobile/test'] }],
        },
      ],
      'no-restricted-globals': ['error', '__DEV__'],
    },
  },
  {
    files: ['mobile/src/**'],
    ignores: ['mobile/src/theme/**', '**/*.test.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/]',
          message: 'Colour literals belong in mobile/src/theme.',
        },
        {
          selector: "Literal[value='web']",
          message: 'The dev entry passes in what the browser preview lacks.',
        },
      ],
    },
  },
  {
    // Playwright reads a fixture's dependencies from its destructured first parameter.
    files: ['mobile/e2e/**'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['mobile/src/domain/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react', 'react-*', 'expo*'] }] },
  },
]);
