import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { bounds } from '@/api/generated/bounds';
import type { NumberRule } from '@/domain/numbers';
import type { ExerciseSet } from '@/domain/strength/sets';
import { convertRange, convertToMetric, type DisplayUnit } from '@/domain/units';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';

import type { SetValues } from './strengthValues';

export interface ParsedSet {
  /** Undefined if a field is invalid. */
  set?: ExerciseSet;
  errors: { load?: string[]; amount?: string[] };
}

export function useStrengthSchemas(loadUnit: DisplayUnit) {
  const { t } = useTranslation();
  const { buildNumberSchema, buildOptionalNumberSchema } = useFieldSchemas();
  const load = buildOptionalNumberSchema({
    ...convertRange(bounds.ExerciseSet.loadKg, loadUnit),
    label: t('strength.load'),
    unit: t(`units.${loadUnit.name}`),
  });
  const buildSetSchema = (range: NumberRule, label: string) =>
    z.object({ load, amount: buildNumberSchema({ ...range, label, isInteger: true }) });
  const countedSetSchema = buildSetSchema(bounds.ExerciseSet.reps, t('entries.fields.reps'));
  const timedSetSchema = buildSetSchema(bounds.ExerciseSet.seconds, t('strength.secondsLabel'));
  const buildCountSchema = (range: NumberRule, label: string) =>
    buildOptionalNumberSchema({ ...range, label, isInteger: true });

  function parseSet(values: SetValues): ParsedSet {
    const { data, error } = (values.isTimed ? timedSetSchema : countedSetSchema).safeParse(values);
    if (error) return { errors: z.flattenError(error).fieldErrors };
    const set = {
      reps: values.isTimed ? null : data.amount,
      seconds: values.isTimed ? data.amount : null,
      loadKg: values.prefilledLoadKg ?? (data.load ? convertToMetric(data.load, loadUnit) : null),
      isWarmUp: values.isWarmUp,
    };
    return { set, errors: {} };
  }

  return {
    parseSet,
    detailsSchema: z.object({
      durationMin: buildCountSchema(bounds.WorkoutWrite.durationMin, t('entries.fields.duration')),
      kcalBurned: buildCountSchema(bounds.WorkoutWrite.kcalBurned, t('entries.fields.kcal')),
    }),
  };
}
