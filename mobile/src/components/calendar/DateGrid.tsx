import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Row } from '@/components/ui/Stack';
import type { LocalDate } from '@/domain/dates';
import { getWeekday, listWeekdaysFrom } from '@/domain/weekdays';

import { WeekdayInitial } from './WeekdayInitial';

/** One of the seven columns. */
export const DATE_SLOT_STYLE = { width: '14.28%', minWidth: 0 } as const;

interface DateGridProps {
  /** The date of the first child. */
  firstDate: LocalDate | undefined;
  firstWeekday: number;
  style: StyleProp<ViewStyle>;
  /** The style of each child, if it extends `DATE_SLOT_STYLE`. */
  slotStyle?: StyleProp<ViewStyle>;
  /** One cell for each consecutive date. */
  children: ReactNode;
}

/** Lays out any run of dates under their weekdays. `MonthCalendar` adds navigation by month. */
export function DateGrid(props: DateGridProps) {
  const { firstDate, firstWeekday, style, slotStyle = DATE_SLOT_STYLE, children } = props;
  const weekdays = listWeekdaysFrom(firstWeekday);
  const emptySlotCount = firstDate ? weekdays.indexOf(getWeekday(firstDate)) : 0;
  return (
    <Row wrap align="stretch" style={style}>
      {weekdays.map((weekday) => (
        <View key={weekday} aria-hidden style={slotStyle}>
          <WeekdayInitial weekday={weekday} />
        </View>
      ))}
      {weekdays.slice(0, emptySlotCount).map((weekday) => (
        <View key={weekday} style={slotStyle} />
      ))}
      {children}
    </Row>
  );
}
