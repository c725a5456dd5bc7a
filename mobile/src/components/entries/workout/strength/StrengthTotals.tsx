import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { bounds } from '@/api/generated/bounds';
import { useSetTexts } from '@/components/strength/useSetTexts';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { TextField } from '@/components/ui/fields/TextField';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { sumBy } from '@/domain/numbers';
import { sumVolumeKg } from '@/domain/strength/sets';
import { useConfirmDiscard } from '@/hooks/useDiscardGuard';
import { useTracking } from '@/hooks/useTracking';

import type { StrengthForm } from './useStrengthForm';
import { EnergyValues } from '../EnergyValues';

/** The workout's totals, and the optional fields that name it or override them. */
export function StrengthTotals({ form, onDiscard }: { form: StrengthForm; onDiscard?(): void }) {
  const { t } = useTranslation();
  const { calories: showsCalories } = useTracking();
  const { formatVolume } = useSetTexts();
  const confirmDiscard = useConfirmDiscard();
  const [isOpen, setIsOpen] = useState(false);
  const { values, workout, detailErrors, changeValues } = form;
  const volumeKg = sumBy(workout.exercises, ({ sets, exerciseId }) =>
    sumVolumeKg(sets, exerciseId),
  );
  const isExpanded = isOpen || Object.keys(detailErrors).length > 0;
  return (
    <>
      {workout.durationMin !== null && (
        <Card role="status">
          <Row align="flex-start">
            {volumeKg > 0 && (
              <LabeledValue value={formatVolume(volumeKg)} label={t('strength.lifted')} />
            )}
            <EnergyValues workout={workout} />
          </Row>
          {form.isExcessive && (
            <Text variant="caption" tone="danger" align="center">
              {t('entries.excessiveAmounts.durationMin')}
            </Text>
          )}
        </Card>
      )}
      {isExpanded && (
        <>
          <TextField
            label={t('strength.name')}
            placeholder={t('strength.namePlaceholder')}
            maxLength={bounds.WorkoutWrite.activity.maxLength}
            value={values.name}
            onChangeText={(name) => changeValues({ name })}
          />
          <TextField
            label={t('entries.fields.duration')}
            placeholder={t('entries.optional')}
            unit={t('units.min')}
            inputMode="numeric"
            value={values.durationMin}
            error={detailErrors.durationMin?.[0]}
            onFocus={() => setIsOpen(true)}
            onChangeText={(durationMin) => changeValues({ durationMin })}
          />
          {showsCalories && (
            <TextField
              label={t('entries.fields.kcalBurned')}
              placeholder={t('entries.optional')}
              unit={t('units.kcal')}
              inputMode="numeric"
              value={values.kcalBurned}
              error={detailErrors.kcalBurned?.[0]}
              onFocus={() => setIsOpen(true)}
              onChangeText={(kcalBurned) => changeValues({ kcalBurned })}
            />
          )}
        </>
      )}
      <Row justify="space-between" wrap>
        {!isExpanded && (
          <Button
            label={t('strength.details')}
            variant="text"
            tone="textMuted"
            icon="pencil-outline"
            onPress={() => setIsOpen(true)}
          />
        )}
        {onDiscard && (
          <Button
            label={t('common.discard')}
            variant="text"
            tone="textMuted"
            onPress={async () => (await confirmDiscard()) && onDiscard()}
          />
        )}
      </Row>
    </>
  );
}
