import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';

import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount } from '@test/builders';
import { openSettings, setSwitch } from '@test/openSettings';
import { advanceTime, fillField, pressControl, renderApp } from '@test/renderApp';

describe('preferences', () => {
  test('the language switches while offline', async () => {
    const { api } = await openSettings();
    api.isReachable = false;

    await pressControl(/Language/);
    await pressControl('日本語', 'radio');

    expect(screen.getByRole('heading', { name: '設定' })).toBeOnTheScreen();
  });

  test('imperial units change how the glass size is shown', async () => {
    await openSettings();

    await pressControl(/Units/);
    fireEvent(screen.getByLabelText('Measurement system'), 'valueChange', 'imperial');
    await pressControl('Done');
    await pressControl(/^Targets/);

    expect(screen.getByText('8.5 fl oz')).toBeOnTheScreen();
  });

  test('the chosen theme is passed to the platform', async () => {
    const { services } = await openSettings();

    await pressControl(/^Theme/);
    await pressControl('Dark', 'radio');

    expect(services.appearance.colorScheme).toBe('dark');
  });
});

describe('profile', () => {
  test('a goal weight is saved', async () => {
    const { api } = await openSettings();

    await pressControl(/About you/);
    await pressControl(/Goal weight/);
    await fillField('Goal weight', '61,5');
    await pressControl('Save');

    expect(api.account.profile?.goalWeightKg).toBe(61.5);
  });

  test('an activity level is saved when it is chosen', async () => {
    const { api } = await openSettings();

    await pressControl(/About you/);
    await pressControl(/Activity level/);
    await pressControl(/Very active/, 'radio');

    expect(api.account.profile?.activityLevel).toBe('high');
  });
});

describe('AI consent', () => {
  test('withdrawal needs no confirmation', async () => {
    const { api } = await openSettings();

    await setSwitch('AI chat and coaching', false);

    expect(api.account.hasAiConsent).toBe(false);
  });

  test.each([
    ['Agree and continue', true],
    ['Not now', false],
  ])('answering the terms with "%s" leaves consent %s', async (answer, expectedConsent) => {
    const { api } = await openSettings(new InMemoryApi(buildAccount({ hasAiConsent: false })));

    await setSwitch('AI chat and coaching', true);
    await pressControl(answer);

    expect(api.account.hasAiConsent).toBe(expectedConsent);
  });
});

describe('sign-out', () => {
  test('confirming removes the token', async () => {
    const { services } = await openSettings();

    await pressControl('Sign out');
    await userEvent.press(within(screen.getByLabelText('Sign out?')).getByLabelText('Sign out'));
    await advanceTime(400);

    expect(await services.tokenStorage.getToken()).toBeNull();
  });

  test('the confirmation counts unsynced writes', async () => {
    const { api } = await openSettings();
    api.isReachable = false;
    await setSwitch('AI chat and coaching', false);

    await pressControl('Sign out');

    expect(screen.getByText(/1 change hasn't synced yet/)).toBeOnTheScreen();
  });

  test('the confirmation counts unsent messages', async () => {
    const { api } = await renderApp();
    api.isReachable = false;
    await fillField('Tell Haru about your day', 'Two eggs');
    await pressControl('Send');
    await pressControl(/Profile$/, 'tab');
    await pressControl('Settings');

    await pressControl('Sign out');

    expect(screen.getByText(/1 message hasn't been sent/)).toBeOnTheScreen();
  });
});
