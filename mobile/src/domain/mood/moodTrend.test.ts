import { buildAccount, TODAY } from '@test/builders';
import { buildMoodDay } from '@test/dailyBuilders';

import type { Mood } from './mood';
import { buildMoodTrend } from './moodTrend';

function buildTrend(moodsByDate: Record<string, Mood | null>, options = {}) {
  const days = Object.entries(moodsByDate).map(([date, mood]) =>
    buildMoodDay(buildAccount().id, { date, mood }),
  );
  const defaults = { startDate: '2026-12-12', endDate: TODAY, windowStartDate: null };
  return buildMoodTrend(days, { ...defaults, firstWeekday: 1, ...options });
}

test('a day without a mood does not lower the mean', () => {
  const trend = buildTrend({ '2027-01-02': 'great', '2027-01-03': null, '2027-01-08': 'okay' });

  expect(trend).toMatchObject({ value: 3, dayCount: 2 });
});

test('six months have a mean per week', () => {
  const { points } = buildTrend(
    { '2026-11-09': 'great', '2026-11-03': 'awful', '2026-11-08': 'low' },
    { startDate: '2026-07-11' },
  );

  expect(points).toMatchObject([
    { startDate: '2026-11-02', value: 0.5 },
    { startDate: '2026-11-09', value: 4 },
  ]);
});

test('a month is clipped to the range', () => {
  const { points } = buildTrend({ '2027-01-02': 'good' }, { startDate: '2026-01-11' });

  expect(points).toMatchObject([{ startDate: '2027-01-01', endDate: TODAY }]);
});

test('without startDate, the range starts at the first mood', () => {
  const trend = buildTrend({ '2019-05-17': 'good' }, { startDate: undefined });

  expect(trend.startDate).toBe('2019-05-17');
});

test.each(['2026-10-11', undefined])('from %s, days before the window are locked', (startDate) => {
  const trend = buildTrend(
    { '2026-12-11': 'awful', '2026-12-12': 'good' },
    { startDate, windowStartDate: '2026-12-12' },
  );

  expect(trend).toMatchObject({
    unlockedStartDate: '2026-12-12',
    days: [{ date: '2026-12-12' }],
    points: [{ startDate: '2026-12-12', value: 3 }],
  });
});
