import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { FormTextField } from '@/components/ui/fields/FormTextField';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatPace } from '@/domain/entries/pace';
import { useFormat } from '@/hooks/useFormat';
import { useTracking } from '@/hooks/useTracking';

import { ActivityField } from './ActivityField';
import { EnergyValues } from './EnergyValues';
import type { useCardioForm } from './useCardioForm';

const REP_FIELD_NAMES = ['sets', 'reps'] as const;

export function CardioFields({ form }: { form: ReturnType<typeof useCardioForm> }) {
  const { t } = useTranslation();
  const { calories: showsCalories } = useTracking();
  const { distanceUnit } = useFormat();
  const { control, preview } = form;
  const activity = useController({ control, name: 'activity' });
  const distanceUnitName = t(`units.${distanceUnit.name}`);
  const pace = preview && formatPace(preview, distanceUnit);
  return (
    <>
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
        {form.hasDistance && (
          <Column grow>
            <FormTextField
              control={control}
              name="distance"
              label={t('entries.fields.distance')}
              unit={distanceUnitName}
              inputMode="decimal"
            />
          </Column>
        )}
      </Row>
      {form.hasReps && (
        <Row gap="md" align="flex-start">
          {REP_FIELD_NAMES.map((name) => (
            <Column key={name} grow>
              <FormTextField
                control={control}
                name={name}
                label={t(`entries.fields.${name}`)}
                inputMode="numeric"
              />
            </Column>
          ))}
        </Row>
      )}
      {showsCalories && activity.field.value !== '' && (
        <FormTextField
          control={control}
          name="kcalBurned"
          label={t('entries.fields.kcalBurned')}
          placeholder={t('entries.optional')}
          unit={t('units.kcal')}
          inputMode="numeric"
        />
      )}
      {preview && (
        <Card role="status">
          <Row align="flex-start">
            {pace && (
              <LabeledValue value={pace} label={t('strength.pace', { unit: distanceUnitName })} />
            )}
            <EnergyValues workout={preview} />
          </Row>
        </Card>
      )}
      {showsCalories && preview?.isKcalComputed && preview.activityId === null && (
        <Text variant="caption" tone="textMuted">
          {t('entries.generalEstimate')}
        </Text>
      )}
    </>
  );
}
