import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Failure } from '@/api/errors';
import { bounds } from '@/api/generated/bounds';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { RecordCardData } from '@/domain/chat/cards';
import { convertRange } from '@/domain/units';
import { useOpenPaywall } from '@/hooks/useFeature';
import type { NumberFieldRule } from '@/hooks/useFieldSchemas';
import { useFormat } from '@/hooks/useFormat';

/** An entry or a change that the server rejected, with the reason. */
export function RejectedCard({ card, failure }: { card: RecordCardData; failure: Failure }) {
  const { t } = useTranslation();
  const { formatFailure, formatRangeError, distanceUnit, weightUnit } = useFormat();
  const openPaywall = useOpenPaywall();
  const rulesByField: Record<string, NumberFieldRule> = {
    kg: {
      ...convertRange(bounds.WeightWrite.kg, weightUnit),
      label: t('entries.fields.weight'),
      unit: t(`units.${weightUnit.name}`),
    },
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
    kcalBurned: {
      ...bounds.WorkoutWrite.kcalBurned,
      label: t('entries.fields.kcal'),
      unit: t('units.kcal'),
    },
    grams: { ...bounds.MealItem.grams, label: t('cards.portion'), unit: t('units.g') },
  };
  const rule = rulesByField[String(failure.parameters.field)];
  const reason =
    failure.parameters.field === 'items' ? t('cards.whichItem') : formatFailure(failure);
  const message = rule ? formatRangeError(rule) : reason;
  const type = t(`entries.types.${card.collection}`);
  const isLocked = failure.code === 'tier_required';
  return (
    <View style={styles.card}>
      <Notice
        icon={isLocked ? 'lock-outline' : 'alert-circle-outline'}
        area={isLocked ? 'profile' : 'weight'}
        title={t(card.recordId ? 'cards.notChanged' : 'entries.notSaved', { type })}
        message={card.recordId ? `${message}\n${t('cards.stillStored')}` : message}
      >
        {isLocked ? (
          <Button label={t('common.seePlans')} tone="profile" isCompact onPress={openPaywall} />
        ) : undefined}
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({ card: { width: '92%' } });
