import { act, screen } from '@testing-library/react-native';

import type { MoodDay } from '@/domain/mood/mood';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount } from '@test/builders';
import { buildMoodDay } from '@test/dailyBuilders';
import { advanceTime, pressControl, renderApp } from '@test/renderApp';

import { openMoodForm } from '../mood/MoodForm';

const ACCOUNT = buildAccount();
const MOOD_DAY = buildMoodDay(ACCOUNT.id, { mood: 'good' });
const LATER = '2027-01-10T12:30:00.000Z';

/** Saves a low mood in a form that was open while another device stored `changes`. */
async function saveOutdatedForm(changes: Partial<MoodDay>, initialRecords = [MOOD_DAY]) {
  const api = new InMemoryApi(ACCOUNT);
  for (const record of initialRecords) api.storeRecord('moodDays', record);
  await renderApp(api);
  await act(async () => openMoodForm());
  api.storeRecord('moodDays', { ...MOOD_DAY, ...changes, updatedAt: LATER });
  await advanceTime(1000);
  await pressControl('Low', 'radio');
  await pressControl('Save');
  return api;
}

test("Save does not replace another device's edit without confirmation", async () => {
  const api = await saveOutdatedForm({ mood: 'great' });

  expect(api.listRecords('moodDays')).toMatchObject([{ mood: 'great' }]);
});

test('Save does not replace a record that another device created meanwhile', async () => {
  const api = await saveOutdatedForm({ mood: 'great' }, []);

  expect(api.listRecords('moodDays')).toMatchObject([{ mood: 'great' }]);
});

test("Use mine stores the form's values", async () => {
  const api = await saveOutdatedForm({ mood: 'great' });

  await pressControl('Use mine');

  expect(api.listRecords('moodDays')).toMatchObject([{ mood: 'low' }]);
});

test('the confirmation says that the record was deleted', async () => {
  await saveOutdatedForm({ deletedAt: LATER });

  expect(screen.getByText('This was deleted while you were editing')).toBeOnTheScreen();
});
