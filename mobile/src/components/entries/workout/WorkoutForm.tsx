import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { FormTextField } from '@/components/ui/fields/FormTextField';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

import { EntryFormLayout } from '../EntryFormLayout';
import type { EntryFormProps } from '../useEntryEditor';
import { ActivityField } from './ActivityField';
import { useWorkoutForm } from './useWorkoutForm';

export function WorkoutForm(props: EntryFormProps<'workouts'>) {
  const { t } = useTranslation();
  const { formatDuration, formatKcal } = useFormat();
  const { editor, control, distanceUnitName, preview, saveWorkout } = useWorkoutForm(props);
  const activity = useController({ control, name: 'activity' });

  function describeEnergy(): string {
    if (!preview) return t('entries.energyHint');
    const kcal = formatKcal(preview.kcalBurned);
    return preview.isKcalComputed && preview.durationMin !== null
      ? t('entries.energyPreview', { kcal, duration: formatDuration(preview.durationMin) })
      : t('entries.statedEnergy', { kcal });
  }

  return (
    <EntryFormLayout editor={editor} control={control} onSave={saveWorkout}>
      <ActivityField
        value={activity.field.value}
        error={activity.fieldState.error?.message}
        onChange={activity.field.onChange}
      />
      <Row gap="md" align="flex-start">
        <Column grow>
          <FormTextField
            control={control}
            name="durationMin"
            label={t('entries.fields.duration')}
            unit={t('units.min')}
            inputMode="numeric"
          />
        </Column>
        <Column grow>
          <FormTextField
            control={control}
            name="distance"
            label={t('entries.fields.distance')}
            unit={distanceUnitName}
            inputMode="decimal"
          />
        </Column>
      </Row>
      <Row gap="md" align="flex-start">
        <Column grow>
          <FormTextField
            control={control}
            name="sets"
            label={t('entries.fields.sets')}
            inputMode="numeric"
          />
        </Column>
        <Column grow>
          <FormTextField
            control={control}
            name="reps"
            label={t('entries.fields.reps')}
            inputMode="numeric"
          />
        </Column>
      </Row>
      <FormTextField
        control={control}
        name="kcalBurned"
        label={t('entries.fields.kcalBurned')}
        placeholder={t('entries.optional')}
        unit={t('units.kcal')}
        inputMode="numeric"
      />
      <Row role="status">
        <Badge icon="fire" area="workout" label={describeEnergy()} />
      </Row>
      {preview?.isKcalComputed && preview.activityId === null && (
        <Text variant="caption" tone="textMuted">
          {t('entries.generalEstimate')}
        </Text>
      )}
    </EntryFormLayout>
  );
}
