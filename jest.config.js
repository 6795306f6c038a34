const ASSET_TRANSFORMER = 'jest-expo/src/preset/assetFileTransformer.js';

const COMMON_OPTIONS = {
  roots: ['<rootDir>/__tests__'],
  moduleNameMapper: { '^@shopify/react-native-skia$': '<rootDir>/test/skia.js' },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@litertjs|@react-navigation|@shopify|standard-navigation))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/@shopify/react-native-skia/lib/commonjs/',
    '/node_modules/@litertjs/core/wasm/',
  ],
};

const createScreenProject = (platform) => ({
  ...COMMON_OPTIONS,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/__tests__/components/**/*.test.js'],
  transform: { '\\.tflite$': ASSET_TRANSFORMER },
  setupFilesAfterEnv: ['<rootDir>/test/setupScreens.js'],
});

module.exports = {
  testTimeout: 60000,
  workerIdleMemoryLimit: '1GB',
  projects: [
    {
      ...COMMON_OPTIONS,
      displayName: 'tools',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/tools/**/*.test.js'],
      transform: {
        '\\.[jt]sx?$': 'babel-jest',
        '\\.(jpg|png|ttf|wav|m4a|tflite)$': ASSET_TRANSFORMER,
      },
      setupFilesAfterEnv: ['<rootDir>/test/setupTools.js'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};
