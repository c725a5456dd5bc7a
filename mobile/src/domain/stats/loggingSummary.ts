import { shiftDate, type LocalDate } from '../dates';
import type { Entry, EntryLists } from '../entries/entries';

/** Every device holds this many days of entries, on every tier. */
export const SUMMARY_DAY_COUNT = 30;

interface LoggingSummary {
  loggedDayCount: number;
  workoutCount: number;
}

/** Counts the confirmed entries of the `SUMMARY_DAY_COUNT` days that end on `today`. */
export function summarizeLogging(lists: EntryLists, today: LocalDate): LoggingSummary {
  const firstDate = shiftDate(today, 1 - SUMMARY_DAY_COUNT);
  const isCounted = ({ isDraft, localDate }: Entry['record']) =>
    !isDraft && localDate >= firstDate && localDate <= today;
  const records = Object.values(lists).flat().filter(isCounted);
  return {
    loggedDayCount: new Set(records.map((record) => record.localDate)).size,
    workoutCount: lists.workouts.filter(isCounted).length,
  };
}
