import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInDay, minutesInDay } from 'date-fns/constants';

import type { TimeInterval } from '@/domain/health/sleep';
import type { Health, HealthAvailability } from '@/services/health/health';

export const HEALTH_BEHAVIORS = [
  'grant',
  'grantStepsOnly',
  'grantSleepOnly',
  'deny',
  'noData',
  'fail',
  'hang',
  'updateRequired',
  'unavailable',
] as const;

/** A health app in which every day has the same metrics. */
export class FakeHealth implements Health {
  provider: Health['provider'] = 'appleHealth';
  behavior: (typeof HEALTH_BEHAVIORS)[number] = 'grant';
  dailyStepCount = 8000;
  dailySleepMinutes = 440;

  async getAvailability(): Promise<HealthAvailability> {
    const { behavior } = this;
    return behavior === 'updateRequired' || behavior === 'unavailable' ? behavior : 'available';
  }

  async requestPermission(): Promise<void> {}

  async hasPermission(): Promise<boolean> {
    return this.behavior !== 'deny';
  }

  async readStepCount(_interval: TimeInterval): Promise<number | null> {
    if (this.behavior === 'fail') throw new Error('FakeHealth.behavior is "fail".');
    if (this.behavior === 'hang') return new Promise(() => {});
    return this.behavior === 'grant' || this.behavior === 'grantStepsOnly'
      ? this.dailyStepCount
      : null;
  }

  async readAsleepIntervals({ start, end }: TimeInterval): Promise<TimeInterval[]> {
    if (this.behavior !== 'grant' && this.behavior !== 'grantSleepOnly') return [];
    const dayCount = Math.round((end.getTime() - start.getTime()) / millisecondsInDay);
    return Array.from({ length: dayCount }, (_, index) => {
      const bedtime = addMinutes(start, index * minutesInDay);
      return { start: bedtime, end: addMinutes(bedtime, this.dailySleepMinutes) };
    });
  }

  /** Acts as if the user fixed the problem there. */
  async openProviderApp(): Promise<void> {
    this.behavior = 'grant';
  }
}
