import { parseISO } from 'date-fns/parseISO';
import { Linking } from 'react-native';
import type { AppleHealthKit, HealthPermission, HealthValue } from 'react-native-health';

import type { TimeInterval } from '@/domain/health/sleep';
import { sumBy } from '@/domain/numbers';

import type { Health } from './health';

export type HealthKitModule = Pick<
  AppleHealthKit,
  'isAvailable' | 'initHealthKit' | 'getDailyStepCountSamples' | 'getSleepSamples'
>;

const READ_PERMISSIONS = ['StepCount', 'SleepAnalysis'] as HealthPermission[];
const ASLEEP_VALUES = ['ASLEEP', 'CORE', 'DEEP', 'REM'];

/**
 * `nativeModule` is `NativeModules.AppleHealthKit`. The package's own export copies only the
 * module's own properties, which under the New Architecture include no method.
 */
export function createHealthKit(nativeModule: HealthKitModule): Health {
  return {
    provider: 'appleHealth',

    async requestPermission() {
      const options = { permissions: { read: READ_PERMISSIONS, write: [] } };
      await callNative((callback) => nativeModule.initHealthKit(options, callback));
    },

    async getAvailability() {
      const isAvailable = await callNative((callback) => nativeModule.isAvailable(callback));
      return isAvailable ? 'available' : 'unavailable';
    },

    // HealthKit never reports a read denial: its queries return no samples instead.
    hasPermission: async () => true,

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

    openProviderApp: () => Linking.openURL('x-apple-health://'),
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
