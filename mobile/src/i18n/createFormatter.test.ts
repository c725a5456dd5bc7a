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
