jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// These three ship no mock. Each becomes a plain element or function that a test can drive.
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-date-picker', () => 'NativeDatePicker');
jest.mock('react-native-image-picker', () => ({
  launchImageLibrary: jest.fn(),
}));

// Node has these and Hermes does not.
delete Intl.PluralRules;
delete global.crypto;
