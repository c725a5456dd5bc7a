import { act, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import type { Account } from '@/api/types';
import { getAccountStorage } from '@/sync/storageKeys';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildMessage, buildProfile } from '@test/builders';
import { createTestServices } from '@test/createTestServices';
import { GOAL_PROPOSALS } from '@test/goalBuilders';
import {
  advanceTime,
  doublePressControl,
  fillField,
  pressControl,
  renderApp,
} from '@test/renderApp';

import type { PageName } from './onboardingFlow';

const ANSWERS = {
  sex: 'female',
  birthYear: 1994,
  heightCm: 166,
  weightKg: 68,
  goalWeightKg: 64,
  bodyType: 'average',
  activityLevel: 'light',
  preferences: ['drink_more_water'],
};

function createNewUserApi(account: Partial<Account> = {}): InMemoryApi {
  const api = new InMemoryApi(buildAccount({ profile: null, hasAiConsent: false, ...account }));
  api.setRoute('POST /profile/preview', () => ({
    calories: { calorieTarget: 1540, basis: 'deficit' },
    goals: GOAL_PROPOSALS,
  }));
  api.setRoute('PUT /profile', () => {
    api.storeRecord('messages', buildMessage({ id: api.account.id, text: "Hi, I'm Haru." }));
    return api.updateAccount({ profile: buildProfile() });
  });
  return api;
}

async function resumeAtPage(pageName: PageName, api = createNewUserApi()) {
  const services = createTestServices(api);
  const draft = JSON.stringify({ pageName, answers: ANSWERS });
  await getAccountStorage(services.storage, api.account.id).setItem('onboardingDraft', draft);
  return renderApp(api, services);
}

afterEach(() => jest.restoreAllMocks());

test('a choice page cannot be left without an answer', async () => {
  await renderApp(createNewUserApi());
  await pressControl('Continue');

  expect(screen.getByRole('button', { name: 'Continue' })).toBeDisabled();
});

test('a double tap on Continue advances one page', async () => {
  await resumeAtPage('tracking');

  await doublePressControl('Continue');

  expect(screen.getByText(/^2 of \d+$/)).toBeOnTheScreen();
});

test('the first page offers to sign out', async () => {
  await renderApp(createNewUserApi());

  await pressControl('Sign out');
  await pressControl('Sign out');

  expect(screen.getByText('Continue with email')).toBeOnTheScreen();
});

test('a restart resumes with the earlier answers', async () => {
  const { api, services } = await renderApp(createNewUserApi());
  await pressControl('Continue');
  await pressControl('Male', 'radio');
  await pressControl('Continue');

  screen.unmount();
  await renderApp(api, services);
  await pressControl('Back');

  expect(screen.getByRole('radio', { name: 'Male' })).toBeChecked();
});

test('the weight page continues with an empty goal weight', async () => {
  await resumeAtPage('weight');

  await fillField('Goal weight', '');
  await pressControl('Continue');

  expect(screen.getByRole('radio', { name: 'Athletic' })).toBeOnTheScreen();
});

test('Back keeps a number that was typed but not submitted', async () => {
  await resumeAtPage('birthYear');
  await fillField('Year of birth', '１９８０');

  await pressControl('Back');
  await pressControl('Continue');

  expect(screen.getByLabelText('Year of birth')).toHaveDisplayValue('1980');
});

test("Android's back button shows the previous page", async () => {
  await resumeAtPage('tracking');
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  await pressControl('Continue');

  const pressBackButton = addListener.mock.lastCall?.[1] as () => void;
  await act(async () => pressBackButton());

  expect(screen.getByText('1 of 10')).toBeOnTheScreen();
});

test('the birth year of a minor is rejected with the reason', async () => {
  await resumeAtPage('birthYear');

  await fillField('Year of birth', '2010');
  await pressControl('Continue');

  expect(screen.getByText('Haru is for adults aged 18 or over.')).toBeOnTheScreen();
});

test('switching units converts the typed feet and inches', async () => {
  await resumeAtPage('height', createNewUserApi({ units: 'imperial' }));
  await fillField('Feet', '6');
  await fillField('Inches', '1');

  await pressControl('Centimeters', 'radio');

  expect(screen.getByLabelText('Height')).toHaveDisplayValue('185.42');
});

