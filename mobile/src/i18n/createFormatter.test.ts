import type { Locale } from '@/api/types';
import type { LocalDate } from '@/domain/dates';

import { createFormatter } from './createFormatter';
import { createI18n } from './createI18n';

test.each([
  ['en', 'US', null, /^12:30\sAM$/],
  ['en', 'US', true, /^00:30$/],
  ['en', 'GB', null, /^0?0:30$/],
  ['en', 'GB', false, /^12:30\sam$/],
  ['ja', 'JP', false, /^午前0:30$/],
] as const)(
  '%s-%s with uses24HourClock=%s formats 00:30',
  (locale, region, uses24HourClock, expected) => {
    const settings = { locale, region, uses24HourClock, units: 'metric', timezone: 'UTC' } as const;

    expect(createFormatter(createI18n(locale).t, settings).formatWallTime('00:30')).toMatch(
      expected,
    );
  },
);

describe('a date range', () => {
  function formatRange(locale: Locale, region: string, start: LocalDate, end: LocalDate) {
    const settings = {
      locale,
      region,
      uses24HourClock: null,
      units: 'metric',
      timezone: 'UTC',
    } as const;
    return createFormatter(createI18n(locale).t, settings).formatDateRange(start, end);
  }

  test.each([
    ['en', 'US', 'Jan 1 – 7'],
    ['en', 'GB', '1 – 7 Jan'],
    ['es', 'ES', '1–7 ene'],
    ['ko', 'KR', '1월 1일~7일'],
    ['ja', 'JP', '1月1日〜7日'],
  ] as const)('in %s-%s names a shared month once', (locale, region, expected) => {
    expect(formatRange(locale, region, '2027-01-01', '2027-01-07')).toBe(expected);
  });

  test('across months names both', () => {
    expect(formatRange('en', 'US', '2026-12-28', '2027-01-03')).toBe('Dec 28 – Jan 3');
  });
});
