import { useTranslation } from 'react-i18next';

import { RECORD_APPEARANCES } from '@/components/entries/recordAppearances';
import { MISSING_VALUE } from '@/components/ui/Metric';
import { MetricTile } from '@/components/ui/MetricTile';
import { Row } from '@/components/ui/Stack';
import { findLatestWeight } from '@/domain/entries/entries';
import { summarizeLogging, SUMMARY_DAY_COUNT } from '@/domain/stats/loggingSummary';
import { useAccount } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useLoggedDays } from '@/hooks/useLoggedDays';
import { useRecords } from '@/hooks/useRecords';
import { useRemainingAiUses } from '@/hooks/useRemainingAiUses';
import { useHasSynced } from '@/hooks/useSyncStatus';

export function ProfileMetrics() {
  const { t } = useTranslation();
  const { formatNumber, formatWeight, formatWeightValue, weightUnit } = useFormat();
  const { profile, aiUsage } = useAccount((account) => account);
  const remainingAiUses = useRemainingAiUses();
  const hasSynced = useHasSynced();
  const { countedDayCount, loggedDayCount, workoutCount } = summarizeLogging(
    useLoggedDays(),
    useRecords('workouts'),
    useToday(),
  );
  const latestWeight = findLatestWeight(useRecords('weights'));
  return (
    <>
      <Row gap="md" align="stretch">
        <MetricTile
          area="goal"
          icon="calendar-check-outline"
          label={t('profileTab.loggedDays')}
          value={hasSynced ? formatNumber(loggedDayCount) : MISSING_VALUE}
          caption={t('profileTab.ofRecentDays', { dayCount: countedDayCount })}
        />
        <MetricTile
          {...RECORD_APPEARANCES.workouts}
          label={t('profileTab.workouts')}
          value={hasSynced ? formatNumber(workoutCount) : MISSING_VALUE}
          caption={t('profileTab.inRecentDays', { dayCount: SUMMARY_DAY_COUNT })}
        />
      </Row>
      <Row gap="md" align="stretch">
        {profile && (
          <MetricTile
            {...RECORD_APPEARANCES.weights}
            label={t('profileTab.weight')}
            value={
              hasSynced
                ? formatWeightValue(latestWeight?.kg ?? profile.startWeightKg)
                : MISSING_VALUE
            }
            unit={t(`units.${weightUnit.name}`)}
            caption={t('profileTab.goalWeight', { weight: formatWeight(profile.goalWeightKg) })}
          />
        )}
        <MetricTile
          area="sleep"
          icon="creation"
          label={t('profileTab.aiMessages')}
          value={formatNumber(remainingAiUses)}
          caption={t('profileTab.leftToday', { limit: aiUsage.limit })}
        />
      </Row>
    </>
  );
}
