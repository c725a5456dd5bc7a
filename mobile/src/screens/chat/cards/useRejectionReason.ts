import { useTranslation } from 'react-i18next';

import type { Failure } from '@/api/errors';
import { bounds } from '@/api/generated/bounds';
import { getMeasurementUnit } from '@/components/measurements/formatMeasurement';
import type { MeasurementName } from '@/domain/measurements/measurements';
import { convertRange } from '@/domain/units';
import type { NumberFieldRule } from '@/hooks/useFieldSchemas';
import { useFormat } from '@/hooks/useFormat';
import { useTracking } from '@/hooks/useTracking';

/** Returns why an operation failed, naming the field that caused it. */
export function useRejectionReason(failure: Failure): string {
  const { t } = useTranslation();
  const { calories: showsCalories } = useTracking();
  const { formatFailure, formatRangeError, distanceUnit, lengthUnit, weightUnit } = useFormat();

  function buildMeasurementRule(name: MeasurementName): NumberFieldRule {
    const unit = getMeasurementUnit(name, lengthUnit);
    const range = convertRange(bounds.MeasurementWrite[name], unit);
    return { ...range, label: t(`measurements.${name}`), unit: t(`units.${unit.name}`) };
  }

  const rulesByField: Record<string, NumberFieldRule> = {
    kg: {
      ...convertRange(bounds.WeightWrite.kg, weightUnit),
      label: t('entries.fields.weight'),
      unit: t(`units.${weightUnit.name}`),
    },
    waistCm: buildMeasurementRule('waistCm'),
    hipsCm: buildMeasurementRule('hipsCm'),
    bodyFatPercent: buildMeasurementRule('bodyFatPercent'),
    steps: { ...bounds.HealthDayWrite.steps, label: t('health.steps') },
    sleepMin: { ...bounds.HealthDayWrite.sleepMin, label: t('health.sleep'), unit: t('units.min') },
    glasses: { ...bounds.WaterWrite.glasses, label: t('entries.fields.glasses') },
    kcal: { ...bounds.MealWrite.kcal, label: t('entries.fields.kcal'), unit: t('units.kcal') },
    durationMin: {
      ...bounds.WorkoutWrite.durationMin,
      label: t('entries.fields.duration'),
      unit: t('units.min'),
    },
    distanceKm: {
      ...convertRange(bounds.WorkoutWrite.distanceKm, distanceUnit),
      label: t('entries.fields.distance'),
      unit: t(`units.${distanceUnit.name}`),
    },
    sets: { ...bounds.WorkoutWrite.sets, label: t('entries.fields.sets') },
    reps: { ...bounds.WorkoutWrite.reps, label: t('entries.fields.reps') },
    loadKg: {
      ...convertRange(bounds.ExerciseSet.loadKg, weightUnit),
      label: t('strength.load'),
      unit: t(`units.${weightUnit.name}`),
    },
    seconds: { ...bounds.ExerciseSet.seconds, label: t('strength.secondsLabel') },
    kcalBurned: {
      ...bounds.WorkoutWrite.kcalBurned,
      label: t('entries.fields.kcal'),
      unit: t('units.kcal'),
    },
    grams: { ...bounds.MealItem.grams, label: t('cards.portion'), unit: t('units.g') },
  };
  const textsByField: Record<string, string> = {
    exercises: t('strength.whichExercise'),
    items: t('cards.whichItem'),
    date: t('cards.unclearField', { field: t('cards.fields.date') }),
    time: t('cards.unclearField', { field: t('cards.fields.time') }),
  };
  if (failure.code !== 'validation_failed') return formatFailure(failure);
  const field = String(failure.parameters.field);
  if (!showsCalories && field.startsWith('kcal')) return t('tracking.amountTooLarge');
  const rule = rulesByField[field];
  return rule ? formatRangeError(rule) : (textsByField[field] ?? t('cards.notApplicable'));
}
