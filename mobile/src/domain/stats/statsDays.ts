import { minutesInHour } from 'date-fns/constants';

import type { Schemas } from '@/api/types';

import type { LocalDate } from '../dates';
import { sumDayTotals, type Entry, type EntryLists } from '../entries/entries';
import { countFastMinutes, type EndedFast } from '../fasting/fasting';
import type { HealthDay } from '../health/healthDays';
import { computeMean, sumBy } from '../numbers';

export type StatsDay = Schemas['StatsDay'];
export type DayMetrics = Schemas['DayMetrics'];
export type MetricName = keyof DayMetrics;

export interface StatsRecords extends EntryLists {
  fasts: EndedFast[];
  healthDays: HealthDay[];
}

export function buildEmptyDay(date: LocalDate): StatsDay {
  return {
    date,
    isLocked: false,
    isLogged: false,
    kcalIn: null,
    kcalOut: null,
    proteinG: null,
    carbsG: null,
    fatG: null,
    workoutMin: null,
    glasses: null,
    weightKg: null,
    weightTrendKg: null,
    fastingHours: null,
    steps: null,
    sleepMin: null,
    calorieTarget: null,
    waterTargetGlasses: null,
  };
}

/** Sums the device's records as the server sums its own: a metric without a record is null. */
export function computeDayMetrics(records: StatsRecords, date: LocalDate): DayMetrics {
  const isCounted = (record: Entry['record']) => record.localDate === date && !record.isDraft;
  const totals = sumDayTotals(records, date);
  const hasMeal = records.meals.some(isCounted);
  const hasWorkout = records.workouts.some(isCounted);
  const fastingMinutes = sumBy(
    records.fasts.filter((fast) => fast.localDate === date),
    countFastMinutes,
  );
  const healthDay = records.healthDays.find((day) => day.date === date);
  return {
    kcalIn: hasMeal ? totals.kcalIn : null,
    proteinG: hasMeal ? totals.proteinG : null,
    carbsG: hasMeal ? totals.carbsG : null,
    fatG: hasMeal ? totals.fatG : null,
    kcalOut: hasWorkout ? totals.kcalOut : null,
    workoutMin: hasWorkout ? totals.workoutMinutes : null,
    glasses: totals.glasses || null,
    weightKg: computeMean(records.weights.filter(isCounted).map((weight) => weight.kg)),
    fastingHours: fastingMinutes / minutesInHour || null,
    steps: healthDay?.steps ?? null,
    sleepMin: healthDay?.sleepMin ?? null,
  };
}

export function hasMetric(days: readonly DayMetrics[], name: MetricName): boolean {
  return days.some((day) => day[name] !== null);
}

/** Returns the mean over the days that have the metric, or null if none has. */
export function averageMetric<Name extends MetricName>(
  days: readonly Pick<DayMetrics, Name>[],
  name: Name,
): number | null {
  return computeMean(days.map((day): number | null => day[name]).filter((value) => value !== null));
}

/** Returns the mean over the days before `date` that have the metric, or null if none has. */
export function averageMetricBefore<Name extends MetricName>(
  days: readonly (Pick<DayMetrics, Name> & { date: LocalDate })[],
  name: Name,
  date: LocalDate,
): number | null {
  const earlierDays = days.filter((day) => day.date < date);
  return averageMetric(earlierDays, name);
}

/** Returns `days` by the first date of their month. */
export function groupByMonth(days: readonly StatsDay[]): Map<LocalDate, StatsDay[]> {
  const daysByMonth = new Map<LocalDate, StatsDay[]>();
  for (const day of days) {
    const monthStart = `${day.date.slice(0, 'YYYY-MM'.length)}-01`;
    daysByMonth.set(monthStart, [...(daysByMonth.get(monthStart) ?? []), day]);
  }
  return daysByMonth;
}

/** Returns one item per month, with the daily mean of each metric that a chart plots. */
export function averageByMonth(days: readonly StatsDay[]): StatsDay[] {
  return [...groupByMonth(days)].map(([monthStart, monthDays]) => ({
    ...buildEmptyDay(monthStart),
    isLocked: monthDays.every((day) => day.isLocked),
    kcalIn: averageMetric(monthDays, 'kcalIn'),
    kcalOut: averageMetric(monthDays, 'kcalOut'),
    workoutMin: averageMetric(monthDays, 'workoutMin'),
    glasses: averageMetric(monthDays, 'glasses'),
    weightKg: averageMetric(monthDays, 'weightKg'),
    weightTrendKg: computeMean(monthDays.flatMap((day) => day.weightTrendKg ?? [])),
    fastingHours: averageMetric(monthDays, 'fastingHours'),
    steps: averageMetric(monthDays, 'steps'),
    sleepMin: averageMetric(monthDays, 'sleepMin'),
  }));
}

/** Returns the days that are neither locked nor in the future. */
export function listViewableDays(days: readonly StatsDay[], today: LocalDate): StatsDay[] {
  return days.filter((day) => !day.isLocked && day.date <= today);
}
