import { useNavigation } from '@react-navigation/native';
import { daysInWeek } from 'date-fns/constants';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { shiftDate } from '@/domain/dates';
import { findMoodInsight } from '@/domain/mood/moodInsight';
import { listDates } from '@/domain/stats/periods';
import { computeDayMetrics } from '@/domain/stats/statsDays';
import { useToday } from '@/hooks/useClock';
import { useRecords, useStatsRecords } from '@/hooks/useRecords';
import { useTracking } from '@/hooks/useTracking';
import { closeAllSheets } from '@/stores/overlays';
import { radius, sizes, spacing } from '@/theme/tokens';

import { useMoodCellStyle } from './useMoodCellStyle';

const DAY_COUNT = 4 * daysInWeek;
const CELL_HEIGHT = 22;

interface RecentMoodsProps {
  /** False while leaving would lose input. */
  hasStatsLink: boolean;
  isHiddenIfEmpty?: boolean;
}

/** The four weeks that end today. */
export function RecentMoods({ hasStatsLink, isHiddenIfEmpty }: RecentMoodsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getCellStyle = useMoodCellStyle();
  const today = useToday();
  const moodDays = useRecords('moodDays');
  const records = useStatsRecords();
  const tracking = useTracking();
  const { moods, insight } = useMemo(() => {
    const dates = listDates({ start: shiftDate(today, 1 - DAY_COUNT), end: today });
    const days = dates.map((date) => ({ date, ...computeDayMetrics(records, date) }));
    return {
      moods: dates.map((date) => moodDays.find((day) => day.date === date)?.mood),
      insight: findMoodInsight(days, moodDays, tracking),
    };
  }, [today, moodDays, records, tracking]);
  const moodCount = moods.filter(Boolean).length;
  const summary = t('mood.recentSummary', { logged: moodCount, total: DAY_COUNT });

  function openStats(): void {
    closeAllSheets();
    navigation.navigate('Tabs', { screen: 'Stats', params: { period: 'month', date: today } });
  }

  if (isHiddenIfEmpty && moodCount === 0) return null;
  return (
    <Card style={styles.card}>
      <Row justify="space-between" wrap style={styles.header}>
        <Text variant="label" role="heading">
          {t('mood.recentWeeks')}
        </Text>
        {hasStatsLink && (
          <Button label={t('mood.seeMore')} variant="text" tone="sleep" onPress={openStats} />
        )}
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
