import { isSameMonth } from 'date-fns/isSameMonth';
import type { TFunction } from 'i18next';

import type { Failure } from '@/api/errors';
import { countDaysBetween, shiftDate, toCalendarDate, type LocalDate } from '@/domain/dates';
import type { NumberRule } from '@/domain/numbers';
import { convertToFeetAndInches } from '@/domain/profile/height';
import { capitalizeText } from '@/domain/text';
import {
  convertFromMetric,
  DISTANCE_UNITS,
  LENGTH_UNITS,
  VOLUME_UNITS,
  WEIGHT_UNITS,
  type DisplayUnit,
} from '@/domain/units';
import type { WallTime } from '@/domain/wallTime';
import { findWeekdayDate } from '@/domain/weekdays';
import type { CalendarSettings, DeviceSettings } from '@/services/device';

export type Formatter = ReturnType<typeof createFormatter>;

/** An arbitrary date, for formatting a time or a weekday that belongs to none. */
const REFERENCE_DATE = '2024-01-01';
const SHORT_DATE: Intl.DateTimeFormatOptions = { weekday: 'short', month: 'short', day: 'numeric' };
const MONTH_AND_DAY: Intl.DateTimeFormatOptions = { month: 'short', day: 'numeric' };
export const LONG_DATE: Intl.DateTimeFormatOptions = {
  weekday: 'long',
  month: 'long',
  day: 'numeric',
};
/** Within half a year of today, a month and a day name one date. */
const MAX_DAYS_WITHOUT_YEAR = 182;

/** Constructing an Intl formatter is slow on Hermes, so each one is built once. */
function cacheByOptions<Options, Value>(create: (options: Options) => Value) {
  const valuesByKey: Record<string, Value> = {};
  return (options: Options): Value => (valuesByKey[JSON.stringify(options)] ??= create(options));
}

type FormatSettings = DeviceSettings & Pick<CalendarSettings, 'uses24HourClock'>;

/** Undefined follows the locale. Japanese writes the hour after noon as 0, not 12. */
function getHourCycle({
  locale,
  uses24HourClock,
}: FormatSettings): Intl.DateTimeFormatOptions['hourCycle'] {
  if (uses24HourClock === null) return undefined;
  if (uses24HourClock) return 'h23';
  return locale === 'ja' ? 'h11' : 'h12';
}

