import { MAX_HEALTH_SAMPLES } from '@/api/generated/constants';
import type { Schemas } from '@/api/types';

import { isCollectionTracked, type Tracking } from '../profile/tracking';

export const SAMPLE_TYPES = ['weights', 'workouts'] as const;

/** A collection whose entries can come from the health app. */
export type SampleType = (typeof SAMPLE_TYPES)[number];
export type WeightSample = Schemas['WeightSample'];
export type WorkoutSample = Schemas['WorkoutSample'];

export function listTrackedSampleTypes(tracking: Tracking): SampleType[] {
  return SAMPLE_TYPES.filter((type) => isCollectionTracked(tracking, type));
}

/**
 * Keeps the newest `MAX_HEALTH_SAMPLES`. The server takes a sample that is missing after `startAt`
 * as deleted, so `startAt` moves past every dropped one.
 */
export function limitSamples<Sample extends { at: string }>(
  samples: Sample[],
  startAt: string,
): { samples: Sample[]; startAt: string } {
  const sortedSamples = [...samples].sort((first, second) => second.at.localeCompare(first.at));
  const newestDropped = sortedSamples[MAX_HEALTH_SAMPLES];
  if (!newestDropped) return { samples, startAt };
  return {
    samples: sortedSamples.slice(0, MAX_HEALTH_SAMPLES),
    startAt: new Date(Date.parse(newestDropped.at) + 1).toISOString(),
  };
}
