const reactNativeConfig = require('@react-native/eslint-config/flat');
const importPlugin = require('eslint-plugin-import');

/** The layers that each directory of src/ may import, besides SHARED_LAYERS. */
const ALLOWED_LAYERS = {
  navigation: ['screens', 'components', 'hooks'],
  // The last one is in screens/reports/, whose relative path looks like the reports layer.
  screens: [
    'components',
    'hooks',
    'navigation/routes',
    'reports/useShareReport',
  ],
  components: ['drawing', 'hooks/useMediaUri', 'hooks/useDateTimeInput'],
  hooks: ['context', 'usecases', 'repositories'],
  context: ['usecases', 'repositories'],
  usecases: ['repositories', 'database', 'reports', 'drawing'],
  reports: [],
  drawing: [],
  repositories: [],
  database: [],
  services: [],
  i18n: [],
  theme: [],
};
const SHARED_LAYERS = ['domain', 'i18n', 'theme'];
const TYPE_ONLY_MODULES = ['services', 'database', 'runtime'];
const ALL_MODULES = [
  ...Object.keys(ALLOWED_LAYERS),
  'domain',
  'runtime',
  'App',
  'dev',
  'test',
];
const NATIVE_PACKAGES = [
  'react-native-(sqlite-storage|fs|background-fetch|image-picker|geolocation-service|permissions|zip-archive|html-to-pdf|share|localize)',
  '@notifee/',
  '@bam.tech/',
  '@react-native-documents/',
  '@react-native-async-storage/',
  '@react-native-community/datetimepicker',
];
const REACT_FREE_LAYERS = [
  'domain',
  'database',
  'repositories',
  'usecases',
  'reports',
  'drawing',
];
const TEST_FILES = ['**/*.test.{js,ts,tsx}', 'test/**'];

function restrictImports(layer, files, allowedModules) {
  const matchRelative = modules =>
    `^(\\.\\./)+(?!(${[layer, ...allowedModules].join('|')})(/|$))(${modules.join('|')})(/|$)`;
  const message = `${layer} may not import this module; see docs/architecture.md.`;
  const patterns = [
    {
      regex: matchRelative(
        ALL_MODULES.filter(name => !TYPE_ONLY_MODULES.includes(name)),
      ),
      message,
    },
    {
      regex: matchRelative(TYPE_ONLY_MODULES),
      allowTypeImports: layer !== 'domain',
      message,
    },
  ];
  if (layer !== 'services') {
    patterns.push({
      regex: `^(${NATIVE_PACKAGES.join('|')})|/services/native`,
      message: 'Native libraries are reached through AppServices.',
    });
  }
  if (REACT_FREE_LAYERS.includes(layer)) {
    patterns.push({ regex: '^react(-native)?$', message });
  }
  return {
    files,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-restricted-imports': ['error', { patterns }],
    },
  };
}

function restrictRootFile(file, allowedLayers) {
  const allowed = [...allowedLayers, ...SHARED_LAYERS].join('|');
  const patterns = [
    { regex: `^\\.(?!/(${allowed})/)`, allowTypeImports: true },
  ];
  return {
    files: [file],
    rules: {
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
  ...Object.entries(ALLOWED_LAYERS).map(([layer, allowedLayers]) =>
    restrictImports(
      layer,
      [`src/${layer}/**/*.{ts,tsx}`],
      [...allowedLayers, ...SHARED_LAYERS],
    ),
  ),
  restrictImports('domain', ['src/domain/**/*.ts'], []),
  restrictRootFile('src/runtime.ts', ['usecases', 'database']),
  restrictRootFile('src/App.tsx', [
    'navigation',
    'screens',
    'components',
    'context',
  ]),
  {
    files: ['*.js', '{test,e2e,bench,scripts}/**'],
    languageOptions: {
      globals: { Buffer: 'readonly', __dirname: 'readonly', jest: 'readonly' },
    },
  },
];
