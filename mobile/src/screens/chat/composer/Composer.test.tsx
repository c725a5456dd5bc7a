import { screen } from '@testing-library/react-native';

import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount } from '@test/builders';
import { fillField, pressControl, renderApp } from '@test/renderApp';

test("dictation uses the app's language, not the phone's", async () => {
  await renderApp(new InMemoryApi(buildAccount({ locale: 'ko', region: 'US' })));

  await pressControl('음성으로 입력');
  await pressControl('듣기 멈추기');

  expect(screen.getByDisplayValue('물 두 잔')).toBeOnTheScreen();
});

test('dictation adds to typed text', async () => {
  await renderApp();
  await fillField('Tell Haru about your day', 'An apple and');

  await pressControl('Dictate');
  await pressControl('Stop listening');

  expect(screen.getByDisplayValue(/^An apple and two glasses of water/i)).toBeOnTheScreen();
});

test('unsent text is kept over a restart', async () => {
  const { api, services } = await renderApp();
  await fillField('Tell Haru about your day', 'An apple');
  screen.unmount();

  await renderApp(api, services);

  expect(screen.getByDisplayValue('An apple')).toBeOnTheScreen();
});

test('an attached photo is kept over a restart', async () => {
  const { api, services } = await renderApp();
  jest.spyOn(services.photos, 'pickFromLibrary').mockResolvedValue('picked.jpg');
  jest.spyOn(services.photos, 'storePhoto').mockResolvedValue('lunch.jpg');
  await pressControl('Add a photo');
  await pressControl('Choose from library');
  screen.unmount();

  await renderApp(api, services);

  expect(screen.getByRole('button', { name: 'Remove photo' })).toBeOnTheScreen();
});

test('a denied microphone shows its help again after a dismissal', async () => {
  const { services } = await renderApp();
  services.speech.permission.promptAnswer = 'denied';

  await pressControl('Dictate');
  await pressControl('Not now');
  await pressControl('Dictate');

  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('an overlong message is kept and cannot be sent', async () => {
  await renderApp();

  await fillField('Tell Haru about your day', 'a'.repeat(2001));

  expect(screen.getByText('Use 2,000 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
