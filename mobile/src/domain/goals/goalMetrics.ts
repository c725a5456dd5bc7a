import type { RecordOf } from '@/api/types';

import type { LocalDate } from '../dates';
import { sumBy } from '../numbers';
import { computeDayMetrics, type StatsRecords } from '../stats/statsDays';

type Goal = RecordOf<'goals'>;

/** Returns the total of `metric` on `date`, or null if nothing is logged. */
export function computeMetricValue(
  metric: Goal['metric'],
  records: StatsRecords,
  date: LocalDate,
): number | null {
  const metrics = computeDayMetrics(records, date);
  const meals = records.meals.filter((meal) => meal.localDate === date && !meal.isDraft);
  const valuesByMetric: Record<Goal['metric'], number | null> = {
    water_glasses: metrics.glasses,
    workout_minutes: metrics.workoutMin,
    step_count: metrics.steps,
    meal_count: meals.length || null,
    protein_grams: sumGrams(meals, 'proteinG'),
    sugar_grams: sumGrams(meals, 'sugarG'),
    sleep_minutes: metrics.sleepMin,
    fasting_hours: metrics.fastingHours,
    manual: null,
  };
  return valuesByMetric[metric];
}

/** Rounded to milligrams, because a floating-point sum depends on the order of its terms. */
function sumGrams(
  meals: readonly RecordOf<'meals'>[],
  nutrient: 'proteinG' | 'sugarG',
): number | null {
  const grams = meals.map((meal) => meal[nutrient]).filter((value) => typeof value === 'number');
  if (grams.length === 0) return null;
  return Math.round(sumBy(grams, (value) => value) * 1000) / 1000;
}

/**
 * Sugar is an upper limit, so it is decided only for a finished day with a logged meal. The server
 * has the same rule; see contract/goal-targets.json.
 */
export function isTargetReached(
  { metric, target }: Pick<Goal, 'metric' | 'target'>,
  { value, isFinished }: { value: number | null; isFinished: boolean },
): boolean {
  if (value === null) return false;
  return metric === 'sugar_grams' ? isFinished && value <= target : value >= target;
}