test('an untouched height in feet and inches keeps its exact centimetres', async () => {
  await resumeAtPage('height', createNewUserApi({ units: 'imperial' }));
  await pressControl('Continue');
  await pressControl('Back');

  await pressControl('Centimeters', 'radio');

  expect(screen.getByLabelText('Height')).toHaveDisplayValue('166');
});

test('an out-of-range height names the range in feet and inches', async () => {
  await resumeAtPage('height', createNewUserApi({ units: 'imperial' }));

  await fillField('Feet', '8');
  await pressControl('Continue');

  expect(screen.getByText(/from 3 ft 4 in to 8 ft 2 in/)).toBeOnTheScreen();
});

test.each([
  ['Agree and continue', true],
  ['Continue without AI', false],
])('"%s" completes onboarding with hasAiConsent %s', async (label, expected) => {
  const { api } = await resumeAtPage('consent');

  await pressControl(label);
  await pressControl('Accept');

  expect(api.account).toMatchObject({ hasAiConsent: expected, profile: expect.anything() });
});

test('the last page shows the calorie target', async () => {
  await resumeAtPage('goals');

  expect(await screen.findByText('1,540')).toBeOnTheScreen();
});

test('closing the Paywall shows the greeting with the example messages', async () => {
  await resumeAtPage('goals');
  await pressControl('Accept');

  await pressControl('Close');

  expect(screen.getByText("Hi, I'm Haru.")).toBeOnTheScreen();
  expect(screen.getByText('Oatmeal and a banana for breakfast')).toBeOnTheScreen();
});

test('Chat shows no introduction while the greeting is being pulled', async () => {
  const { api } = await resumeAtPage('goals');
  api.setRoute('GET /sync', () => new Promise(() => {}));
  await pressControl('Accept');

  await pressControl('Close');

  expect(screen.getByRole('tab', { name: 'Chat' })).toBeSelected();
  expect(screen.queryByText("How's your day going?")).toBeNull();
});

test('accepting again after a network failure stores only the final goals', async () => {
  const { api } = await resumeAtPage('goals');
  await screen.findByText('1,540');
  api.isReachable = false;
  await pressControl('Accept');
  await pressControl('Edit Drink 8 glasses a day');
  await pressControl('Delete');

  api.isReachable = true;
  await pressControl('Accept');
  await advanceTime(100);

  expect(api.listRecords('goals')).toMatchObject([{ metric: 'sleep_minutes' }]);
});

test('accepting two days after a failure starts the goals on that day', async () => {
  const { api } = await resumeAtPage('goals');
  await screen.findByText('1,540');
  api.isReachable = false;
  await pressControl('Accept');
  jest.setSystemTime(Date.parse('2027-01-12T12:00Z'));
  await advanceTime(60_000);

  api.isReachable = true;
  await pressControl('Accept');
  await advanceTime(100);

  expect(api.listRecords('goals').map((goal) => goal.startDate)).toEqual([
    '2027-01-12',
    '2027-01-12',
  ]);
});

test('an edited goal survives a change of preferences', async () => {
  await resumeAtPage('goals');
  await screen.findByText('1,540');
  await pressControl('Edit Drink 8 glasses a day');
  await fillField('Daily target', '10');
  await pressControl('Save');
  await pressControl('Back');
  await pressControl('Back');

  await pressControl('Move more', 'checkbox');
  await pressControl('Continue');
  await pressControl('Continue without AI');

  expect(await screen.findByText('Drink 10 glasses a day')).toBeOnTheScreen();
});

test("the birth year's range ends with the youngest adults", async () => {
  await resumeAtPage('birthYear');

  await fillField('Year of birth', '94');
  await pressControl('Continue');

  expect(screen.getByText(/to 2009/)).toBeOnTheScreen();
});

test('"How I feel" leaves five pages', async () => {
  await renderApp(createNewUserApi());

  await pressControl('How I feel', 'radio');

  expect(screen.getByText('1 of 5')).toBeOnTheScreen();
});

test('answers on pages that the preset skips are not sent', async () => {
  const { api } = await resumeAtPage('tracking');
  await pressControl('How I feel', 'radio');

  for (const label of ['Continue', 'Continue', 'Continue', 'Continue without AI']) {
    await pressControl(label);
  }

  const request = api.requests.find(({ url }) => url.endsWith('/profile/preview'));
  expect(await request?.json()).toEqual({
    sex: 'unstated',
    birthYear: 1994,
    preferences: [],
    trackingPreset: 'wellbeing',
  });
});
