import { daysInWeek, millisecondsInDay } from 'date-fns/constants';

import { computeAxis, listGoalBounds, type Axis } from '@/components/charts/axis';
import { countDaysBetween, shiftDate, type LocalDate } from '@/domain/dates';
import { getPeriodRange, type DateRange } from '@/domain/stats/periods';
import type { Trend, TrendPoint } from '@/domain/stats/trends';

export const PLOT_HEIGHT = 180;

/** A shorter range, such as "All" of a new account, is widened to this. */
const MIN_DAY_COUNT = 7;
/** The share of the range by which a projection can extend it. */
const MAX_PROJECTION_SHARE = 0.15;
/** In axis units. A goal further than this and the data's own span would flatten the line. */
const MAX_REFERENCE_DISTANCE = 3;
/** Keeps the first label of a short range clear of the value labels. */
const FIRST_WEEK_TICK_OFFSET = 2;
const MAX_DAYS_BY_TICK_PERIOD = { week: 45, month: 730 };

export interface Scales {
  width: number;
  dates: DateRange;
  axis: Axis;
  /** Returns the x of the start of `date`. */
  getX(date: LocalDate): number;
  getCenterX(point: TrendPoint): number;
  getBucketWidth(point: TrendPoint): number;
  /** `value` is a value of the API, not of the axis. */
  getY(value: number): number;
  /** Whether `value` is within the axis. */
  hasValue(value: number): boolean;
}

interface ScaleOptions {
  trend: Trend;
  width: number;
  axisUnit: number;
  isLine: boolean;
  firstWeekday: number;
  /** Replaces the axis that fits the values. */
  axis?: Axis;
  reference?: { value: number; date?: LocalDate | null };
}

export function createScales(options: ScaleOptions): Scales {
  const { width, axisUnit } = options;
  const dates = extendToWholeBars(getPlottedDates(options), options);
  const axis = options.axis ?? getValueAxis(options);
  const dayWidth = width / (countDaysBetween(dates.start, dates.end) + 1);
  const startMs = Date.parse(dates.start);
  // Runs for every point, so it avoids the zoned dates of `countDaysBetween`.
  const getX = (date: LocalDate) => ((Date.parse(date) - startMs) / millisecondsInDay) * dayWidth;
  const getY = (value: number) =>
    PLOT_HEIGHT * (1 - (value / axisUnit - axis.minimum) / (axis.step * axis.sectionCount));
  const getEdges = ({ startDate, endDate }: TrendPoint) => {
    const { start, end } = extendToWholeBars({ start: startDate, end: endDate }, options);
    return { left: getX(start), right: getX(end) + dayWidth };
  };
  return {
    width,
    dates,
    axis,
    getX,
    getCenterX(point) {
      const { left, right } = getEdges(point);
      return (left + right) / 2;
    },
    getBucketWidth(point) {
      const { left, right } = getEdges(point);
      return right - left;
    },
    getY,
    hasValue: (value) => getY(value) >= 0 && getY(value) <= PLOT_HEIGHT,
  };
}

/** The first and last buckets are clipped to the range, but their bars are as wide as the others. */
function extendToWholeBars(range: DateRange, options: ScaleOptions): DateRange {
  const { trend, isLine, firstWeekday } = options;
  if (isLine) return range;
  return {
    start: getPeriodRange(trend.bucketPeriod, range.start, firstWeekday).start,
    end: getPeriodRange(trend.bucketPeriod, range.end, firstWeekday).end,
  };
}

function getPlottedDates({ trend, reference }: ScaleOptions): DateRange {
  const dayCount = Math.max(countDaysBetween(trend.startDate, trend.endDate) + 1, MIN_DAY_COUNT);
  const daysToGoal = reference?.date ? countDaysBetween(trend.endDate, reference.date) : 0;
  const projectedDayCount = Math.min(daysToGoal, Math.round(dayCount * MAX_PROJECTION_SHARE));
  return {
    start: shiftDate(trend.endDate, 1 - dayCount),
    end: shiftDate(trend.endDate, projectedDayCount),
  };
}

function getValueAxis({ trend, axisUnit, isLine, reference }: ScaleOptions): Axis {
  const values = trend.points
    .flatMap(({ value, movingAverage }) => [value, movingAverage])
    .filter((value) => value !== null)
    .map((value) => value / axisUnit);
  const lowest = isLine ? Math.min(...values) : 0;
  const highest = Math.max(...values);
  const referenceValue = reference ? reference.value / axisUnit : highest;
  const distance = Math.max(lowest - referenceValue, referenceValue - highest);
  if (isLine && distance > Math.max(highest - lowest, MAX_REFERENCE_DISTANCE)) {
    return computeAxis(lowest, highest);
  }
  const bounds = isLine && reference ? listGoalBounds(referenceValue) : [referenceValue];
  return computeAxis(Math.min(lowest, ...bounds), Math.max(highest, ...bounds));
}

interface DateTicks {
  period: 'week' | 'month' | 'year';
  dates: LocalDate[];
}

/** Returns the starts of weeks, months or years inside `range`. */
export function listDateTicks(range: DateRange): DateTicks {
  const period = chooseTickPeriod(countDaysBetween(range.start, range.end));
  const getNextStart = (date: LocalDate) =>
    period === 'week'
      ? shiftDate(date, daysInWeek)
      : shiftDate(getPeriodRange(period, date, 1).end, 1);
  const starts: LocalDate[] = [];
  let date =
    period === 'week' ? shiftDate(range.start, FIRST_WEEK_TICK_OFFSET) : getNextStart(range.start);
  for (; date <= range.end; date = getNextStart(date)) starts.push(date);
  return { period, dates: starts };
}

function chooseTickPeriod(dayCount: number): DateTicks['period'] {
  if (dayCount <= MAX_DAYS_BY_TICK_PERIOD.week) return 'week';
  return dayCount <= MAX_DAYS_BY_TICK_PERIOD.month ? 'month' : 'year';
}
