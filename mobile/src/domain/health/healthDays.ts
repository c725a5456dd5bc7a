import { TYPED_DEVICE_ID } from '@/api/generated/constants';
import type { RecordOf } from '@/api/types';

const HEALTH_METRICS = ['steps', 'sleepMin'] as const;

export type HealthMetric = (typeof HEALTH_METRICS)[number];
export type HealthDay = Pick<RecordOf<'healthDays'>, 'date' | HealthMetric>;
export type HealthReading = HealthDay &
  Partial<Pick<RecordOf<'healthDays'>, 'deviceId' | 'isStepMinimum'>>;

export function isTypedReading({ deviceId }: HealthReading): boolean {
  return deviceId === TYPED_DEVICE_ID;
}

/**
 * Returns one day per date. A metric is the typed value, or else the largest reading. Steps that
 * were typed as a minimum compete with the readings. See contract/day-totals.json.
 */
export function mergeHealthReadings(readings: readonly HealthReading[]): HealthDay[] {
  const daysByDate = new Map<string, HealthDay>();
  for (const { date, steps, sleepMin } of readings) {
    const day = daysByDate.get(date);
    daysByDate.set(date, {
      date,
      steps: getLargerValue(steps, day?.steps ?? null),
      sleepMin: getLargerValue(sleepMin, day?.sleepMin ?? null),
    });
  }
  const typedReadings = readings.filter(isTypedReading);
  return [...daysByDate.values()].map(({ date, steps, sleepMin }) => {
    const typed = typedReadings.find((reading) => reading.date === date);
    const finalSteps = typed?.isStepMinimum ? null : typed?.steps;
    return { date, steps: finalSteps ?? steps, sleepMin: typed?.sleepMin ?? sleepMin };
  });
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
