import { daysInWeek } from 'date-fns/constants';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChartSlider } from '@/components/charts/ChartSlider';
import { AXIS_LABEL_WIDTH, PLOT_HEIGHT } from '@/components/charts/usePlotProps';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { LocalDate } from '@/domain/dates';
import type { Period } from '@/domain/stats/periods';
import { listViewableDays, type StatsDay } from '@/domain/stats/statsDays';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { getTrackColor, useTheme } from '@/theme/theme';
import { radius, sizes, spacing } from '@/theme/tokens';

/** The space that gifted-charts leaves above and below a plot. */
const PLOT_PADDING = 14;
const NARROW_WEEKDAY: Intl.DateTimeFormatOptions = { weekday: 'narrow' };
const MONTHS_PER_LABEL = 2;

interface ChartFrameProps {
  period: Period;
  /** One for each day, or for each month of a year. */
  columns: StatsDay[];
  selectedColumn?: StatsDay;
  /** What a screen reader says in place of the plot. */
  summary: string;
  describeColumn(column: StatsDay): string;
  onSelectColumn(column: StatsDay): void;
  onOpenColumn?(column: StatsDay): void;
  renderPlot(width: number): ReactNode;
}

/** Gives a plot its width, its date labels, and a shade over locked and selected columns. */
export function ChartFrame(props: ChartFrameProps) {
  const { period, columns, selectedColumn, summary, renderPlot } = props;
  const { t } = useTranslation();
  const shade = { backgroundColor: getTrackColor(useTheme().colors) };
  const today = useToday();
  const [frameWidth, setFrameWidth] = useState(0);
  const plotWidth = Math.max(0, frameWidth - AXIS_LABEL_WIDTH);
  const columnWidth = plotWidth / columns.length;
  const lockedCount = columns.filter((column) => column.isLocked).length;
  const getLeft = (column: StatsDay) => AXIS_LABEL_WIDTH + columns.indexOf(column) * columnWidth;

  return (
    <ChartSlider
      aria-label={summary}
      accessibilityHint={props.onOpenColumn && t('statsCharts.dayHint')}
      items={listViewableDays(columns, today)}
      selectedItem={selectedColumn}
      getCenterX={(column) => getLeft(column) + columnWidth / 2}
      describeItem={props.describeColumn}
      onSelect={props.onSelectColumn}
      onActivate={props.onOpenColumn}
      onLayout={(event) => setFrameWidth(event.nativeEvent.layout.width)}
      style={styles.frame}
    >
      <View aria-hidden style={styles.plot}>
        {plotWidth > 0 && renderPlot(plotWidth)}
      </View>
      <DateLabels period={period} columns={columns} />
      {lockedCount > 0 && (
        <Column
          align="center"
          justify="center"
          style={[
            styles.shade,
            shade,
            { left: AXIS_LABEL_WIDTH, width: lockedCount * columnWidth },
          ]}
        >
          <Icon name="lock" size="xs" tone="textMuted" />
        </Column>
      )}
      {selectedColumn && (
        <View
          style={[styles.shade, shade, { left: getLeft(selectedColumn), width: columnWidth }]}
        />
      )}
    </ChartSlider>
  );
}

/** A week labels each weekday, a month every seventh date, and a year every other month. */
function DateLabels({ period, columns }: Pick<ChartFrameProps, 'period' | 'columns'>) {
  const { formatDate, formatNumber } = useFormat();
  const today = useToday();

  function getLabel(date: LocalDate, index: number): string | null {
    if (period === 'week') return formatDate(date, NARROW_WEEKDAY);
    if (period === 'month') return index % daysInWeek === 0 ? formatNumber(index + 1) : null;
    return index % MONTHS_PER_LABEL === 0 ? formatDate(date, { month: 'short' }) : null;
  }

  return (
    <Row aria-hidden style={styles.labels}>
      {columns.map(({ date }, index) => (
        <Column key={date} grow align="center">
          {getLabel(date, index) !== null && (
            <Text
              variant="tab"
              align="center"
              weight={date === today ? 'semibold' : 'medium'}
              tone={date === today ? 'text' : 'textMuted'}
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {getLabel(date, index)}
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
  shade: { position: 'absolute', top: 0, bottom: -spacing.xs, borderRadius: radius.tail },
  labels: { marginLeft: AXIS_LABEL_WIDTH },
  label: { minWidth: sizes.touchTarget },
});
