const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

// A module imports only from modules in earlier layers.
const MODULE_LAYERS = [
  ['profile', 'safety'],
  ['passcode', 'reports'],
  ['premium'],
  ['progress', 'sharing'],
  ['words'],
  ['chat'],
  ['tutors', 'adventures'],
  ['home', 'parent', 'onboarding'],
];

const moduleZones = MODULE_LAYERS.flatMap((layer, layerIndex) =>
  layer.flatMap((name) => [
    {
      target: `./src/modules/${name}`,
      from: MODULE_LAYERS.slice(layerIndex)
        .flat()
        .filter((other) => other !== name)
        .map((other) => `./src/modules/${other}`),
    },
  ])
);

const layerZones = [
  { target: ['./src', './index.ts'], from: ['./dev', './test'] },
  { target: './src/modules/*/logic/**', from: ['./src/modules/*/{data,ui}/**'] },
  { target: './src/modules/*/data/**', from: ['./src/modules/*/ui/**'] },
  {
    target: ['api', 'components', 'database', 'domain', 'i18n', 'services', 'state', 'theme'].map(
      (name) => `./src/${name}`
    ),
    from: ['./src/modules', './src/app', './src/shell'],
  },
];

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', '**/*.generated.ts', 'src/database/migrations']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc' },
          groups: [['builtin', 'external'], 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly', jest: 'readonly' } },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': ['error', { zones: [...moduleZones, ...layerZones] }],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            {
              name: 'lucide-react-native',
              message: 'The barrel adds 2 MB. Import lucide-react-native/icons/<name>.',
              allowTypeImports: true,
            },
            { name: 'date-fns', message: 'Metro does not tree-shake. Import date-fns/<name>.' },
            { name: 'react-native', importNames: ['Alert'], message: 'Use Dialog.' },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        ...['Segmenter', 'PluralRules', 'RelativeTimeFormat', 'ListFormat'].map((property) => ({
          object: 'Intl',
          property,
          message: 'Hermes does not implement it.',
        })),
      ],
    },
  },
]);
