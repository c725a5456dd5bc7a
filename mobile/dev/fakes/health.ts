import { addMinutes } from 'date-fns/addMinutes';
import { millisecondsInDay, minutesInDay } from 'date-fns/constants';

import type { SampleType, WeightSample, WorkoutSample } from '@/domain/health/samples';
import type { TimeInterval } from '@/domain/health/sleep';
import type { Health, HealthAvailability } from '@/services/health/health';

export const HEALTH_BEHAVIORS = [
  'grant',
  'grantStepsOnly',
  'grantSleepOnly',
  'grantWeightsOnly',
  'grantWorkoutsOnly',
  'deny',
  'noData',
  'fail',
  'hang',
  'updateRequired',
  'unavailable',
] as const;

const PARTIAL_GRANTS = { weights: 'grantWeightsOnly', workouts: 'grantWorkoutsOnly' };
const RUN_MINUTES = 32;

/** A health app in which every day has the same metrics, and the last 3 a weigh-in and a run. */
export class FakeHealth implements Health {
  provider: Health['provider'] = 'appleHealth';
  behavior: (typeof HEALTH_BEHAVIORS)[number] = 'grant';
  dailyStepCount = 8000;
  dailySleepMinutes = 440;
  /** Whether the newest weigh-in and run are deleted. */
  isNewestSampleDeleted = false;

  async getAvailability(): Promise<HealthAvailability> {
    const { behavior } = this;
    return behavior === 'updateRequired' || behavior === 'unavailable' ? behavior : 'available';
  }

  async requestPermission(): Promise<void> {}

  async hasPermission(): Promise<boolean> {
    return this.behavior !== 'deny';
  }

  async readStepCount(_interval: TimeInterval): Promise<number | null> {
    await this.simulateFault();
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

  async requestSamplePermission(_type: SampleType): Promise<void> {}

  /** As on Android, a denial is reported. `noData` is how iOS shows one. */
  async hasSamplePermission(type: SampleType): Promise<boolean> {
    return ['grant', 'noData', 'fail', 'hang', PARTIAL_GRANTS[type]].includes(this.behavior);
  }

  async readWeights(interval: TimeInterval): Promise<WeightSample[]> {
    return (await this.listSampleTimes(interval)).map((time) => ({
      id: `weight-${time.toISOString()}`,
      at: time.toISOString(),
      kg: 64.2 + (time.getUTCDate() % 3) / 10,
    }));
  }

  async readWorkouts(interval: TimeInterval): Promise<WorkoutSample[]> {
    return (await this.listSampleTimes(interval)).map((time) => ({
      id: `workout-${time.toISOString()}`,
      at: time.toISOString(),
      endAt: addMinutes(time, RUN_MINUTES).toISOString(),
      durationMin: RUN_MINUTES,
      activityId: 'running',
      distanceKm: 5.2,
      kcal: 341,
    }));
  }

  /** Acts as if the user fixed the problem there. */
  async openProviderApp(): Promise<void> {
    this.behavior = 'grant';
  }

  /** Returns the last three times at 07:00, newest first. `start` is a local midnight. */
  private async listSampleTimes({ start, end }: TimeInterval): Promise<Date[]> {
    await this.simulateFault();
    if (this.behavior === 'noData') return [];
    const firstTime = addMinutes(start, 7 * 60);
    const lastIndex = Math.floor((end.getTime() - firstTime.getTime()) / millisecondsInDay);
    const dayOffsets = this.isNewestSampleDeleted ? [1, 2] : [0, 1, 2];
    return dayOffsets.map((offset) => addMinutes(firstTime, (lastIndex - offset) * minutesInDay));
  }

  private async simulateFault(): Promise<void> {
    if (this.behavior === 'fail') throw new Error('FakeHealth.behavior is "fail".');
    if (this.behavior === 'hang') await new Promise(() => {});
  }
}
