import { getDaysInMonth } from 'date-fns/getDaysInMonth';

import type { Schemas } from '@/api/types';

import { shiftDate, toCalendarDate, type LocalDate } from '../dates';
import { findWeekdayDate } from '../weekdays';

/** The start of a range needs no year within this many days of its end. */
export const MAX_DAYS_WITHOUT_YEAR = 330;

export type Period = Schemas['StatsPeriod'];

/** Both ends are inclusive. */
export interface DateRange {
  start: LocalDate;
  end: LocalDate;
}

/** The server has the same rule; see contract/periods.json. */
export function getPeriodRange(period: Period, date: LocalDate, firstWeekday: number): DateRange {
  switch (period) {
    case 'day':
      return { start: date, end: date };
    case 'week': {
      const start = findWeekdayDate(shiftDate(date, -6), firstWeekday);
      return { start, end: shiftDate(start, 6) };
    }
    case 'month': {
      const calendarDate = toCalendarDate(date);
      const start = shiftDate(date, 1 - calendarDate.getDate());
      return { start, end: shiftDate(start, getDaysInMonth(calendarDate) - 1) };
    }
    case 'year': {
      const year = toCalendarDate(date).getFullYear();
      return { start: `${year}-01-01`, end: `${year}-12-31` };
    }
  }
}

export function listDates({ start, end }: DateRange): LocalDate[] {
  const dates: LocalDate[] = [];
  for (let date = start; date <= end; date = shiftDate(date, 1)) dates.push(date);
  return dates;
}
