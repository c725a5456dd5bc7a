import { screen } from '@testing-library/react-native';

import type { MoodDay } from '@/domain/mood/mood';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, TODAY } from '@test/builders';
import { buildMoodDay } from '@test/dailyBuilders';
import { pickDateTime } from '@test/pickDateTime';
import { advanceTime, fillField, pressControl, renderApp } from '@test/renderApp';

const ACCOUNT = buildAccount({ region: 'US' });

async function openForm(storedFields?: Partial<MoodDay>) {
  const api = new InMemoryApi(ACCOUNT);
  if (storedFields) api.storeRecord('moodDays', buildMoodDay(ACCOUNT.id, storedFields));
  const app = await renderApp(api);
  await pressControl('Quick add');
  await pressControl('Mood');
  return app;
}

test('a mood takes three taps in the + sheet', async () => {
  const { api } = await openForm();

  await pressControl('Good', 'radio');
  await pressControl('Save');

  expect(api.listRecords('moodDays')).toMatchObject([{ date: TODAY, mood: 'good' }]);
});

test('a symptom needs no mood', async () => {
  const { api } = await openForm();

  await pressControl('Cramps', 'checkbox');
  await pressControl('Save');

  expect(api.listRecords('moodDays')).toMatchObject([{ mood: null, symptoms: ['cramps'] }]);
});

test('an empty form says what to choose', async () => {
  await openForm();

  await pressControl('Save');

  expect(screen.getByText(/Pick a mood or a symptom/)).toBeOnTheScreen();
});

test('clearing everything deletes the record', async () => {
  const { api } = await openForm({ mood: 'good' });

  await pressControl('Good', 'radio');
  await pressControl('Save');

  expect(api.listRecords('moodDays')).toEqual([]);
});

test('picking a logged date keeps its untouched fields', async () => {
  const { api, services } = await openForm({ date: '2027-01-08', note: 'Long day' });
  await pressControl('Low', 'radio');
  await pressControl('Today');

  await pickDateTime(services, 'Date', '2027-01-08T00:00:00Z');
  await pressControl('Save');

  expect(api.listRecords('moodDays')).toMatchObject([{ mood: 'low', note: 'Long day' }]);
});

test('a crisis note shows the helpline after an offline save', async () => {
  const { api } = await openForm();
  api.isReachable = false;
  await fillField('Note', 'I want to die');

  await pressControl('Save');
  await advanceTime(1000);

  expect(screen.getByText("You're not alone")).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Call 988' })).toBeOnTheScreen();
});

test('an empty calendar invites a first mood', async () => {
  await openForm();

  expect(screen.getByText('Log how you feel to fill in this calendar.')).toBeOnTheScreen();
});

test('See more asks before it discards a picked mood', async () => {
  await openForm();
  await pressControl('Good', 'radio');

  await pressControl('See more');
  await pressControl('Keep editing');

  expect(screen.getByRole('radio', { name: 'Good' })).toBeChecked();
});
