import { buildMeal } from '@test/builders';

import { resolveCopyTime } from './copies';

const NEW_YORK = 'America/New_York';
const now = new Date('2027-03-20T15:00:00Z');

function resolveTime(date: string, eatenAt: string, timezone = NEW_YORK) {
  const source = { collection: 'meals', record: buildMeal({ eatenAt, timezone }) } as const;
  return resolveCopyTime(source, date, now, { timezone: NEW_YORK, dayStartChanges: [] });
}

test('a copy to today is timed now', () => {
  expect(resolveTime('2027-03-20', '2027-03-19T23:00:00Z')).toEqual(now);
});

test('a copy to an earlier day keeps its wall time across a DST change', () => {
  const copyTime = resolveTime('2027-03-10', '2027-03-19T23:00:00Z');

  expect(copyTime.toISOString()).toBe('2027-03-11T00:00:00.000Z');
});

test('a copy from another time zone keeps its wall time', () => {
  const copyTime = resolveTime('2027-03-18', '2027-03-15T10:00:00Z', 'Asia/Seoul');

  expect(copyTime.toISOString()).toBe('2027-03-18T23:00:00.000Z');
});

test('a copy of a 01:00 meal is timed in the night that ends its diary date', () => {
  const record = buildMeal({ eatenAt: '2027-03-19T01:00:00Z' });
  const zone = { timezone: 'UTC', dayStartChanges: [{ since: '2027-01-01T12:00:00Z', hour: 4 }] };

  const time = resolveCopyTime({ collection: 'meals', record }, '2027-03-10', now, zone);

  expect(time).toEqual(new Date('2027-03-11T01:00:00Z'));
});
