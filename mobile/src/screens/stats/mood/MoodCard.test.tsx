import { screen } from '@testing-library/react-native';

import { shiftDate } from '@/domain/dates';
import type { Mood } from '@/domain/mood/mood';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, TODAY } from '@test/builders';
import { buildMoodDay } from '@test/dailyBuilders';
import { pressControl, renderApp } from '@test/renderApp';

/** The first of `moods` is today's, and each other is one day earlier. */
async function openWeek(...moods: Mood[]) {
  const api = new InMemoryApi(buildAccount({ firstWeekday: 1 }));
  moods.forEach((mood, index) => {
    const date = shiftDate(TODAY, -index);
    api.storeRecord('moodDays', buildMoodDay(api.account.id, { date, mood }));
  });
  await renderApp(api);
  await pressControl('Stats', 'tab');
  await pressControl('Week', 'radio');
}

test('the headline is the most frequent mood', async () => {
  await openWeek('good', 'good', 'awful');

  expect(screen.getByLabelText('Mood')).toHaveTextContent(/Good\s?most often/);
});

test('after a tie, the headline is the mean', async () => {
  await openWeek('good', 'awful', 'low');

  expect(screen.getByLabelText('Mood')).toHaveTextContent(/Low\s?on average/);
});
