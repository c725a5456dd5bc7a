import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { parseISO } from 'date-fns/parseISO';
import { Linking } from 'react-native';
import type {
  AnchoredQueryResults,
  AppleHealthKit,
  HealthObserver,
  HealthPermission,
  HealthUnit,
  HealthValue,
  HKWorkoutQueriedSampleType,
} from 'react-native-health';

import { KM_PER_MILE } from '@/api/generated/constants';
import type { WorkoutSample } from '@/domain/health/samples';
import type { TimeInterval } from '@/domain/health/sleep';
import { sumBy } from '@/domain/numbers';

import type { Health } from './health';
import { HEALTH_KIT_ACTIVITY_IDS } from './healthKitActivities';

export type HealthKitModule = Pick<
  AppleHealthKit,
  | 'isAvailable'
  | 'initHealthKit'
  | 'getDailyStepCountSamples'
  | 'getSleepSamples'
  | 'getWeightSamples'
  | 'getSamples'
  | 'getAnchoredWorkouts'
>;

/** What `getSamples` returns for a workout. `distance` is in miles, and 0 means no value. */
type NativeWorkout = Omit<HKWorkoutQueriedSampleType, 'duration' | 'workoutEvents'>;

const SAMPLE_PERMISSIONS = { weights: 'Weight', workouts: 'Workout' };
/** The native module accepts 'kg', which its `HealthUnit` lacks. Its default is the pound. */
const KILOGRAM_UNIT = 'kg' as HealthUnit;
const ASLEEP_VALUES = ['ASLEEP', 'CORE', 'DEEP', 'REM'];

/**
 * `nativeModule` is `NativeModules.AppleHealthKit`. The package's own export copies only the
 * module's own properties, which under the New Architecture include no method.
 */
export function createHealthKit(nativeModule: HealthKitModule): Health {
  async function requestReadAccess(names: string[]): Promise<void> {
    const options = { permissions: { read: names as HealthPermission[], write: [] } };
    await callNative((callback) => nativeModule.initHealthKit(options, callback));
  }

  return {
    provider: 'appleHealth',

    requestPermission: () => requestReadAccess(['StepCount', 'SleepAnalysis']),
    requestSamplePermission: (type) => requestReadAccess([SAMPLE_PERMISSIONS[type]]),

    async getAvailability() {
      const isAvailable = await callNative((callback) => nativeModule.isAvailable(callback));
      return isAvailable ? 'available' : 'unavailable';
    },

    // HealthKit never reports a read denial: its queries return no samples instead.
    hasPermission: async () => true,
    hasSamplePermission: async () => true,

    async readStepCount(interval) {
      const buckets = await callNative<HealthValue[]>((callback) =>
        nativeModule.getDailyStepCountSamples(buildQuery(interval), callback),
      );
      // The query also returns the hourly bucket that starts at `interval.end`.
      const includedBuckets = buckets.filter(({ startDate }) => parseISO(startDate) < interval.end);
      return Math.round(sumBy(includedBuckets, (bucket) => bucket.value)) || null;
    },

    async readAsleepIntervals(interval) {
      const samples = await callNative<HealthValue[]>((callback) =>
        nativeModule.getSleepSamples(buildQuery(interval), callback),
      );
      return samples
        .filter((sample) => ASLEEP_VALUES.includes(String(sample.value)))
        .map((sample) => ({ start: parseISO(sample.startDate), end: parseISO(sample.endDate) }));
    },

    async readWeights(interval) {
      const samples = await callNative<HealthValue[]>((callback) =>
        nativeModule.getWeightSamples({ ...buildQuery(interval), unit: KILOGRAM_UNIT }, callback),
      );
      return samples.map(({ id, startDate, value }) => ({
        id: id ?? startDate,
        at: parseISO(startDate).toISOString(),
        kg: value,
      }));
    },

    // `getAnchoredWorkouts` drops a workout without metadata, and only it reports the duration
    // without pauses. So `getSamples` supplies the list.
    async readWorkouts(interval) {
      const query = buildQuery(interval);
      const [workouts, anchored] = await Promise.all([
        callNative<unknown>((callback) =>
          nativeModule.getSamples({ ...query, type: 'Workout' as HealthObserver }, callback),
        ),
        callNative<AnchoredQueryResults>((callback) =>
          nativeModule.getAnchoredWorkouts(query, callback),
        ),
      ]);
      const secondsById = new Map(anchored.data.map(({ id, duration }) => [id, duration]));
      return (workouts as NativeWorkout[]).map((workout) =>
        convertWorkout(workout, secondsById.get(workout.id)),
      );
    },

    openProviderApp: () => Linking.openURL('x-apple-health://'),
  };
}

function convertWorkout(workout: NativeWorkout, activeSeconds?: number): WorkoutSample {
  const start = parseISO(workout.start);
  const end = parseISO(workout.end);
  return {
    id: workout.id,
    at: start.toISOString(),
    endAt: end.toISOString(),
    durationMin: Math.round((activeSeconds ?? differenceInSeconds(end, start)) / 60),
    activityId: HEALTH_KIT_ACTIVITY_IDS[workout.activityName],
    distanceKm: workout.distance * KM_PER_MILE || null,
    kcal: Math.round(workout.calories) || null,
  };
}

function buildQuery({ start, end }: TimeInterval) {
  return { startDate: start.toISOString(), endDate: end.toISOString() };
}

function callNative<Result>(
  invoke: (callback: (error: unknown, result: Result) => void) => void,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    invoke((error, result) =>
      error ? reject(new Error('A HealthKit call failed.', { cause: error })) : resolve(result),
    );
  });
}
