import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { bounds } from '@/api/generated/bounds';
import { DEFAULT_MET } from '@/api/generated/constants';
import { findActivity } from '@/domain/entries/activities';
import { deriveWorkoutEnergy, findExcessiveAmount } from '@/domain/entries/workoutEnergy';
import type { NumberRule } from '@/domain/numbers';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormat } from '@/hooks/useFormat';
import { useMeasureField } from '@/hooks/useMeasureField';

import { useActivities } from './useActivities';
import { useBodyWeightKg, type WorkoutInput } from './workoutInput';

const BOUNDS = bounds.WorkoutWrite;

/** A workout without exercises: one activity with a duration, a distance or reps. */
export function useCardioForm({ editor, record, time }: WorkoutInput) {
  const { t } = useTranslation();
  const { distanceUnit, formatInputNumber } = useFormat();
  const { buildOptionalNumberSchema, buildTextSchema } = useFieldSchemas();
  const activities = useActivities();
  const bodyWeightKg = useBodyWeightKg(record);
  const distanceField = useMeasureField({
    label: t('entries.fields.distance'),
    unit: distanceUnit,
    metricRange: BOUNDS.distanceKm,
    metricValue: record?.distanceKm,
    fractionDigits: 2,
  });

  const buildCountSchema = (range: NumberRule, label: string) =>
    buildOptionalNumberSchema({ ...range, label, isInteger: true });
  const schema = z
    .object({
      activity: buildTextSchema(BOUNDS.activity),
      durationMin: buildCountSchema(BOUNDS.durationMin, t('entries.fields.duration')),
      distance: buildOptionalNumberSchema(distanceField.rule),
      sets: buildCountSchema(BOUNDS.sets, t('entries.fields.sets')),
      reps: buildCountSchema(BOUNDS.reps, t('entries.fields.reps')),
      kcalBurned: buildCountSchema(BOUNDS.kcalBurned, t('entries.fields.kcal')),
    })
    .refine((values) => values.durationMin ?? values.distance ?? values.reps ?? values.kcalBurned, {
      path: ['durationMin'],
      message: t('entries.amountRequired'),
    });

  const { control, formState, handleSubmit, setError } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      activity: record?.activity ?? '',
      durationMin: record?.isDurationEstimated ? '' : formatInputNumber(record?.durationMin),
      distance: distanceField.initialText,
      sets: formatInputNumber(record?.sets),
      reps: formatInputNumber(record?.reps),
      kcalBurned: record?.isKcalComputed ? '' : formatInputNumber(record?.kcalBurned),
    },
  });
  const texts = useWatch({ control });
  // Chat names a workout in the user's words, so an unchanged name keeps its stored match.
  const stored = texts.activity?.trim() === record?.activity ? record : undefined;
  const activity = stored
    ? activities.find(({ id }) => id === stored.activityId)
    : findActivity(activities, texts.activity ?? '');

  function buildWorkout({ distance, ...values }: z.output<typeof schema>) {
    const distanceKm = distance && distanceField.toMetric(distance);
    return {
      ...editor.buildSharedFields(time),
      ...values,
      at: time.toISOString(),
      activityId: activity?.id ?? stored?.activityId ?? null,
      distanceKm,
      exercises: null,
      ...deriveWorkoutEnergy({
        ...activity,
        ...values,
        distanceKm,
        met: activity?.met ?? stored?.met ?? DEFAULT_MET,
        bodyWeightKg,
      }),
    };
  }

  const saveWorkout = handleSubmit(async (values) => {
    const workout = buildWorkout(values);
    const amount = findExcessiveAmount(workout);
    if (amount === null) return editor.saveEntry(workout, values.activity);
    const message = t(`entries.excessiveAmounts.${amount}`);
    setError(amount === 'distanceKm' ? 'distance' : amount, { message }, { shouldFocus: true });
  });

  const currentValues = schema.safeParse(texts).data;
  const preview = currentValues && buildWorkout(currentValues);
  const { dirtyFields } = formState;

  return {
    control,
    isDirty: formState.isDirty,
    // A field that has or had a value stays, so that no hidden value is saved.
    hasDistance: Boolean(!activity || activity.speedKmh || texts.distance || dirtyFields.distance),
    hasReps: Boolean(
      activity?.secondsPerRep || texts.sets || texts.reps || dirtyFields.sets || dirtyFields.reps,
    ),
    preview: preview && !findExcessiveAmount(preview) ? preview : undefined,
    saveWorkout,
  };
}
