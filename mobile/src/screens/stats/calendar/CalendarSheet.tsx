import { createContext, use, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { MonthCalendar } from '@/components/calendar/MonthCalendar';
import { Legend } from '@/components/charts/Legend';
import { Button } from '@/components/ui/Button';
import { SheetTitle } from '@/components/ui/overlays/SheetTitle';
import { Column } from '@/components/ui/Stack';
import type { LocalDate } from '@/domain/dates';
import { getPeriodRange, type DateRange } from '@/domain/stats/periods';
import type { StatsDay } from '@/domain/stats/statsDays';
import { useAccount } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useClock';
import { closeSheet } from '@/stores/overlays';
import { sizes, spacing } from '@/theme/tokens';

import { CalendarDay } from './CalendarDay';
import { useStats } from '../useStats';

const MAX_WEEK_COUNT = 6;
/** A constant height keeps the arrows from moving between months. */
const DAYS_HEIGHT = MAX_WEEK_COUNT * sizes.touchTarget;

interface CalendarSheetProps {
  /** The dates to highlight. The sheet opens on the month of the last one up to today. */
  selection: DateRange;
  onSelect(date: LocalDate): void;
  /** Returns to the period that contains today. */
  onReset(): void;
}

const CellContext = createContext<
  (Omit<CalendarSheetProps, 'onReset'> & { days: StatsDay[] }) | null
>(null);

export function CalendarSheet({ selection, onSelect, onReset }: CalendarSheetProps) {
  const { t } = useTranslation();
  const today = useToday();
  const firstWeekday = useAccount((account) => account.firstWeekday);
  const limitToToday = (date: LocalDate) => (date < today ? date : today);
  const [month, setMonth] = useState(limitToToday(selection.end));
  const { days } = useStats('month', getPeriodRange('month', month, firstWeekday));

  function selectDate(date: LocalDate): void {
    closeSheet();
    onSelect(date);
  }

  function resetDate(): void {
    closeSheet();
    onReset();
  }

  return (
    <Column gap="xs">
      <SheetTitle
        title={t('stats.calendarTitle')}
        accessory={<Button label={t('common.today')} variant="text" onPress={resetDate} />}
      />
      <Column gap="xs" style={styles.month}>
        <CellContext value={{ days, selection, onSelect: selectDate }}>
          <MonthCalendar
            month={month}
            firstWeekday={firstWeekday}
            dayComponent={Cell}
            minDaysHeight={DAYS_HEIGHT}
            onMonthChange={(date) => setMonth(limitToToday(date))}
          />
        </CellContext>
      </Column>
      <View style={styles.legend}>
        <Legend items={[{ label: t('stats.hasEntries'), area: 'meal' }]} />
      </View>
    </Column>
  );
}

function Cell({ date }: { date?: DateData }) {
  const context = use(CellContext);
  const day = context?.days.find((item) => item.date === date?.dateString);
  if (!context || !day) return null;
  return (
    <CalendarDay
      day={day}
      isSelected={context.selection.start <= day.date && day.date <= context.selection.end}
      onPress={() => context.onSelect(day.date)}
    />
  );
}

const styles = StyleSheet.create({
  // Seven 44-point cells fit a 320-point window only without most of the sheet's padding.
  month: { marginHorizontal: -spacing.md },
  legend: { alignItems: 'center' },
});
