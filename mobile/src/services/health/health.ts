import type { SampleType, WeightSample, WorkoutSample } from '@/domain/health/samples';
import type { TimeInterval } from '@/domain/health/sleep';

export const READ_TIMEOUT_MS = 30_000;
/** The `source` of the entries from each provider. */
export const ENTRY_SOURCES = {
  appleHealth: 'apple_health',
  healthConnect: 'health_connect',
} as const;

export type HealthAvailability = 'available' | 'updateRequired' | 'unavailable';

/** Read access to steps, sleep, weights and workouts in the phone's health app. */
export interface Health {
  provider: 'appleHealth' | 'healthConnect';
  getAvailability(): Promise<HealthAvailability>;
  /** Requests steps and sleep. */
  requestPermission(): Promise<void>;
  /** False only if the platform reports that neither steps nor sleep may be read. */
  hasPermission(): Promise<boolean>;
  /** Returns the platform's total, in which sources are deduplicated, or null without data. */
  readStepCount(interval: TimeInterval): Promise<number | null>;
  /** Returns the intervals of every source, so they may overlap. */
  readAsleepIntervals(interval: TimeInterval): Promise<TimeInterval[]>;
  requestSamplePermission(type: SampleType): Promise<void>;
  /** False only if the platform reports that `type` may not be read. */
  hasSamplePermission(type: SampleType): Promise<boolean>;
  /** Returns the samples of every source, so one weigh-in may appear twice. */
  readWeights(interval: TimeInterval): Promise<WeightSample[]>;
  /** Returns the samples of every source that start in `interval`, so they may overlap. */
  readWorkouts(interval: TimeInterval): Promise<WorkoutSample[]>;
  /** Opens the health app, or its store page if it needs an update. */
  openProviderApp(): Promise<void>;
}
