/* eslint-disable @typescript-eslint/no-require-imports -- A mock factory cannot use imports. */
import { cleanup, configure } from '@testing-library/react-native';
import { Platform } from 'react-native';

jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The preset reports version 0.0, for which Paper calls an API that no longer exists.
Platform.constants.reactNativeVersion.minor = 88;

configure({ asyncUtilTimeout: 20_000 });

// The app renders after real SQLite and HTTP replies, which arrive outside any `act` scope.
beforeEach(() => {
  Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false });
});

// Runs before the devices are disposed, so that no screen reads a closed database.
afterEach(cleanup);
