import { notifyManager } from '@tanstack/react-query';
import { act } from '@testing-library/react-native';

import { NOW } from './builders';

// Libraries with native code, replaced by the mocks that they ship.
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet/mock'),
}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Metro bundles this source. In the CommonJS build, Babel does not recognize the gesture worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// A query can settle during a press, which is outside `act`, where React does not flush the update.
notifyManager.setNotifyFunction(act);

beforeEach(() => jest.setSystemTime(Date.parse(NOW)));
