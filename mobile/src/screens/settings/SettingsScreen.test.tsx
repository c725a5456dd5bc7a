import { fireEvent, screen, userEvent, within } from '@testing-library/react-native';

import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount } from '@test/builders';
import { openSettings, setSwitch } from '@test/openSettings';
import { advanceTime, fillField, pressControl, renderApp } from '@test/renderApp';

describe('targets', () => {
  test('a calorie target with a group separator is saved', async () => {
    const { api } = await openSettings();

    await pressControl(/Calorie target/);
    await fillField('Calorie target', '1.800');
    await pressControl('Save');

    expect(api.account.targets.calorieTarget).toBe(1800);
  });

  test('the suggested calorie target is saved with one press', async () => {
    const { api } = await openSettings();
    api.setRoute('GET /profile/calorie-target', () => ({ calorieTarget: 1640 }));

    await pressControl(/Calorie target/);
    await pressControl('Use suggested: 1,640 kcal');

    expect(api.account.targets.calorieTarget).toBe(1640);
  });

  test('an out-of-range water target names its range', async () => {
    await openSettings();

    await pressControl(/Water target/);
    await fillField('Water target', '80');
    await pressControl('Save');

    expect(screen.getByText(/from 1 to 30 glasses/)).toBeOnTheScreen();
  });

  test('a glass size in fluid ounces is stored as whole millilitres', async () => {
    const { api } = await openSettings(new InMemoryApi(buildAccount({ units: 'imperial' })));

    await pressControl(/Glass size/);
    await fillField('Glass size', '12');
    await pressControl('Save');

    expect(api.account.targets.glassMl).toBe(355);
  });
});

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
    fireEvent(screen.getByLabelText('Units'), 'valueChange', 'imperial');
    await pressControl('Done');

    expect(screen.getByText('8.5 fl oz')).toBeOnTheScreen();
  });

  test('the chosen theme is passed to the platform', async () => {
    const { services } = await openSettings();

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
    await pressControl(/What I track/);
    await setSwitch('Cycle', false);
    await pressControl('Back');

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
