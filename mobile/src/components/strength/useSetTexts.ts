import { useTranslation } from 'react-i18next';

import type { ExerciseSet } from '@/domain/strength/sets';
import { useFormat } from '@/hooks/useFormat';

import { describeSet, describeSets, describeSetWithoutUnit, formatVolume } from './describeSets';

export function useSetTexts() {
  const context = { t: useTranslation().t, format: useFormat() };
  return {
    describeSet: (set: ExerciseSet) => describeSet(set, context),
    describeSetWithoutUnit: (set: ExerciseSet) => describeSetWithoutUnit(set, context),
    describeSets: (sets: readonly ExerciseSet[]) => describeSets(sets, context),
    formatVolume: (volumeKg: number) => formatVolume(volumeKg, context),
  };
}
