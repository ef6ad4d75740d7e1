const deviceLibraries = [
  '@notifee/react-native',
  '@react-native-async-storage/*',
  '@react-native-community/datetimepicker',
  '@react-native-community/image-editor',
  '@react-native-community/netinfo',
  '@react-native-documents/*',
  'react-native-fs',
  'react-native-geolocation-service',
  'react-native-get-random-values',
  'react-native-image-picker',
  'react-native-keychain',
  'react-native-permissions',
  'react-native-share',
];

function getRelativeImportGlobs(directories) {
  return directories.flatMap(directory => [`./${directory}/**`, `**/../${directory}/**`]);
}

const outsideAppPattern = {
  group: getRelativeImportGlobs(['dev', 'web', 'server', 'e2e', '__tests__']),
  message: 'src/ must not import from dev/, web/, server/ or tests.',
};

const devicePattern = {
  group: [...deviceLibraries, '**/platform/native/*'],
  message: 'Only src/platform/native/ imports device libraries; use PlatformAdapters.',
};

const reactPattern = {
  group: ['/react', '/react-native', '@react-navigation/*'],
  message: 'Services must not depend on React.',
};

function createLayerPattern(layers) {
  return {
    group: getRelativeImportGlobs(layers),
    allowTypeImports: true,
    message: 'Imports point one way: screens → hooks → services → platform interfaces and engine.',
  };
}

function restrictImports(files, patterns) {
  return { files, rules: { '@typescript-eslint/no-restricted-imports': ['error', { patterns }] } };
}

const appPatterns = [outsideAppPattern, devicePattern];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['dist/', '/server/', '/android/', '/ios/', '/.dev-data/', 'src/types/api.ts'],
  // `void` marks a promise that is deliberately not awaited.
  rules: { 'no-void': 'off' },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: { '@typescript-eslint/no-explicit-any': 'error' },
    },
    restrictImports(['App.tsx', 'src/**/*.{ts,tsx}'], appPatterns),
    restrictImports(
      ['src/components/**/*.{ts,tsx}'],
      [...appPatterns, createLayerPattern(['screens', 'services'])],
    ),
    restrictImports(['src/hooks/**/*.{ts,tsx}'], [...appPatterns, createLayerPattern(['screens'])]),
    restrictImports(
      ['src/services/**/*.ts'],
      [
        ...appPatterns,
        reactPattern,
        createLayerPattern(['screens', 'components', 'hooks', 'navigation']),
      ],
    ),
    restrictImports(
      ['src/platform/**/*.{ts,tsx}'],
      [outsideAppPattern, createLayerPattern(['screens', 'hooks', 'services', 'navigation'])],
    ),
    restrictImports(
      ['web/**/*.{ts,tsx}'],
      [
        {
          group: getRelativeImportGlobs(['dev', 'server']),
          message: 'web/ must not import from dev/ or server/.',
        },
      ],
    ),
    {
      files: ['src/**/*.tsx'],
      excludedFiles: ['src/components/base/ModalLayer.tsx'],
      rules: {
        'no-restricted-syntax': [
          'error',
          {
            selector: 'JSXOpeningElement[name.name="Modal"]',
            message: 'Use ModalLayer: nested Modals that unmount together freeze the app on iOS.',
          },
          {
            selector:
              'JSXAttribute[name.name="contentContainerStyle"] Property[key.name="marginBottom"]',
            message: 'Use paddingBottom: a native ScrollView ignores the margin of its content.',
          },
        ],
      },
    },
    {
      files: ['e2e/**/*.ts'],
      // Playwright reads fixture names from a destructuring pattern, even an empty one.
      rules: { 'no-empty-pattern': 'off' },
    },
    { files: ['__tests__/**'], env: { jest: true, node: true } },
  ],
};
