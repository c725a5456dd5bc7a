import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useConfirmDiscard } from '@/hooks/useDiscardGuard';
import { useOpenTrend } from '@/hooks/useOpenTrend';
import { closeAllSheets } from '@/stores/overlays';
import { radius, sizes, spacing } from '@/theme/tokens';

import { useMoodCellStyle } from './useMoodCellStyle';
import { useRecentMoods } from './useRecentMoods';

const CELL_HEIGHT = 22;

interface RecentMoodsProps {
  /** True while leaving would lose input. */
  hasUnsavedInput?: boolean;
  isHiddenIfEmpty?: boolean;
}

/** The four weeks that end today. */
export function RecentMoods({ hasUnsavedInput, isHiddenIfEmpty }: RecentMoodsProps) {
  const { t } = useTranslation();
  const openTrend = useOpenTrend();
  const confirmDiscard = useConfirmDiscard();
  const getCellStyle = useMoodCellStyle();
  const { moods, insight } = useRecentMoods();
  const moodCount = moods.filter(Boolean).length;
  const summary = t('mood.recentSummary', { logged: moodCount, total: moods.length });

  async function openMoodTrend(): Promise<void> {
    if (hasUnsavedInput && !(await confirmDiscard())) return;
    closeAllSheets();
    openTrend('mood');
  }

  if (isHiddenIfEmpty && moodCount === 0) return null;
  return (
    <Card style={styles.card}>
      <Row justify="space-between" wrap style={styles.header}>
        <Text variant="label" role="heading">
          {t('mood.recentWeeks')}
        </Text>
        <Button label={t('mood.seeMore')} variant="text" tone="sleep" onPress={openMoodTrend} />
      </Row>
      <Row wrap accessible role="img" aria-label={summary} style={styles.grid}>
        {moods.map((mood, index) => (
          <View key={index} style={styles.slot}>
            <View style={[styles.cell, getCellStyle(mood)]} />
          </View>
        ))}
      </Row>
      <Text variant="caption" tone="textMuted">
        {insight
          ? t(`mood.insights.${insight.side}`, { days: insight.dayCount })
          : t(moodCount > 0 ? 'mood.insightPending' : 'mood.emptyPeriod')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.xs },
  header: { minHeight: sizes.touchTarget, alignContent: 'center' },
  grid: { marginHorizontal: -spacing.xxs, marginBottom: spacing.xs },
  // Seven widths of exactly 100/7 % can round to more than the row, and wrap.
  slot: { width: '14.28%', padding: spacing.xxs },
  cell: { height: CELL_HEIGHT, borderRadius: radius.tail },
});
