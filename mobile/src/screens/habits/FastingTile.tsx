import { useNavigation } from '@react-navigation/native';
import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { RECORD_APPEARANCES } from '@/components/entries/recordAppearances';
import { MetricTile } from '@/components/MetricTile';
import { ProgressBar } from '@/components/ProgressBar';
import type { Fast } from '@/domain/fasting';
import { useActiveFast, useFastingPlan, useFastProgress } from '@/hooks/useFasting';
import { useHasFeature, useOpenPaywall } from '@/hooks/useFeature';
import { useToneColor } from '@/theme/theme';

export function FastingTile() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPaywall = useOpenPaywall();
  const hasFasting = useHasFeature('fasting');
  const activeFast = useActiveFast();
  const plan = useFastingPlan();
  const openFasting = () => navigation.navigate('Fasting');

  if (activeFast) return <ActiveFastTile fast={activeFast} onPress={openFasting} />;
  if (!hasFasting) {
    return (
      <MetricTile
        area="fasting"
        icon="lock"
        label={t('entries.types.fasts')}
        value={t('fasting.summary.locked')}
        caption={t('fasting.summary.lockedCaption')}
        onPress={openPaywall}
      />
    );
  }
  return (
    <MetricTile
      {...RECORD_APPEARANCES.fasts}
      label={t('entries.types.fasts')}
      value={plan}
      caption={t('fasting.summary.ready')}
      onPress={openFasting}
    />
  );
}

function ActiveFastTile({ fast, onPress }: { fast: Fast; onPress(): void }) {
  const { t } = useTranslation();
  const color = useToneColor('fasting');
  const { stage, elapsedMs, remainingMs, ratio } = useFastProgress(fast);
  const minutes = Math.ceil((stage === 'fasting' ? remainingMs : elapsedMs) / millisecondsInMinute);
  return (
    <MetricTile
      {...RECORD_APPEARANCES.fasts}
      label={t('entries.types.fasts')}
      value={String(Math.floor(minutes / minutesInHour))}
      unit={t('units.h')}
      remainder={{ value: String(minutes % minutesInHour), unit: t('units.min') }}
      caption={
        stage === 'fasting'
          ? t('fasting.summary.leftOfPlan', { plan: fast.plan })
          : t(`fasting.timer.${stage}`)
      }
      onPress={onPress}
    >
      <ProgressBar progress={ratio} color={color} />
    </MetricTile>
  );
}
