import expoPreset from 'jest-expo/jest-preset.js';

const SOURCE_PATTERN = '\\.[jt]sx?$';
const [, babelOptions] = expoPreset.transform[SOURCE_PATTERN];
// Reanimated is mocked, so its slow Babel plugin is not needed.
const presets = babelOptions.presets.map((preset) => [
  preset,
  { reanimated: false, worklets: false },
]);
// Expo's Babel preset leaves `import()` to Metro.
const plugins = ['@babel/plugin-transform-dynamic-import'];

// Each entry is a prefix of a package name.
const FLOW_PACKAGES = ['react-native/', '@react-native/'].join('|');
const ES_MODULE_PACKAGES = [
  '@expo',
  '@sentry/react-native/',
  'd3-',
  'expo',
  'internmap/',
  'react-native-',
  'standard-navigation/',
  'victory-native/',
].join('|');

function createProject(platform) {
  const caller = { name: 'metro', bundler: 'jest', engine: 'hermes', platform };
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    roots: ['<rootDir>/tests/app'],
    cacheDirectory: '<rootDir>/.cache/jest',
    resolver: 'react-native-worklets/jest/resolver',
    // Expo's modules import packages that npm may nest under `expo`. Metro also searches there.
    modulePaths: ['<rootDir>/node_modules/expo/node_modules'],
    setupFiles: ['<rootDir>/tests/app/support/mock-libraries.js'],
    transform: {
      [`/node_modules/(${ES_MODULE_PACKAGES}).*\\.m?[jt]sx?$`]: [
        '<rootDir>/tests/app/support/library-transformer.js',
        { platform },
      ],
      [SOURCE_PATTERN]: ['babel-jest', { presets, plugins, caller }],
    },
    transformIgnorePatterns: [`/node_modules/(?!${FLOW_PACKAGES}|${ES_MODULE_PACKAGES})`],
  };
}

export default {
  projects: ['ios', 'android'].map(createProject),
  // The first test of a file also compiles the app.
  testTimeout: 180_000,
};
