const ES_MODULE_PACKAGES = [
  '@dev-plugins',
  '@expo',
  '@gorhom',
  '@react-native',
  '@react-navigation',
  '@reduxjs/toolkit',
  '@shopify/flash-list',
  'expo',
  'immer',
  'react-native',
  'react-redux',
  'standard-navigation',
];

// Tests compare formatted dates with literals.
process.env.TZ = 'UTC';

function buildProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src', '<rootDir>/dev'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      // Metro resolves this to the source, whose gesture callbacks Babel turns into worklets.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFilesAfterEnv: ['<rootDir>/src/testing/setup.ts'],
    transformIgnorePatterns: [
      `/node_modules/(?!(${ES_MODULE_PACKAGES.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(buildProject),
  // With an empty cache, a file's first test also transforms the modules that load lazily.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1.5GB',
};
