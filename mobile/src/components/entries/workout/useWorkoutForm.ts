import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { bounds } from '@/api/generated/bounds';
import { DEFAULT_BODY_WEIGHT_KG, DEFAULT_MET } from '@/api/generated/constants';
import { findActivity } from '@/domain/entries/activities';
import { findLatestWeight } from '@/domain/entries/entries';
import { deriveWorkoutEnergy, findExcessiveAmount } from '@/domain/entries/workoutEnergy';
import type { NumberRule } from '@/domain/numbers';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormat } from '@/hooks/useFormat';
import { useMeasureField } from '@/hooks/useMeasureField';
import { useRecords } from '@/hooks/useRecords';

import { useActivities } from './useActivities';
import { useEntryEditor, type EntryFormProps } from '../useEntryEditor';

const BOUNDS = bounds.WorkoutWrite;

export function useWorkoutForm(props: EntryFormProps<'workouts'>) {
  const { record } = props;
  const { t } = useTranslation();
  const { distanceUnit, formatInputNumber } = useFormat();
  const { buildOptionalNumberSchema, buildEntryTimeSchema, buildTextSchema } = useFieldSchemas();
  const editor = useEntryEditor('workouts', props);
  const activities = useActivities();
  const latestWeight = findLatestWeight(useRecords('weights'));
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
      at: buildEntryTimeSchema(),
    })
    .refine((values) => values.durationMin ?? values.distance ?? values.reps ?? values.kcalBurned, {
      path: ['durationMin'],
      message: t('entries.amountRequired'),
    });

  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      activity: record?.activity ?? '',
      durationMin: record?.isDurationEstimated ? '' : formatInputNumber(record?.durationMin),
      distance: distanceField.initialText,
      sets: formatInputNumber(record?.sets),
      reps: formatInputNumber(record?.reps),
      kcalBurned: record?.isKcalComputed ? '' : formatInputNumber(record?.kcalBurned),
      at: editor.initialTime,
    },
  });

  function buildWorkout({ at, distance, ...values }: z.output<typeof schema>) {
    // Chat names a workout in the user's words, so an unchanged name keeps its stored match.
    const stored = values.activity === record?.activity ? record : undefined;
    const activity = stored
      ? activities.find(({ id }) => id === stored.activityId)
      : findActivity(activities, values.activity);
    const distanceKm = distance && distanceField.toMetric(distance);
    return {
      ...editor.buildSharedFields(at),
      ...values,
      at: at.toISOString(),
      activityId: activity?.id ?? stored?.activityId ?? null,
      distanceKm,
      exercises: record?.exercises ?? null,
      ...deriveWorkoutEnergy({
        ...activity,
        ...values,
        distanceKm,
        met: activity?.met ?? stored?.met ?? DEFAULT_MET,
        bodyWeightKg: record?.bodyWeightKg ?? latestWeight?.kg ?? DEFAULT_BODY_WEIGHT_KG,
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

  const currentValues = schema.safeParse(useWatch({ control })).data;
  const preview = currentValues && buildWorkout(currentValues);

  return {
    editor,
    control,
    distanceUnitName: distanceField.rule.unit,
    preview: preview && !findExcessiveAmount(preview) ? preview : undefined,
    saveWorkout,
  };
}
