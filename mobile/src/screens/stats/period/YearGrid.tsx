import { StyleSheet, View, type ViewStyle } from 'react-native';

import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { LocalDate } from '@/domain/dates';
import { groupByMonth, type StatsDay } from '@/domain/stats/statsDays';
import { useFormat } from '@/hooks/useFormat';
import { getTrackColor, useTheme } from '@/theme/theme';
import { sizes, spacing } from '@/theme/tokens';

const MAX_DAYS_IN_MONTH = 31;
const SHORT_MONTH: Intl.DateTimeFormatOptions = { month: 'short' };
const MAX_LABEL_SCALE = 1.3;

interface YearGridProps {
  days: StatsDay[];
  /** Returns no style for a date without a record. */
  getCellStyle(date: LocalDate): ViewStyle | null | undefined;
}

/** A row for each month and a cell for each day. */
export function YearGrid({ days, getCellStyle }: YearGridProps) {
  const { formatDate } = useFormat();
  const emptyStyle = { backgroundColor: getTrackColor(useTheme().colors) };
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
            {monthDays.map(({ date }) => (
              <View key={date} style={styles.slot}>
                <View style={[styles.cell, getCellStyle(date) ?? emptyStyle]} />
              </View>
            ))}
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
