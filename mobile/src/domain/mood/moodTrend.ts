import { MOODS, type Mood, type MoodDay } from './mood';
import { countDaysBetween, type LocalDate } from '../dates';
import { computeMean } from '../numbers';
import { getPeriodRange, type DateRange } from '../stats/periods';
import type { Trend, TrendPoint } from '../stats/trends';

const MAX_DAYS_BY_BUCKET_PERIOD = { day: 31, week: 190 };

interface MoodTrendOptions {
  /** Undefined starts at the first mood. */
  startDate: LocalDate | undefined;
  endDate: LocalDate;
  /** The start of the tier's history window. Null if it has none. */
  windowStartDate: LocalDate | null;
  firstWeekday: number;
}

/** Each value is a score: an index of `MOODS`, or a mean of them. */
export interface MoodTrend extends Trend {
  /** The unlocked records of the range, oldest first, with or without a mood. */
  days: MoodDay[];
}

/** The device stores every mood, so this trend needs no request and includes queued writes. */
export function buildMoodTrend(moodDays: readonly MoodDay[], options: MoodTrendOptions): MoodTrend {
  const { endDate, windowStartDate, firstWeekday } = options;
  const isPartlyLocked = windowStartDate !== null && (options.startDate ?? '') < windowStartDate;
  const firstVisibleDate = (isPartlyLocked ? windowStartDate : options.startDate) ?? '';
  const days = moodDays
    .filter(({ date }) => firstVisibleDate <= date && date <= endDate)
    .sort((first, second) => first.date.localeCompare(second.date));
  const scoredDays = days.flatMap(({ date, mood }) =>
    mood ? [{ date, score: MOODS.indexOf(mood) }] : [],
  );
  const startDate = options.startDate ?? scoredDays[0]?.date ?? endDate;
  const visibleRange = {
    start: startDate < firstVisibleDate ? firstVisibleDate : startDate,
    end: endDate,
  };
  const bucketPeriod = chooseBucketPeriod(countDaysBetween(startDate, endDate) + 1);

  const buckets: (DateRange & { scores: number[] })[] = [];
  for (const { date, score } of scoredDays) {
    const lastBucket = buckets.at(-1);
    if (lastBucket && date <= lastBucket.end) lastBucket.scores.push(score);
    else buckets.push({ ...getPeriodRange(bucketPeriod, date, firstWeekday), scores: [score] });
  }
  return {
    days,
    startDate,
    endDate,
    unlockedStartDate: isPartlyLocked ? windowStartDate : null,
    bucketPeriod,
    points: buckets.map((bucket) => buildPoint(bucket, visibleRange, computeMean(bucket.scores))),
    dayCount: scoredDays.length,
    value: computeMean(scoredDays.map(({ score }) => score)),
    highestValue: null,
    change: null,
    target: null,
    weight: null,
  };
}

export function getNearestMood(score: number): Mood {
  return MOODS[Math.round(score)] ?? 'okay';
}

function chooseBucketPeriod(dayCount: number): Trend['bucketPeriod'] {
  if (dayCount <= MAX_DAYS_BY_BUCKET_PERIOD.day) return 'day';
  return dayCount <= MAX_DAYS_BY_BUCKET_PERIOD.week ? 'week' : 'month';
}

/** Clips `bucket` to `range`. */
function buildPoint(bucket: DateRange, range: DateRange, value: number | null): TrendPoint {
  return {
    startDate: bucket.start < range.start ? range.start : bucket.start,
    endDate: bucket.end > range.end ? range.end : bucket.end,
    value,
    movingAverage: null,
  };
}