export function createFormatter(t: TFunction, settings: FormatSettings) {
  const hourCycle = getHourCycle(settings);
  const languageTag = settings.region ? `${settings.locale}-${settings.region}` : settings.locale;
  const weightUnit = WEIGHT_UNITS[settings.units];
  const distanceUnit = DISTANCE_UNITS[settings.units];
  const volumeUnit = VOLUME_UNITS[settings.units];
  const getNumberFormat = cacheByOptions(
    (options: Intl.NumberFormatOptions) => new Intl.NumberFormat(languageTag, options),
  );
  const getDateFormat = cacheByOptions(
    (options: Intl.DateTimeFormatOptions) => new Intl.DateTimeFormat(languageTag, options),
  );

  /** Always shows `fractionDigits` decimals. */
  function formatNumber(value: number, fractionDigits = 0): string {
    return getNumberFormat({
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    }).format(value);
  }

  /** The text of a number field: no group separators and no trailing zeros. */
  function formatInputNumber(value: number | null | undefined, maximumFractionDigits = 1): string {
    if (value === null || value === undefined) return '';
    return getNumberFormat({ maximumFractionDigits, useGrouping: false }).format(value);
  }

  function appendUnit(value: string, unit: DisplayUnit['name'] | 'kcal' | 'g'): string {
    return t('units.quantity', { value, unit: t(`units.${unit}`) });
  }

  function formatWeightValue(kg: number): string {
    return formatNumber(convertFromMetric(kg, weightUnit), 1);
  }

  function formatDate(date: LocalDate, options = SHORT_DATE): string {
    return getDateFormat({ ...options, timeZone: 'UTC' }).format(toCalendarDate(date).getTime());
  }

  function formatTime(instant: Date | string, timeZone = settings.timezone): string {
    const options = { hour: 'numeric', minute: '2-digit', hourCycle, timeZone } as const;
    return getDateFormat(options).format(new Date(instant));
  }

  return {
    languageTag,
    hourCycle,
    weightUnit,
    distanceUnit,
    volumeUnit,
    lengthUnit: LENGTH_UNITS[settings.units],
    formatNumber,
    formatInputNumber,
    formatWeightValue,
    formatDate,
    formatTime,
    /** The month and year of `date`, capitalised to start a line. */
    formatMonth: (date: LocalDate) =>
      capitalizeText(formatDate(date, { year: 'numeric', month: 'long' })),
    formatWallTime: (time: WallTime) => formatTime(`${REFERENCE_DATE}T${time}:00Z`, 'UTC'),
    formatKcal: (kcal: number) => appendUnit(formatNumber(kcal), 'kcal'),
    formatGrams: (grams: number) => appendUnit(formatNumber(grams), 'g'),
    formatGlasses: (count: number) =>
      t('units.quantity', { value: formatInputNumber(count), unit: t('units.glasses', { count }) }),
    formatWeight: (kg: number) => appendUnit(formatWeightValue(kg), weightUnit.name),
    formatHeight: (cm: number) =>
      settings.units === 'metric'
        ? appendUnit(formatInputNumber(cm), 'cm')
        : t('units.feetAndInches', { ...convertToFeetAndInches(cm) }),
    formatDistance: (km: number) =>
      appendUnit(formatInputNumber(convertFromMetric(km, distanceUnit), 2), distanceUnit.name),
    formatVolume: (ml: number) =>
      appendUnit(formatInputNumber(convertFromMetric(ml, volumeUnit), 1), volumeUnit.name),

    formatDuration(totalMinutes: number): string {
      const hours = Math.floor(Math.round(totalMinutes) / 60);
      const minutes = Math.round(totalMinutes) % 60;
      if (hours === 0) return t('units.minutes', { minutes });
      if (minutes === 0) return t('units.hours', { hours });
      return t('units.hoursAndMinutes', { hours, minutes });
    },

    /** `weekday` is ISO: Monday is 1. */
    formatWeekday: (weekday: number, width: Intl.DateTimeFormatOptions['weekday']) =>
      formatDate(findWeekdayDate(REFERENCE_DATE, weekday), { weekday: width }),

    formatRelativeDate(date: LocalDate, today: LocalDate): string {
      if (date === today) return t('common.today');
      if (date === shiftDate(today, -1)) return t('common.yesterday');
      if (date === shiftDate(today, 1)) return t('common.tomorrow');
      const isDistant = Math.abs(countDaysBetween(date, today)) > MAX_DAYS_WITHOUT_YEAR;
      return formatDate(date, isDistant ? { dateStyle: 'medium' } : SHORT_DATE);
    },

    /** Names a shared month once: "Jan 4 – 10", "4 – 10 Jan". Hermes has no `formatRange`. */
    formatDateRange(startDate: LocalDate, endDate: LocalDate): string {
      const start = formatDate(startDate, MONTH_AND_DAY);
      const end = formatDate(endDate, MONTH_AND_DAY);
      if (!isSameMonth(toCalendarDate(startDate), toCalendarDate(endDate))) {
        return t('units.range', { start, end });
      }
      const startDay = formatDate(startDate, { day: 'numeric' });
      const endDay = formatDate(endDate, { day: 'numeric' });
      const isDayFirst = start.startsWith(startDay);
      return t('units.range', isDayFirst ? { start: startDay, end } : { start, end: endDay });
    },

    formatFailure(failure: Failure): string {
      const defaultValue = t('errors.internal_error');
      return t(`errors.${failure.code}`, { defaultValue, limit: failure.parameters.limit });
    },

    formatRangeError(rule: NumberRule & { label: string; unit?: string }): string {
      const maximum = formatInputNumber(rule.maximum);
      return t(rule.isInteger ? 'validation.integerRange' : 'validation.range', {
        label: rule.label,
        minimum: formatInputNumber(rule.minimum),
        maximum: rule.unit ? t('units.quantity', { value: maximum, unit: rule.unit }) : maximum,
      });
    },
  };
}
