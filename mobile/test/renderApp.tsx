import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { App } from '@/App';
import { storeCredentials } from '@/stores/authStore';
import { useOverlays } from '@/stores/overlays';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';

import { buildAccount } from './builders';
import { createTestServices } from './createTestServices';

/** Renders the whole app, signed in to `api`'s account, after its first sync. */
export async function renderApp(
  api = new InMemoryApi(buildAccount()),
  services = createTestServices(api),
) {
  useOverlays.setState(useOverlays.getInitialState());
  await storeCredentials(services, { token: 'token', account: api.account });
  render(<App services={services} />);
  await advanceTime(0);
  await advanceTime(100);
  return { api, services };
}

/** Runs the timers and promises that are due within `durationMs`. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

export async function pressControl(name: string | RegExp, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
  await advanceTime(400);
}

/** Jest has no hit testing, so the second press is dropped here if `DoubleTapBlocker` covers it. */
export async function doublePressControl(name: string | RegExp, role = 'button') {
  const event = { nativeEvent: { pageX: 100, pageY: 100 } };
  fireEvent.press(await screen.findByRole(role, { name }), event);
  await advanceTime(100);
  const blocker = screen.queryByTestId('double-tap-blocker', { includeHiddenElements: true });
  if (!blocker) fireEvent.press(screen.getByRole(role, { name }), event);
  await advanceTime(400);
}

export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}
