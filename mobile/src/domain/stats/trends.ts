import { subMonths } from 'date-fns/subMonths';

import type { Schemas } from '@/api/types';

import { getLocalDate, shiftDate, toCalendarDate, type LocalDate } from '../dates';
import { getHistoryWindowStart } from '../tiers';

export type ServerTrendMetric = Schemas['TrendMetric'];
/** The device computes the mood's trend. */
export type TrendMetric = ServerTrendMetric | 'mood';
export type Trend = Schemas['TrendRead'];
export type TrendPoint = Schemas['TrendPoint'];

export const TREND_RANGES = ['month', 'quarter', 'halfYear', 'year', 'all'] as const;

export type TrendRange = (typeof TREND_RANGES)[number];

const MONTH_COUNTS = { quarter: 3, halfYear: 6, year: 12 };

/** A month is the history window, which every tier sees whole. `all` has no start. */
export function getTrendStart(range: TrendRange, today: LocalDate): LocalDate | undefined {
  if (range === 'all') return undefined;
  if (range === 'month') return getHistoryWindowStart(today);
  return shiftDate(getLocalDate(subMonths(toCalendarDate(today), MONTH_COUNTS[range]), 'UTC'), 1);
}

/** Splits `points` wherever a bucket between two of them has no data. */
export function splitAtGaps(points: readonly TrendPoint[]): TrendPoint[][] {
  const runs: TrendPoint[][] = [];
  for (const point of points) {
    const run = runs.at(-1);
    if (run?.at(-1)?.endDate === shiftDate(point.startDate, -1)) run.push(point);
    else runs.push([point]);
  }
  return runs;
}
