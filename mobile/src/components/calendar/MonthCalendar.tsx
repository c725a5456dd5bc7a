import { addMonths } from 'date-fns/addMonths';
import { daysInWeek } from 'date-fns/constants';
import { StyleSheet } from 'react-native';
import { Calendar, type CalendarProps } from 'react-native-calendars';

import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { getLocalDate, toCalendarDate, type LocalDate } from '@/domain/dates';
import { listWeekdaysFrom } from '@/domain/weekdays';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme/tokens';

import { MonthArrows } from './MonthArrows';
import { WeekdayInitial } from './WeekdayInitial';

const CALENDAR_THEME: CalendarProps['theme'] = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

const NoHeader = () => null;

interface MonthCalendarProps {
  /** Any date of the month. */
  month: LocalDate;
  firstWeekday: number;
  /** Receives only its date, so any other data must arrive by context. */
  dayComponent: CalendarProps['dayComponent'];
  minDaysHeight?: number;
  onMonthChange(month: LocalDate): void;
}

/** A month's title, arrows, weekdays and days, as children of the enclosing column. */
export function MonthCalendar(props: MonthCalendarProps) {
  const { month, firstWeekday, dayComponent, minDaysHeight, onMonthChange } = props;
  const { formatMonth } = useFormat();

  function shiftMonth(monthCount: number): void {
    onMonthChange(getLocalDate(addMonths(toCalendarDate(month), monthCount), 'UTC'));
  }

  return (
    <>
      <Row style={styles.title}>
        <Column grow>
          <Text variant="heading" role="heading" aria-live="polite">
            {formatMonth(month)}
          </Text>
        </Column>
        <MonthArrows onPrevious={() => shiftMonth(-1)} onNext={() => shiftMonth(1)} />
      </Row>
      <Row aria-hidden>
        {listWeekdaysFrom(firstWeekday).map((weekday) => (
          <Column key={weekday} grow>
            <WeekdayInitial weekday={weekday} />
          </Column>
        ))}
      </Row>
      {/* Each month mounts anew, because the library announces its own month changes in English. */}
      <Calendar
        key={month}
        current={month}
        firstDay={firstWeekday % daysInWeek}
        hideExtraDays
        style={[styles.days, { minHeight: minDaysHeight }]}
        theme={CALENDAR_THEME}
        customHeader={NoHeader}
        dayComponent={dayComponent}
      />
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingLeft: spacing.md },
  days: { paddingLeft: 0, paddingRight: 0 },
});
