import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DATE_SLOT_STYLE, DateGrid } from '@/components/calendar/DateGrid';
import { getDayFill, REST_ICON } from '@/components/promises/dayAppearances';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { toCalendarDate, type LocalDate } from '@/domain/dates';
import { getDayStatus, type DayStatus } from '@/domain/promises/checks';
import type { PromiseHistory } from '@/domain/promises/streaks';
import { listDates, type DateRange } from '@/domain/stats/periods';
import { useFormat } from '@/hooks/useFormat';
import { LONG_DATE } from '@/i18n/createFormatter';
import { useTheme } from '@/theme/theme';
import { radius, sizes, spacing } from '@/theme/tokens';

interface MonthGridProps {
  month: DateRange;
  history: PromiseHistory;
  /** The dates whose result is known. */
  knownDates: DateRange;
  selectedDate: LocalDate;
  onSelect(date: LocalDate): void;
}

export function MonthGrid({ month, history, knownDates, selectedDate, onSelect }: MonthGridProps) {
  const getStatus = (date: LocalDate) =>
    date >= knownDates.start && date <= knownDates.end ? getDayStatus(history, date) : 'off';
  return (
    <DateGrid firstDate={month.start} firstWeekday={history.firstWeekday} style={styles.grid}>
      {listDates(month).map((date) => (
        <DayCell
          key={date}
          date={date}
          status={getStatus(date)}
          isSelected={date === selectedDate}
          onPress={() => onSelect(date)}
        />
      ))}
    </DateGrid>
  );
}

interface DayCellProps {
  date: LocalDate;
  status: DayStatus;
  isSelected: boolean;
  onPress(): void;
}

const TONES = { done: 'onAccent', rest: 'sleep', open: 'text', optional: 'text' } as const;

function DayCell({ date, status, isSelected, onPress }: DayCellProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { colors } = useTheme();
  const tone = status === 'off' ? 'textMuted' : TONES[status];
  const cell = (
    <View style={[styles.outline, isSelected && { borderColor: colors.text }]}>
      <Column align="center" justify="center" style={[styles.cell, getDayFill(status, colors)]}>
        <Text variant="label" weight={status === 'off' ? 'regular' : 'semibold'} tone={tone}>
          {toCalendarDate(date).getDate()}
        </Text>
        {status === 'rest' && <Icon name={REST_ICON} size="xs" tone={tone} />}
      </Column>
    </View>
  );
  if (status === 'off') {
    return (
      <View aria-hidden style={DATE_SLOT_STYLE}>
        {cell}
      </View>
    );
  }
  const state = t(`promises.states.${status === 'optional' ? 'open' : status}`);
  return (
    <Touchable
      aria-label={`${formatDate(date, LONG_DATE)}, ${state}`}
      aria-selected={isSelected}
      onPress={onPress}
      style={DATE_SLOT_STYLE}
    >
      {cell}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -spacing.md },
  outline: {
    padding: sizes.border,
    borderWidth: sizes.selectedBorder,
    borderColor: 'transparent',
    borderRadius: radius.control + spacing.xxs,
  },
  cell: { minHeight: sizes.touchTarget - spacing.xxs, borderRadius: radius.control - sizes.border },
});
