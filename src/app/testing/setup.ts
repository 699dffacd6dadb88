// Replaces the device's edge in every app test.
import 'react-native-gesture-handler/jestSetup';

jest.mock('../../device/dataFile', () => jest.requireActual('../../device/testing/dataFile'));
jest.mock('../../device/fonts', () => ({ loadFont: async () => undefined }));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
