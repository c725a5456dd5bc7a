import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SetsRow } from '@/components/strength/SetsRow';
import { useSetTexts } from '@/components/strength/useSetTexts';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Performance } from '@/domain/strength/performances';
import { sumVolumeKg } from '@/domain/strength/sets';
import { spacing } from '@/theme/tokens';

import { useHistoryDate } from './useHistoryDate';

interface PerformanceCardProps {
  performance: Performance;
  hasNewBest: boolean;
}

export function PerformanceCard({ performance, hasNewBest }: PerformanceCardProps) {
  const { t } = useTranslation();
  const { describeSets, formatVolume } = useSetTexts();
  const formatHistoryDate = useHistoryDate();
  const volumeKg = sumVolumeKg(performance.sets, performance.exerciseId);
  return (
    <Card accessible style={styles.card}>
      <SetsRow
        title={formatHistoryDate(performance.localDate)}
        detail={describeSets(performance.sets)}
        hasNewBest={hasNewBest}
        accessory={
          volumeKg > 0 && (
            <Text
              variant="label"
              aria-label={t('strength.liftedVolume', { volume: formatVolume(volumeKg) })}
            >
              {formatVolume(volumeKg)}
            </Text>
          )
        }
      />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xs } });
