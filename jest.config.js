const nodeBabel = {
  configFile: false,
  presets: [
    ['@babel/preset-env', {targets: {node: 'current'}}],
    '@babel/preset-typescript',
  ],
};

const UNCOMPILED_PACKAGES = [
  '@?react-native.*',
  '@react-navigation',
  '@shopify/flash-list',
  'kdbush',
  'lucide-react-native',
  'nanoid',
  'standard-navigation',
  'supercluster',
];

const appOn = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: {defaultPlatform: platform, platforms: ['android', 'ios', 'native']},
  resolver: 'react-native-reanimated/jest/resolver',
  testMatch: ['<rootDir>/src/**/*.test.ts?(x)', '<rootDir>/*.test.tsx'],
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    '@shopify/flash-list/jestSetup',
    '<rootDir>/dev/testing/phone/libraryMocks.js',
  ],
  setupFilesAfterEnv: ['<rootDir>/dev/testing/seedProperties.ts'],
  transform: {'\\.(m?js|jsx|tsx?)$': ['babel-jest', {caller: {platform}}]},
  transformIgnorePatterns: [
    `node_modules/(?!(${UNCOMPILED_PACKAGES.join('|')})/)`,
  ],
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    {
      displayName: 'node',
      testMatch: ['<rootDir>/{dev,domain,scripts,server}/**/*.test.ts'],
      globalSetup: '<rootDir>/dev/testing/buildServer.js',
      setupFilesAfterEnv: ['<rootDir>/dev/testing/seedProperties.ts'],
      transform: {'\\.ts$': ['babel-jest', nodeBabel]},
    },
    appOn('ios'),
    appOn('android'),
  ],
};
