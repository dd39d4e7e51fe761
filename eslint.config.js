const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');

const SHARED = [
  'domain',
  'i18n',
  'theme',
  'services',
  'database',
  'runtime.ts',
];

/** The paths in src/ that each layer may import besides itself. RESTRICTED_IMPORTS narrows the shared ones. */
const ALLOWED_PATHS = {
  'App.tsx': [...SHARED, 'navigation', 'screens', 'components', 'context'],
  'runtime.ts': [...SHARED, 'usecases'],
  navigation: [...SHARED, 'screens', 'components', 'hooks'],
  screens: [...SHARED, 'components', 'hooks', 'navigation/routes.ts'],
  components: [
    ...SHARED,
    'drawing',
    'hooks/useMediaUri.ts',
    'hooks/useDateTimeInput.ts',
  ],
  hooks: [...SHARED, 'context', 'usecases', 'repositories'],
  context: [...SHARED, 'usecases', 'repositories'],
  usecases: [...SHARED, 'repositories', 'reports', 'drawing'],
  reports: SHARED,
  drawing: SHARED,
  repositories: SHARED,
  database: SHARED,
  services: SHARED,
  i18n: SHARED,
  theme: SHARED,
  domain: [],
};

const NATIVE_PACKAGES = [
  'react-native-(sqlite-storage|fs|background-fetch|image-picker|geolocation-service|permissions|zip-archive|html-to-pdf|share|localize)',
  '@notifee/',
  '@bam.tech/',
  '@react-native-documents/',
  '@react-native-async-storage/',
  '@react-native-community/datetimepicker',
];

const RESTRICTED_IMPORTS = [
  {
    regex: '^\\..*/(services/|runtime$)',
    allowTypeImports: true,
    message: 'Services and the runtime are passed in; import only their types.',
    exemptLayers: [],
  },
  {
    regex: '^\\..*/database/',
    allowTypeImports: true,
    message: 'The database is passed in; import only its types.',
    exemptLayers: ['runtime.ts', 'usecases'],
  },
  {
    regex: `^(${NATIVE_PACKAGES.join('|')})|/services/native/`,
    message: 'Native libraries are reached through AppServices.',
    exemptLayers: ['services'],
  },
  {
    regex: '^react(-native)?$',
    message: 'This layer runs without React.',
    exemptLayers: [
      'App.tsx',
      'navigation',
      'screens',
      'components',
      'hooks',
      'context',
      'services',
      'i18n',
      'theme',
    ],
  },
];

const TEST_FILES = ['**/*.test.{js,ts,tsx}'];

function createLayerConfig([layer, allowedPaths]) {
  const paths = new Set([layer, ...allowedPaths]);
  const zone = {
    target: `src/${layer}`,
    from: '.',
    except: [
      'node_modules',
      'app.json',
      ...[...paths].map(path => `src/${path}`),
    ],
    message: 'See the layers in docs/architecture.md.',
  };
  const patterns = RESTRICTED_IMPORTS.filter(
    ({ exemptLayers }) => !exemptLayers.includes(layer),
  ).map(({ exemptLayers, ...pattern }) => pattern);
  return {
    files: [`src/${layer}`, `src/${layer}/**/*.{ts,tsx}`],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [zone] },
      ],
      '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
    },
  };
}

module.exports = [
  { ignores: ['android/', 'ios/', 'build/', 'coverage/', 'vendor/'] },
  ...reactNativeConfig.map(config =>
    config.files?.includes('**/*.ts')
      ? { ...config, files: [...config.files, '**/*.mts'] }
      : config,
  ),
  {
    files: ['**/*.{ts,tsx,mts}'],
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    rules: {
      'no-void': 'off',
      'react/react-in-jsx-scope': 'off',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    plugins: { import: importPlugin },
    settings: {
      'import/parsers': { '@typescript-eslint/parser': ['.ts', '.tsx'] },
      'import/resolver': { node: { extensions: ['.ts', '.tsx'] } },
      'import/ignore': ['node_modules'],
    },
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  ...Object.entries(ALLOWED_PATHS).map(createLayerConfig),
  {
    files: ['*.js', '{test,e2e,bench,scripts}/**'],
    languageOptions: {
      globals: { Buffer: 'readonly', __dirname: 'readonly', jest: 'readonly' },
    },
  },
];
