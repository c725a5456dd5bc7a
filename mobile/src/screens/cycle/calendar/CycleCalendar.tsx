import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { MonthCalendar } from '@/components/calendar/MonthCalendar';
import { WeekdayCard } from '@/components/ui/WeekdayCard';
import type { CyclePrediction } from '@/domain/cycle/cycle';
import { useAccount } from '@/hooks/useAccount';
import { useCalendarDate } from '@/hooks/useClock';
import { useRecords } from '@/hooks/useRecords';
import { spacing } from '@/theme/tokens';

import { DayCell, DayCellContext } from './DayCell';
import { Legend } from './Legend';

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
      <DayCellContext value={cellData}>
        <MonthCalendar
          month={month}
          firstWeekday={firstWeekday}
          dayComponent={DayCell}
          onMonthChange={setPickedMonth}
        />
      </DayCellContext>
      {prediction && <Legend hasFertileWindow={prediction.ovulation !== undefined} />}
    </WeekdayCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingHorizontal: spacing.xs, paddingTop: spacing.sm },
});
