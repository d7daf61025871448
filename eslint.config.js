const {readdirSync} = require('node:fs');
const path = require('node:path');
const js = require('@eslint/js');
const jest = require('eslint-plugin-jest');
const reactHooks = require('eslint-plugin-react-hooks');
const globals = require('globals');
const typescript = require('typescript-eslint');

const LAYERS = ['app', 'pages', 'widgets', 'features', 'entities', 'shared'];
const SLICED_LAYERS = ['pages', 'widgets', 'features', 'entities'];

const NO_DEV_IMPORT = {
  regex: '^[./]+/(dev|test|e2e|bench)/',
  message: 'Production code must not import dev/, test/, e2e/ or bench/.',
};
const NO_DEEP_IMPORT = {
  regex: `/(${SLICED_LAYERS.join('|')})/[^/]+/`,
  message: 'Import a slice through its index.ts.',
};
const NO_NATIVE_IMPORT = {
  regex: '^[./]+/(shared/)?native(/|$)',
  message: 'Only entry points import shared/native. Use the Services object.',
};

function restrictImports(files, patterns) {
  return {
    files,
    ignores: ['**/__tests__/**'],
    rules: {'no-restricted-imports': ['error', {patterns}]},
  };
}

function getLayerPatterns(layer) {
  const upwardPatterns = LAYERS.slice(0, LAYERS.indexOf(layer)).map(upperLayer => ({
    regex: `^[./]+/${upperLayer}(/|$)`,
    message: `The ${layer} layer must not import the ${upperLayer} layer.`,
  }));
  return [NO_DEV_IMPORT, NO_DEEP_IMPORT, NO_NATIVE_IMPORT, ...upwardPatterns];
}

/** Forbids imports between the slices of `layer`, except through an `@x` cross-import module. */
function restrictSliceImports(layer) {
  const slices = readdirSync(path.join(__dirname, 'src', layer));
  return restrictImports(
    [`src/${layer}/**/*.{ts,tsx}`],
    [
      ...getLayerPatterns(layer),
      {
        regex: `^(\\.\\./)+(${slices.join('|')})($|/(?!@x/))`,
        message: `Slices of the ${layer} layer must not import each other.`,
      },
    ],
  );
}

module.exports = [
  {ignores: ['build/', 'android/', 'ios/', 'vendor/']},
  js.configs.recommended,
  ...typescript.configs.recommended,
  {
    plugins: {'react-hooks': reactHooks},
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        {ignoreRestSiblings: true, argsIgnorePattern: '^_'},
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: {globals: globals.node},
    rules: {'@typescript-eslint/no-require-imports': 'off'},
  },
  {files: ['test/**'], languageOptions: {globals: globals.jest}},
  {files: ['**/*.test.{ts,tsx}'], ...jest.configs['flat/recommended']},
  restrictImports(['index.js', '{protocol,server,desktop}/src/**/*.ts'], [NO_DEV_IMPORT]),
  restrictImports(['src/app/**/*.{ts,tsx}'], getLayerPatterns('app')),
  restrictImports(['src/shared/**/*.{ts,tsx}'], getLayerPatterns('shared')),
  ...SLICED_LAYERS.map(restrictSliceImports),
];
