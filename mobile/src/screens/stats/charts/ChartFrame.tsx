import { daysInWeek } from 'date-fns/constants';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { listViewableDays, type StatsDay } from '@/domain/stats/statsDays';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { getTrackColor, useTheme } from '@/theme/theme';
import { radius, sizes, spacing } from '@/theme/tokens';

import { AXIS_LABEL_WIDTH, PLOT_HEIGHT } from './usePlotProps';

/** The space that gifted-charts leaves above and below a plot. */
const PLOT_PADDING = 14;
const NARROW_WEEKDAY: Intl.DateTimeFormatOptions = { weekday: 'narrow' };

interface ChartFrameProps {
  days: StatsDay[];
  /** What a screen reader says in place of the plot. */
  summary: string;
  describeDay(day: StatsDay): string;
  onSelectDay(day: StatsDay): void;
  renderPlot(width: number): ReactNode;
}

/** Gives a plot its width, its date labels, a lock over locked days and a button on each day. */
export function ChartFrame({
  days,
  summary,
  describeDay,
  onSelectDay,
  renderPlot,
}: ChartFrameProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const shade = { backgroundColor: getTrackColor(useTheme().colors) };
  const today = useToday();
  const [frameWidth, setFrameWidth] = useState(0);
  const plotWidth = Math.max(0, frameWidth - AXIS_LABEL_WIDTH);
  const dayWidth = plotWidth / days.length;
  const lockedDayCount = days.filter((day) => day.isLocked).length;

  return (
    <View style={styles.frame} onLayout={(event) => setFrameWidth(event.nativeEvent.layout.width)}>
      <View role="img" accessible aria-label={summary} style={styles.plot}>
        {plotWidth > 0 && renderPlot(plotWidth)}
      </View>
      <DateLabels days={days} />
      <Row align="stretch" style={styles.overlay}>
        {lockedDayCount > 0 && (
          <Column
            align="center"
            justify="center"
            style={[styles.column, shade, { width: lockedDayCount * dayWidth }]}
          >
            <Icon name="lock" size="xs" tone="textMuted" />
          </Column>
        )}
        {listViewableDays(days, today).map((day) => (
          <Pressable
            key={day.date}
            role="button"
            aria-label={`${formatDate(day.date)}: ${describeDay(day)}`}
            accessibilityHint={t('statsCharts.dayHint')}
            onPress={() => onSelectDay(day)}
            style={({ pressed }) => [styles.column, { width: dayWidth }, pressed && shade]}
          />
        ))}
      </Row>
    </View>
  );
}

/** A week labels each weekday, and a month every seventh date. */
function DateLabels({ days }: { days: StatsDay[] }) {
  const { formatDate, formatNumber } = useFormat();
  const today = useToday();
  const isWeek = days.length === daysInWeek;
  return (
    <Row aria-hidden style={styles.labels}>
      {days.map(({ date }, index) => (
        <Column key={date} grow align="center">
          {(isWeek || index % daysInWeek === 0) && (
            <Text
              variant="tab"
              align="center"
              weight={date === today ? 'semibold' : 'medium'}
              tone={date === today ? 'text' : 'textMuted'}
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {isWeek ? formatDate(date, NARROW_WEEKDAY) : formatNumber(index + 1)}
            </Text>
          )}
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { marginTop: spacing.sm },
  plot: { height: PLOT_HEIGHT + PLOT_PADDING, pointerEvents: 'none' },
  overlay: {
    position: 'absolute',
    top: 0,
    left: AXIS_LABEL_WIDTH,
    right: 0,
    bottom: -spacing.xs,
  },
  column: { borderRadius: radius.tail },
  labels: { marginLeft: AXIS_LABEL_WIDTH },
  label: { minWidth: sizes.icon.lg },
});
