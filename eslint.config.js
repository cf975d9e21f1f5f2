const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { readdirSync } = require('node:fs');

const SOURCE = './apps/mobile/src';
/** A layer may import only the layers after it, and the leaves. */
const LAYERS = ['navigation', 'screens', 'components', 'formatting', 'stores', 'data', 'domain'];
const LEAVES = ['services', 'i18n', 'routes.ts'];
const ROOT_MODULES = ['App.tsx', 'root'];
const FEATURES = readdirSync(`${__dirname}/${SOURCE}/screens`);

function getSourcePaths(names) {
  return names.map(name => `${SOURCE}/${name}`);
}

const IMPORT_ZONES = [
  ...LAYERS.map((layer, index) => ({
    target: `${SOURCE}/${layer}`,
    from: getSourcePaths([...ROOT_MODULES, ...LAYERS.slice(0, index)]),
  })),
  ...LEAVES.map(leaf => ({
    target: `${SOURCE}/${leaf}`,
    from: getSourcePaths([...ROOT_MODULES, ...LAYERS, ...LEAVES.filter(name => name !== leaf)]),
  })),
  ...FEATURES.map(feature => ({
    target: `${SOURCE}/screens/${feature}`,
    from: `${SOURCE}/screens`,
    except: [`./${feature}`],
  })),
  { target: `${SOURCE}/domain`, from: getSourcePaths(LEAVES) },
  { target: getSourcePaths(['stores', 'data', 'domain']), from: './packages' },
  { target: SOURCE, from: './apps/mobile/device' },
  { target: './packages', from: './apps' },
  { target: ['./apps', './packages'], from: ['./dev', './test', './e2e', './bench'] },
];

const HERMES_MESSAGE = 'Hermes does not implement it.';
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ].map(property => ({ object: 'Intl', property })),
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', '**/uniwind-types.d.ts', 'apps/mobile/{ios,android}']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: { project: './tsconfig.json' } } },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: IMPORT_ZONES }],
      // CommonJS libraries such as dayjs and papaparse are meant to be used through their default.
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@chalkmark/**', group: 'external' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['{apps,packages,dev,bench}/**/*.{ts,tsx}'],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['{apps,packages}/**/*.{ts,tsx}'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': ['error', 'crypto', 'document', 'localStorage', 'window'],
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map(restriction => ({ ...restriction, message: HERMES_MESSAGE })),
        { property: 'localeCompare', message: 'It is slow on Hermes. Reuse an Intl.Collator.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(signDisplay|notation)$/]', message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ['apps/mobile/src/{domain,data}/**'],
    rules: {
      'no-restricted-imports': ['error', { patterns: [{ regex: '^(react|expo|zustand)' }] }],
    },
  },
]);
