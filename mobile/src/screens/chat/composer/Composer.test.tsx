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

test('a denied microphone replaces its button with help', async () => {
  const { services } = await renderApp();
  services.speech.permission.promptAnswer = 'denied';

  await pressControl('Dictate');

  expect(screen.queryByRole('button', { name: 'Dictate' })).toBeNull();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
});

test('an overlong message is kept and cannot be sent', async () => {
  await renderApp();

  await fillField('Tell Haru about your day', 'a'.repeat(2001));

  expect(screen.getByText('Use 2,000 characters or fewer.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});
