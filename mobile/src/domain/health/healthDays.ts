import type { RecordOf } from '@/api/types';

const HEALTH_METRICS = ['steps', 'sleepMin'] as const;

export type HealthMetric = (typeof HEALTH_METRICS)[number];
export type HealthDay = Pick<RecordOf<'healthDays'>, 'date' | HealthMetric>;

/** Returns one day per date, with each metric's largest reading among the devices. */
export function mergeHealthReadings(readings: readonly HealthDay[]): HealthDay[] {
  const daysByDate = new Map<string, HealthDay>();
  for (const { date, steps, sleepMin } of readings) {
    const day = daysByDate.get(date);
    daysByDate.set(date, {
      date,
      steps: getLargerValue(steps, day?.steps ?? null),
      sleepMin: getLargerValue(sleepMin, day?.sleepMin ?? null),
    });
  }
  return [...daysByDate.values()];
}

function getLargerValue(first: number | null, second: number | null): number | null {
  return first === null || second === null ? (first ?? second) : Math.max(first, second);
}

/** Returns a metric that `stored` has and `readings` lack, as after a withdrawn permission. */
export function findMissingMetric(
  readings: readonly HealthDay[],
  stored: readonly HealthDay[],
): HealthMetric | undefined {
  return HEALTH_METRICS.find(
    (name) =>
      readings.every((day) => day[name] === null) && stored.some((day) => day[name] !== null),
  );
}
