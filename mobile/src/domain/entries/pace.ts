import type { Workout } from '@/api/types';

import { convertFromMetric, type DisplayUnit } from '../units';

const RUN_ACTIVITY_IDS = ['running', 'jogging', 'trail_running'];

type Run = Pick<Workout, 'activityId' | 'durationMin' | 'isDurationEstimated' | 'distanceKm'>;

/** Returns M:SS per `unit` for a run whose duration and distance are both stated. */
export function formatPace(workout: Run, unit: DisplayUnit): string | null {
  const { activityId, durationMin, distanceKm } = workout;
  const isRun = activityId !== null && RUN_ACTIVITY_IDS.includes(activityId);
  if (!isRun || !durationMin || !distanceKm || workout.isDurationEstimated) return null;
  const seconds = Math.round((durationMin * 60) / convertFromMetric(distanceKm, unit));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}
