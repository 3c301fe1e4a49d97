require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');
const { configure } = require('@testing-library/react-native');

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// react-native-sortables makes Reanimated warn that the mocked ScrollView has no native tag.
const { configureReanimatedLogger, ReanimatedLogLevel } = require('react-native-reanimated');
configureReanimatedLogger({ level: ReanimatedLogLevel.error });

Object.assign(globalThis, globalThis.nodeNetworkGlobals);

// Hermes lacks these APIs, so using one must fail here too.
delete Array.prototype.toSorted;
delete Array.fromAsync;
delete globalThis.Temporal;
delete Intl.DateTimeFormat.prototype.formatRange;
for (const name of Object.getOwnPropertyNames(Intl)) {
  if (!['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'].includes(name)) {
    delete Intl[name];
  }
}

configure({ asyncUtilTimeout: 20_000 });

// Responses from the real server arrive outside act(), as they do on a phone.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});
