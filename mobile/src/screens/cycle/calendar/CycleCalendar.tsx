import { daysInWeek } from 'date-fns/constants';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar, type CalendarProps } from 'react-native-calendars';

import { WeekdayCard } from '@/components/ui/WeekdayCard';
import type { CyclePrediction } from '@/domain/cycle/cycle';
import { useAccount } from '@/hooks/useAccount';
import { useCalendarDate } from '@/hooks/useClock';
import { useRecords } from '@/hooks/useRecords';
import { spacing } from '@/theme/tokens';

import { DayCell, DayCellContext } from './DayCell';
import { Legend } from './Legend';
import { MonthHeader } from './MonthHeader';

const CALENDAR_THEME: CalendarProps['theme'] = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

const NoHeader = () => null;

export function CycleCalendar({ prediction }: { prediction: CyclePrediction | null }) {
  const today = useCalendarDate();
  const days = useRecords('cycleDays');
  const moodDays = useRecords('moodDays');
  const firstWeekday = useAccount((account) => account.firstWeekday);
  const [pickedMonth, setPickedMonth] = useState<string | null>(null);
  const month = pickedMonth ?? today;
  const cellData = useMemo(
    () => ({
      today,
      firstWeekday,
      prediction,
      daysByDate: new Map(days.map((day) => [day.date, day])),
      moodDaysByDate: new Map(moodDays.map((day) => [day.date, day])),
    }),
    [today, firstWeekday, prediction, days, moodDays],
  );
  return (
    <WeekdayCard style={styles.card}>
      <MonthHeader month={month} firstWeekday={firstWeekday} onChange={setPickedMonth} />
      <DayCellContext value={cellData}>
        {/* Each month mounts anew, because the library announces its own month changes in English. */}
        <Calendar
          key={month}
          current={month}
          firstDay={firstWeekday % daysInWeek}
          hideExtraDays
          style={styles.calendar}
          theme={CALENDAR_THEME}
          customHeader={NoHeader}
          dayComponent={DayCell}
        />
      </DayCellContext>
      {prediction && <Legend hasFertileWindow={prediction.ovulation !== undefined} />}
    </WeekdayCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
  calendar: { paddingLeft: 0, paddingRight: 0 },
});
