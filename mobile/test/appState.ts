import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { advanceTime } from './renderApp';

const addAppStateListener = jest.mocked(AppState.addEventListener);

beforeEach(() => addAppStateListener.mockClear());

export async function setAppState(appState: AppStateStatus) {
  act(() => addAppStateListener.mock.calls.forEach(([, listener]) => listener(appState)));
  await advanceTime(0);
}

export async function resumeFromBackground() {
  await setAppState('background');
  await setAppState('active');
}
