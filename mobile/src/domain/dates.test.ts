import fc from 'fast-check';

import { countDaysBetween, getLocalDate, shiftDate } from './dates';
import { resolveWallTime } from './wallTime';

const SEEDED = { seed: 20270110, numRuns: 500 };

const timezones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
const instants = fc.date({
  min: new Date('2024-01-01'),
  max: new Date('2035-12-31'),
  noInvalidDate: true,
});
const dates = instants.map((instant) => instant.toISOString().slice(0, 10));
const dstTransitions = fc.constantFrom(
  { timezone: 'America/New_York', date: '2027-03-14' },
  { timezone: 'America/New_York', date: '2027-11-07' },
  { timezone: 'America/Santiago', date: '2027-09-05' },
  { timezone: 'America/Havana', date: '2027-11-07' },
  { timezone: 'Australia/Lord_Howe', date: '2027-10-03' },
);
const zonedDates = fc.oneof(dstTransitions, fc.record({ timezone: timezones, date: dates }));
const minuteOffsets = fc.integer({ min: -1440, max: 2880 });

test.each([
  ['2027-01-10T23:30:00-08:00', 'America/Los_Angeles', '2027-01-10'],
  ['2027-01-11T07:00:00+09:00', 'Asia/Seoul', '2027-01-11'],
])('%s in %s is on %s', (instant, timezone, expected) => {
  expect(getLocalDate(instant, timezone)).toBe(expected);
});

test('a local date equals the date that Intl formats for the time zone', () => {
  const property = fc.property(zonedDates, minuteOffsets, ({ timezone, date }, minuteOffset) => {
    const instantMs = Date.parse(date) + minuteOffset * 60_000;
    const expected = new Intl.DateTimeFormat('sv', { timeZone: timezone }).format(instantMs);
    expect(getLocalDate(new Date(instantMs), timezone)).toBe(expected);
  });
  fc.assert(property, SEEDED);
});

test('the local date changes exactly at the start of the day', () => {
  const property = fc.property(zonedDates, ({ timezone, date }) => {
    const dayStart = resolveWallTime(date, '00:00', timezone);
    expect(getLocalDate(dayStart, timezone)).toBe(date);
    expect(getLocalDate(new Date(dayStart.getTime() - 1), timezone)).toBe(shiftDate(date, -1));
  });
  fc.assert(property, SEEDED);
});

test('counting days is the inverse of shifting a date', () => {
  const property = fc.property(dates, fc.integer({ min: -800, max: 800 }), (date, dayCount) => {
    expect(countDaysBetween(date, shiftDate(date, dayCount))).toBe(dayCount);
  });
  fc.assert(property, SEEDED);
});

test('counting days calls no Intl formatter', () => {
  const getFormatFunction = jest.spyOn(
    Intl.DateTimeFormat.prototype as { format: unknown },
    'format',
    'get',
  );

  countDaysBetween('2027-03-01', '2027-03-31');

  expect(getFormatFunction).not.toHaveBeenCalled();
});
