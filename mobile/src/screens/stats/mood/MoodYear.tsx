import { StyleSheet, View } from 'react-native';

import { useMoodCellStyle } from '@/components/mood/useMoodCellStyle';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { MoodDay } from '@/domain/mood/mood';
import { groupByMonth, type StatsDay } from '@/domain/stats/statsDays';
import { useFormat } from '@/hooks/useFormat';
import { getTrackColor, useTheme } from '@/theme/theme';
import { sizes, spacing } from '@/theme/tokens';

const MAX_DAYS_IN_MONTH = 31;
const SHORT_MONTH: Intl.DateTimeFormatOptions = { month: 'short' };
const MAX_LABEL_SCALE = 1.3;

/** A row for each month and a cell for each day: the better the mood, the stronger its fill. */
export function MoodYear({ days, moodDays }: { days: StatsDay[]; moodDays: MoodDay[] }) {
  const { formatDate } = useFormat();
  const getCellStyle = useMoodCellStyle();
  const emptyStyle = { backgroundColor: getTrackColor(useTheme().colors) };
  const moodsByDate = new Map(moodDays.map(({ date, mood }) => [date, mood]));
  return (
    <Column gap="xxs" aria-hidden>
      {[...groupByMonth(days)].map(([monthStart, monthDays]) => (
        <Row key={monthStart} align="stretch">
          <Text
            variant="tab"
            tone="textMuted"
            maxFontSizeMultiplier={MAX_LABEL_SCALE}
            style={styles.month}
          >
            {formatDate(monthStart, SHORT_MONTH)}
          </Text>
          <Row align="stretch" style={styles.fill}>
            {monthDays.map(({ date }) => {
              const mood = moodsByDate.get(date);
              return (
                <View key={date} style={styles.slot}>
                  <View style={[styles.cell, mood ? getCellStyle(mood) : emptyStyle]} />
                </View>
              );
            })}
          </Row>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  month: { width: sizes.compactControl },
  fill: { flex: 1 },
  slot: { width: `${100 / MAX_DAYS_IN_MONTH}%`, paddingLeft: spacing.xxs },
  cell: { flex: 1, borderRadius: spacing.xxs },
});
