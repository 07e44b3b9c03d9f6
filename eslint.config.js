const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

/** Directories of src/, highest first. A layer imports only from the layers after it. */
const LAYERS = [
  'app',
  'features',
  'components',
  'hooks',
  'reminders',
  'sync',
  'widgets',
  'store',
  'adapters',
  'services',
  'theme',
  'domain',
];
const FEATURES = ['shell', 'timeline', 'editor', 'import', 'focus', 'presets', 'settings'];

const importZones = [
  ...LAYERS.map((layer, layerIndex) => ({
    target: `./src/${layer}`,
    from: './src',
    except: LAYERS.slice(layerIndex).map((allowedLayer) => `./${allowedLayer}`),
    message: `src/${layer} may import only from the layers below it.`,
  })),
  ...FEATURES.map((feature) => ({
    target: `./src/features/${feature}`,
    from: './src/features',
    except: [`./${feature}`],
    message: 'Features do not import each other. Move shared UI to src/components.',
  })),
  {
    target: [
      './src/create-app.tsx',
      './src/create-runtime.ts',
      ...LAYERS.filter((layer) => layer !== 'adapters').map((layer) => `./src/${layer}`),
    ],
    from: ['./src/adapters', './modules'],
    message: 'Only an entry point imports adapters. Depend on an interface in src/services.',
  },
  {
    target: ['./src', './modules', './index.ts'],
    from: ['./dev', './test', './e2e'],
    message: 'Production code never imports development or test code.',
  },
];

const HERMES_MESSAGE = 'Hermes does not implement this.';
const hermesRestrictions = [
  ...['supportedValuesOf', 'RelativeTimeFormat', 'PluralRules', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
    message: HERMES_MESSAGE,
  })),
  { property: 'toSorted', message: HERMES_MESSAGE },
];
const localDateRestrictions = [
  'getFullYear',
  'getMonth',
  'getDate',
  'getDay',
  'getHours',
  'getMinutes',
  'getTimezoneOffset',
  'toLocaleDateString',
  'toLocaleTimeString',
].map((property) => ({
  property,
  message: "Date's local zone is stale after travel on Hermes. Use src/domain/time/time-zone.ts.",
}));

const replacedImportRestrictions = [
  ['memo|useMemo|useCallback', 'React Compiler memoizes components and hooks.'],
  ['Pressable|Touchable[A-Z].*(?<!Props)', 'Use GuardedPressable, which ignores a double tap.'],
  ['router|use(Local|Global)SearchParams', 'Use the typed routes of src/hooks/navigation.ts.'],
  [
    'useDeferredValue|useTransition|startTransition',
    'FlashList throws on a layout event during a concurrent render (Shopify/flash-list#2291).',
  ],
].map(([namePattern, message]) => ({
  selector: `ImportSpecifier[imported.name=/^(${namePattern})$/]`,
  message,
}));

module.exports = defineConfig([
  { ignores: ['dist', 'ios', 'android', 'test-results', '**/.expo', '**/expo-env.d.ts'] },
  expoConfig,
  {
    rules: {
      // tsc reports these, and ESLint would parse every imported package to do the same.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          pathGroups: [{ pattern: '@/**', group: 'internal' }],
          'newlines-between': 'always',
          alphabetize: { order: 'asc' },
        },
      ],
    },
  },
  { files: ['**/*.{js,mjs}'], languageOptions: { globals: { ...globals.node, ...globals.jest } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['**/*.test.*', '**/*.spec.*', 'test/**'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    // jest.mock factories run before imports, so they load modules with require().
    files: ['**/*.test.{ts,tsx}', 'test/**/*.{ts,tsx}'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['index.ts', 'src/**', 'modules/**/*.ts'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-properties': ['error', ...hermesRestrictions, ...localDateRestrictions],
      'no-restricted-globals': [
        'error',
        ...['fetch', 'XMLHttpRequest', 'WebSocket'].map((name) => ({
          name,
          message: 'Dueline makes no network requests.',
        })),
      ],
      'no-restricted-imports': [
        'error',
        ...['lucide-react-native', 'date-fns', '@expo-google-fonts/inter'].map((name) => ({
          name,
          allowTypeImports: true,
          message: 'Metro bundles the whole barrel file. Import a subpath.',
        })),
      ],
    },
  },
  {
    files: ['src/**'],
    // These two wrap the APIs that the rest of the app may not import.
    ignores: ['src/components/ui/guarded-pressable.tsx', 'src/hooks/navigation.ts'],
    rules: { 'no-restricted-syntax': ['error', ...replacedImportRestrictions] },
  },
]);
