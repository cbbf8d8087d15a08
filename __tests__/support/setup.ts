import {configure} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
configure({asyncUtilTimeout: 10_000});

// @gorhom/bottom-sheet causes both warnings, whatever the app does.
const IGNORED_WARNINGS =
  /Dependencies should only be used on the web|find the scrollable node handle/;
const printWarning = console.warn;
console.warn = (...parts) => {
  if (!IGNORED_WARNINGS.test(String(parts[0]))) {
    printWarning(...parts);
  }
};
