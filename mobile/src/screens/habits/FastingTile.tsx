import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { FastingTileFrame, LockedFastingTile } from '@/components/fasting/FastingTiles';
import { useActiveFast, useFastingPlan, useFastProgress } from '@/components/fasting/useFasting';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useDurationMetric } from '@/components/ui/useDurationMetric';
import { FASTING_HOURS, type Fast } from '@/domain/fasting/fasting';
import { useHasFeature } from '@/hooks/useFeature';
import { useToneColor } from '@/theme/theme';

export function FastingTile() {
  const hasFasting = useHasFeature('fasting');
  const activeFast = useActiveFast();
  if (activeFast) return <ActiveFastTile fast={activeFast} />;
  return hasFasting ? <NextFastTile /> : <LockedFastingTile />;
}

function NextFastTile() {
  const { t } = useTranslation();
  const metric = useDurationMetric(FASTING_HOURS[useFastingPlan()] * minutesInHour);
  return <FastingTileFrame {...metric} caption={t('fasting.summary.ready')} />;
}

function ActiveFastTile({ fast }: { fast: Fast }) {
  const { t } = useTranslation();
  const color = useToneColor('fasting');
  const { stage, elapsedMs, remainingMs, ratio } = useFastProgress(fast);
  const durationMs = stage === 'fasting' ? remainingMs : elapsedMs;
  const metric = useDurationMetric(Math.ceil(durationMs / millisecondsInMinute));
  const caption =
    stage === 'fasting'
      ? t('fasting.summary.leftOfPlan', { hours: FASTING_HOURS[fast.plan] })
      : t(`fasting.timer.${stage}`);
  return (
    <FastingTileFrame {...metric} caption={caption}>
      <ProgressBar progress={ratio} color={color} />
    </FastingTileFrame>
  );
}
