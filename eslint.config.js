const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

/** Each entry may import only from the entries after it. */
const LAYERS = [['app'], ['tools'], ['components'], ['hooks'], ['db', 'api', 'services', 'libs']];
const TEST_FILES = ['**/__tests__/**', 'dev/testing/**', 'e2e/**'];

const DEV_IMPORTS = { regex: '^(@dev|(\\.\\.?/)+dev)/', message: 'Only tests import dev/.' };
const RAW_PRIMITIVES = {
  name: 'react-native',
  importNames: ['Text', 'TextInput', 'Alert'],
  message: 'Use components/ui, or the dialogs service.',
};

function banDirectories(directories) {
  return {
    regex: `^@/(${directories.join('|')})/`,
    message: `Imports run downward: ${[...LAYERS, ['domain']].join(' → ')}.`,
  };
}

const layerConfigs = LAYERS.map((directories, index) => ({
  files: directories.map((directory) => `src/${directory}/**`),
  ignores: TEST_FILES,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [DEV_IMPORTS, banDirectories(['app', ...LAYERS.slice(0, index).flat()])] },
    ],
  },
}));

module.exports = defineConfig([
  {
    ignores: [
      '**/build/',
      '**/.expo/',
      'server/',
      'test-results/',
      'src/api/generated/',
      'src/db/migrations/',
    ],
  },
  expoConfig,
  {
    rules: {
      // tsc resolves imports, and these rules would parse all of node_modules again.
      'import/no-unresolved': 'off',
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}', 'scripts/**/*.ts', 'index.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'max-lines-per-function': ['error', { max: 120, skipBlankLines: true }],
    },
  },
  {
    files: ['src/**', 'index.tsx'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage'],
      'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes does not implement it.' },
        { object: 'Intl', property: 'Segmenter', message: 'Hermes does not implement it.' },
      ],
    },
  },
  ...layerConfigs,
  {
    files: ['src/{app,tools,components}/**/*.tsx'],
    ignores: [...TEST_FILES, 'src/components/ui/**'],
    rules: { '@typescript-eslint/no-restricted-imports': ['error', { paths: [RAW_PRIMITIVES] }] },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            DEV_IMPORTS,
            banDirectories(LAYERS.flat()),
            { regex: '^(react|expo|@expo|drizzle)', message: 'Domain rules run under plain Node.' },
          ],
        },
      ],
    },
  },
  { files: ['**/*.config.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);
