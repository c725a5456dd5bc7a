import { DEFAULT_BODY_WEIGHT_KG } from '@/api/generated/constants';
import type { Workout } from '@/api/types';
import { findLatestWeight } from '@/domain/entries/entries';
import { useRecords } from '@/hooks/useRecords';

import type { useEntryEditor } from '../useEntryEditor';

/** What the cardio and the strength part of the form share. */
export interface WorkoutInput {
  editor: ReturnType<typeof useEntryEditor<'workouts'>>;
  record?: Workout;
  time: Date;
}

/** An edit keeps the weight of the first save. */
export function useBodyWeightKg(record?: Workout): number {
  const latestWeight = findLatestWeight(useRecords('weights'));
  return record?.bodyWeightKg ?? latestWeight?.kg ?? DEFAULT_BODY_WEIGHT_KG;
}
