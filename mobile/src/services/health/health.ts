import type { TimeInterval } from '@/domain/health/sleep';

export type HealthAvailability = 'available' | 'updateRequired' | 'unavailable';

/** Read access to steps and sleep in the phone's health app. */
export interface Health {
  provider: 'appleHealth' | 'healthConnect';
  getAvailability(): Promise<HealthAvailability>;
  requestPermission(): Promise<void>;
  /** False only if the platform reports that neither steps nor sleep may be read. */
  hasPermission(): Promise<boolean>;
  /** Returns the platform's total, in which sources are deduplicated, or null without data. */
  readStepCount(interval: TimeInterval): Promise<number | null>;
  /** Returns the intervals of every source, so they may overlap. */
  readAsleepIntervals(interval: TimeInterval): Promise<TimeInterval[]>;
  /** Opens the health app, or its store page if it needs an update. */
  openProviderApp(): Promise<void>;
}
