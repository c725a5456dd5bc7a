import { createContext, use, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { DateData } from 'react-native-calendars';

import { MonthCalendar } from '@/components/calendar/MonthCalendar';
import { WeekdayCard } from '@/components/ui/WeekdayCard';
import type { CyclePrediction } from '@/domain/cycle/cycle';
import { getPeriodRange } from '@/domain/stats/periods';
import { useAccount } from '@/hooks/useAccount';
import { useCalendarDate } from '@/hooks/useClock';
import { spacing } from '@/theme/tokens';

import { DayCell } from './DayCell';
import { Legend } from './Legend';
import { useCellData, type CellData } from './useCellData';

/** The calendar passes a cell only its date, so the rest arrives by context. */
const DayCellContext = createContext<CellData | null>(null);

export function CycleCalendar({ prediction }: { prediction: CyclePrediction | null }) {
  const today = useCalendarDate();
  const firstWeekday = useAccount((account) => account.firstWeekday);
  const [pickedMonth, setPickedMonth] = useState<string | null>(null);
  const month = pickedMonth ?? today;
  const cellData = useCellData(getPeriodRange('month', month, firstWeekday), prediction);
  return (
    <WeekdayCard style={styles.card}>
      <DayCellContext value={cellData}>
        <MonthCalendar
          month={month}
          firstWeekday={firstWeekday}
          dayComponent={CalendarDay}
          onMonthChange={setPickedMonth}
        />
      </DayCellContext>
      {prediction && <Legend hasFertileWindow={prediction.ovulation !== undefined} />}
    </WeekdayCard>
  );
}

function CalendarDay({ date }: { date?: DateData }) {
  const cellData = use(DayCellContext);
  return cellData && date ? <DayCell date={date.dateString} cellData={cellData} /> : null;
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
