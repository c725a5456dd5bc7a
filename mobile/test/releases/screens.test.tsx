import { screen } from '@testing-library/react-native';

import { pressControl, renderApp } from '@test/renderApp';

import { createReleasedDevice } from './firstRelease';

test('chat shows the released messages and the queued ones while offline', async () => {
  const { api, services } = await createReleasedDevice();

  await renderApp(api, services);

  expect(await screen.findByText('See you at noon.')).toBeOnTheScreen();
  expect(screen.getByText('My side salad')).toBeOnTheScreen();
  expect(screen.getByText('And two glasses of water')).toBeOnTheScreen();
});

test('the rejected write is still shown with its reason', async () => {
  const { api, services } = await createReleasedDevice();
  await renderApp(api, services);

  await pressControl('1 change needs a look');

  expect(screen.getByText(/overlaps/)).toBeOnTheScreen();
});
