import { millisecondsInHour } from 'date-fns/constants';
import { millisecondsToMinutes } from 'date-fns/millisecondsToMinutes';
import { useTranslation } from 'react-i18next';

import { FastingTileFrame, LockedFastingTile } from '@/components/fasting/FastingTiles';
import { useDurationMetric } from '@/components/ui/useDurationMetric';
import type { StatsDay } from '@/domain/stats/statsDays';
import { useHasFeature } from '@/hooks/useFeature';

export function FastingTile({ day }: { day: StatsDay }) {
  const { t } = useTranslation();
  const metric = useDurationMetric(day.fastingHours && convertToWholeMinutes(day.fastingHours));
  const hasFasting = useHasFeature('fasting');
  if (!hasFasting) return <LockedFastingTile />;
  return <FastingTileFrame {...metric} caption={t('stats.openTimer')} />;
}

/** Rounds down, as the duration in a fast's own row does. */
function convertToWholeMinutes(hours: number): number {
  return millisecondsToMinutes(Math.round(hours * millisecondsInHour));
}
