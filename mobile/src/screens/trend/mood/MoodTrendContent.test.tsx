import { screen, within } from '@testing-library/react-native';

import { shiftDate } from '@/domain/dates';
import type { MoodDay } from '@/domain/mood/mood';
import { buildErrorResponse, InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildWorkout, TODAY } from '@test/builders';
import { buildMoodDay } from '@test/dailyBuilders';
import { pressControl, renderApp } from '@test/renderApp';

let api: InMemoryApi;

beforeEach(() => {
  api = new InMemoryApi(buildAccount());
});

/** The first of `days` is today, and each other is one day earlier. */
async function openMoodTrend(...days: Partial<MoodDay>[]) {
  days.forEach((fields, index) => {
    const date = shiftDate(TODAY, -index);
    api.storeRecord('moodDays', buildMoodDay(api.account.id, { date, ...fields }));
  });
  await renderApp(api);
  await pressControl('Quick add');
  await pressControl('Mood');
  await pressControl('See more');
}

const getMoodCard = () => within(screen.getByLabelText('Mood'));

test('the average is the name of the nearest mood', async () => {
  await openMoodTrend({ mood: 'great' }, { mood: 'great' }, { mood: 'low' });

  expect(getMoodCard().getByText('Good')).toBeOnTheScreen();
});

test('a symptom has its number of days', async () => {
  await openMoodTrend({ symptoms: ['tired'] }, { mood: null, symptoms: ['tired'] });

  expect(screen.getByText('2 days')).toBeOnTheScreen();
});

test('the insight of the last four weeks is shown', async () => {
  for (const daysAgo of [0, 1, 2, 3, 4]) {
    api.storeRecord('workouts', buildWorkout({ localDate: shiftDate(TODAY, -daysAgo) }));
  }

  await openMoodTrend(...Array(5).fill({ mood: 'great' }), ...Array(5).fill({ mood: 'low' }));

  expect(screen.getByText(/better mood on the 5 days with a workout/)).toBeOnTheScreen();
});

test('a mood saved offline replaces the empty state', async () => {
  await openMoodTrend();
  api.isReachable = false;

  await pressControl('Log today');
  await pressControl('Low', 'radio');
  await pressControl('Save');

  expect(screen.getByLabelText('Mood chart')).toBeOnTheScreen();
});

test('a range beyond the history window is shown as locked', async () => {
  await openMoodTrend({ mood: 'good' });

  await pressControl('3M', 'radio');

  expect(screen.getByText('See older days with Pro Max')).toBeOnTheScreen();
});

test('See more does not open a second mood trend', async () => {
  await openMoodTrend({ mood: 'good' });
  await pressControl('Add');
  await pressControl('See more');

  await pressControl('Back');

  expect(screen.queryByLabelText('Mood chart')).toBeNull();
});

test('a failed first sync is an error, not an empty trend', async () => {
  api.setRoute('GET /sync', () => buildErrorResponse(503, 'service_unavailable'));

  await openMoodTrend({ mood: 'good' });

  expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
});
