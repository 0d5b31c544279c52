require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Each export is a getter that calls require, which is slow in Jest. These two are read for every element.
const ReactNative = require('react-native');
for (const name of ['Platform', 'StyleSheet']) {
  Object.defineProperty(ReactNative, name, { value: ReactNative[name] });
}

// React captures a stack trace for every element, and Jest raises this limit to 100 frames.
Error.stackTraceLimit = 20;
