import { MOODS, type MoodDay } from './mood';
import { computeMean } from '../numbers';
import type { Tracking } from '../profile/tracking';
import type { StatsDay } from '../stats/statsDays';

const MIN_DAYS_PER_SIDE = 5;
/** In steps of the five-step scale. */
const MIN_MEAN_DIFFERENCE = 0.5;
const LONG_SLEEP_MINUTES = 420;

type DayFactors = Pick<StatsDay, 'date' | 'workoutMin' | 'sleepMin'>;
type Side = 'workout' | 'noWorkout' | 'longSleep' | 'shortSleep';

/** A correlation, not a cause: the mood was better on the `dayCount` days of `side`. */
export interface MoodInsight {
  side: Side;
  dayCount: number;
}

const COMPARISONS = [
  { topic: 'workouts', side: 'workout', oppositeSide: 'noWorkout' },
  { topic: 'workouts', side: 'noWorkout', oppositeSide: 'workout' },
  { topic: 'sleep', side: 'longSleep', oppositeSide: 'shortSleep' },
  { topic: 'sleep', side: 'shortSleep', oppositeSide: 'longSleep' },
] as const;

const SIDE_FILTERS: Record<Side, (day: DayFactors) => boolean> = {
  workout: ({ workoutMin }) => workoutMin !== null,
  noWorkout: ({ workoutMin }) => workoutMin === null,
  longSleep: ({ sleepMin }) => sleepMin !== null && sleepMin >= LONG_SLEEP_MINUTES,
  shortSleep: ({ sleepMin }) => sleepMin !== null && sleepMin < LONG_SLEEP_MINUTES,
};

/** Returns the largest difference in mean mood between opposite kinds of `days`, if any is large. */
export function findMoodInsight(
  days: readonly DayFactors[],
  moodDays: readonly MoodDay[],
  tracking: Pick<Tracking, 'workouts' | 'sleep'>,
): MoodInsight | undefined {
  const moodsByDate = new Map(moodDays.map(({ date, mood }) => [date, mood]));

  function listScores(side: Side): number[] {
    return days.filter(SIDE_FILTERS[side]).flatMap(({ date }) => {
      const mood = moodsByDate.get(date);
      return mood ? [MOODS.indexOf(mood)] : [];
    });
  }

  const comparisons = COMPARISONS.flatMap(({ topic, side, oppositeSide }) => {
    if (!tracking[topic]) return [];
    const scores = listScores(side);
    const oppositeScores = listScores(oppositeSide);
    if (Math.min(scores.length, oppositeScores.length) < MIN_DAYS_PER_SIDE) return [];
    const difference = (computeMean(scores) ?? 0) - (computeMean(oppositeScores) ?? 0);
    return [{ insight: { side, dayCount: scores.length }, difference }];
  });
  return comparisons
    .filter(({ difference }) => difference >= MIN_MEAN_DIFFERENCE)
    .sort((first, second) => second.difference - first.difference)[0]?.insight;
}
