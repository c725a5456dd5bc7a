import fc from 'fast-check';

import { getLocalDate } from './dates';
import { getWallTime, resolveWallTime } from './wallTime';

test('a time that DST skips resolves to the end of the gap', () => {
  const instant = resolveWallTime('2027-03-14', '02:30', 'America/New_York');

  expect(instant).toEqual(new Date('2027-03-14T03:00:00-04:00'));
});

test('a time that DST repeats resolves to its first instant', () => {
  const instant = resolveWallTime('2027-11-07', '01:30', 'America/New_York');

  expect(instant).toEqual(new Date('2027-11-07T01:30:00-04:00'));
});

test('a resolved wall time reads the same on a clock in that time zone', () => {
  const instants = fc.date({
    min: new Date('2027-01-01'),
    max: new Date('2028-01-01'),
    noInvalidDate: true,
  });
  const timezones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));

  fc.assert(
    fc.property(instants, timezones, (instant, timeZone) => {
      const { format } = new Intl.DateTimeFormat('en', {
        dateStyle: 'short',
        timeStyle: 'short',
        timeZone,
      });
      const date = getLocalDate(instant, timeZone);

      const resolved = resolveWallTime(date, getWallTime(instant, timeZone), timeZone);

      expect(format(resolved)).toBe(format(instant));
    }),
  );
});
