import { daysInWeek } from 'date-fns/constants';
import { useMemo, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Calendar, type CalendarProps } from 'react-native-calendars';

import { Card } from '@/components/ui/Card';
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

/** In a narrower window, seven 44-point cells fit only without the screen's side padding. */
const MIN_INSET_WINDOW_WIDTH = 350;

const NoHeader = () => null;

export function CycleCalendar({ prediction }: { prediction: CyclePrediction | null }) {
  const today = useCalendarDate();
  const days = useRecords('cycleDays');
  const moodDays = useRecords('moodDays');
  const firstWeekday = useAccount((account) => account.firstWeekday);
  const [pickedMonth, setPickedMonth] = useState<string | null>(null);
  const isNarrow = useWindowDimensions().width < MIN_INSET_WINDOW_WIDTH;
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
    <Card style={[styles.card, isNarrow && styles.fullWidthCard]}>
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
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
  fullWidthCard: {
    marginHorizontal: -spacing.lg,
    borderRadius: 0,
    borderLeftWidth: 0,
    borderRightWidth: 0,
  },
  calendar: { paddingLeft: 0, paddingRight: 0 },
});
