module.exports = {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/test/app'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    './test/app/native-mocks.ts',
  ],
  transform: { '\\.(m?js|tsx?)$': 'babel-jest' },
  transformIgnorePatterns: [
    'node_modules/(?!(@?react-native|@react-navigation|@gorhom|@shopify|lucide-react-native))',
  ],
  testTimeout: 120_000,
};
