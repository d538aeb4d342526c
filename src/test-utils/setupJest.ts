// Loads only the test support that the UI libraries publish. Stand-ins for device capabilities
// are handed in with `createFakePlatform`.
import 'react-native-gesture-handler/jestSetup';
import { setUpTests } from 'react-native-reanimated';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => ({
  // The CommonJS build throws under Jest. Metro loads `src` too.
  ...jest.requireActual('@gorhom/bottom-sheet/src'),
  // As in the library's own mock: its scroll view needs a native node handle, which Jest lacks.
  BottomSheetScrollView: jest.requireActual('react-native').ScrollView,
}));

setUpTests();
