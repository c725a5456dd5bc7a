import { useTranslation } from 'react-i18next';

import { bounds } from '@/api/generated/bounds';
import type { Account, Schemas } from '@/api/types';
import { RECORD_APPEARANCES } from '@/components/entries/recordAppearances';
import { Button } from '@/components/ui/Button';
import { joinDetails } from '@/domain/text';
import { useAccount } from '@/hooks/useAccount';
import { useFormat } from '@/hooks/useFormat';
import { useWrites } from '@/hooks/useWrites';

import { ActionCard } from './ActionCard';

type Card = Schemas['SettingCard'];

/** Shows the setting as it is stored now, and offers only a change that still applies. */
export function SettingCard({ card }: { card: Card }) {
  const { setting, value, previousValue, caution } = card;
  const { t } = useTranslation();
  const { updateProfile } = useWrites();
  const { appearance, label, formatValue } = useSettingDisplay(setting);
  const storedValue = useAccount(
    (account) => findEffectiveValue(account, setting) ?? previousValue,
  );
  const formatOptional = (amount: number | null) =>
    amount === null ? t('tracking.notSet') : formatValue(amount);
  const row = { ...appearance, title: formatValue(value) };
  const withState = (state: string) => joinDetails([label, state]);

  function renderButton(buttonLabel: string, nextValue: number | null) {
    const onPress = () => updateProfile({ [setting]: nextValue });
    return <Button variant="text" tone={appearance.area} label={buttonLabel} onPress={onPress} />;
  }

  if (card.outcome === 'out_of_range') {
    const { minimum, maximum } = bounds.ProfilePatch[setting];
    const range = { minimum: formatValue(minimum), maximum: formatValue(maximum) };
    return (
      <ActionCard
        {...row}
        variant="removed"
        subtitle={withState(t('chatActions.notSaved'))}
        status={t('chatActions.outOfRange', { ...range, value: formatOptional(storedValue) })}
      />
    );
  }
  if (storedValue === value) {
    return card.outcome === 'unchanged' ? (
      <ActionCard {...row} variant="plain" subtitle={withState(t('chatActions.unchanged'))} />
    ) : (
      <ActionCard
        {...row}
        subtitle={withState(t('chatActions.was', { value: formatOptional(previousValue) }))}
        action={
          previousValue !== null &&
          renderButton(t('cards.revert'), card.wasDefault ? null : previousValue)
        }
      />
    );
  }
  if (storedValue !== previousValue || card.outcome === 'unchanged') {
    const state = t('chatActions.changedSince', { value: formatOptional(storedValue) });
    return <ActionCard {...row} variant="removed" subtitle={withState(state)} />;
  }
  if (caution) {
    return (
      <ActionCard
        {...row}
        variant="draft"
        subtitle={withState(t('chatActions.notSaved'))}
        status={`${t(`targets.cautions.${caution}.title`)}\n${t(`targets.cautions.${caution}.message`)}`}
        actions={renderButton(t('targets.saveAnyway'), value)}
      />
    );
  }
  return (
    <ActionCard
      {...appearance}
      variant="plain"
      title={formatOptional(previousValue)}
      previousText={formatValue(value)}
      subtitle={withState(t('chatActions.reverted'))}
      action={renderButton(t('chatActions.redo'), value)}
    />
  );
}

function findEffectiveValue(
  { targets, profile }: Account,
  setting: Card['setting'],
): number | null | undefined {
  const { proteinG: proteinTargetG, fatG: fatTargetG } = targets;
  return { ...targets, proteinTargetG, fatTargetG, goalWeightKg: profile?.goalWeightKg }[setting];
}

function useSettingDisplay(setting: Card['setting']) {
  const { t } = useTranslation();
  const { formatGlasses, formatGrams, formatKcal, formatVolume, formatWeight } = useFormat();
  const { meals, water, weights } = RECORD_APPEARANCES;
  return {
    calorieTarget: {
      appearance: meals,
      label: t('targets.calorieTarget'),
      formatValue: formatKcal,
    },
    proteinTargetG: {
      appearance: meals,
      label: t('targets.proteinTargetG'),
      formatValue: formatGrams,
    },
    fatTargetG: { appearance: meals, label: t('targets.fatTargetG'), formatValue: formatGrams },
    waterTargetGlasses: {
      appearance: water,
      label: t('targets.waterTargetGlasses'),
      formatValue: formatGlasses,
    },
    glassMl: { appearance: water, label: t('targets.glassMl'), formatValue: formatVolume },
    goalWeightKg: {
      appearance: weights,
      label: t('chatActions.goalWeight'),
      formatValue: formatWeight,
    },
  }[setting];
}
