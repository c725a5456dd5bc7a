import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { RECORD_APPEARANCES } from '@/components/entries/recordAppearances';
import { FastingTileFrame, LockedFastingTile } from '@/components/fasting/FastingTiles';
import { useActiveFast, useFastingPlan, useFastProgress } from '@/components/fasting/useFasting';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';
import { useDurationMetric } from '@/components/ui/useDurationMetric';
import { ProMaxBadge } from '@/components/upgrade/ProMaxBadge';
import { FASTING_HOURS, type Fast } from '@/domain/fasting/fasting';
import { useHasFeature, useOpenPaywall } from '@/hooks/useFeature';
import { useToneColor } from '@/theme/theme';

export function FastingTile({ isFullWidth }: { isFullWidth: boolean }) {
  const hasFasting = useHasFeature('fasting');
  const activeFast = useActiveFast();
  if (activeFast) return <ActiveFastTile fast={activeFast} />;
  if (hasFasting) return <NextFastTile />;
  return isFullWidth ? <LockedFastingRow /> : <LockedFastingTile />;
}

function LockedFastingRow() {
  const { t } = useTranslation();
  const openPaywall = useOpenPaywall();
  return (
    <Column grow>
      <Section>
        <ListRow
          {...RECORD_APPEARANCES.fasts}
          title={t('entries.types.fasts')}
          subtitle={t('fasting.summary.lockedCaption')}
          accessory={<ProMaxBadge />}
          onPress={openPaywall}
        />
      </Section>
    </Column>
  );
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
