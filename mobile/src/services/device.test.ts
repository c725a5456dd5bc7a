import { getCalendars, Weekday } from 'expo-localization';

import { nativeDevice } from './device';

jest.mock('expo-localization', () => ({
  ...jest.requireActual('expo-localization'),
  getCalendars: jest.fn(),
}));

const CALENDAR = { calendar: null, timeZone: 'UTC', uses24hourClock: null, firstWeekday: null };

test.each([
  [Weekday.SUNDAY, 7],
  [Weekday.MONDAY, 1],
  [Weekday.SATURDAY, 6],
  [null, null],
])("the library's first weekday %s is ISO weekday %s", (firstWeekday, expectedWeekday) => {
  jest.mocked(getCalendars).mockReturnValue([{ ...CALENDAR, firstWeekday }]);

  expect(nativeDevice.getCalendarSettings().firstWeekday).toBe(expectedWeekday);
});

test('the 24-hour setting is reported', () => {
  jest.mocked(getCalendars).mockReturnValue([{ ...CALENDAR, uses24hourClock: true }]);

  expect(nativeDevice.getCalendarSettings().uses24HourClock).toBe(true);
});
