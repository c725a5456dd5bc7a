import type { Meal } from '@/api/types';

import type { LocalDate } from '../dates';
import { getDiaryDate, resolveDiaryTime, type DiaryZone } from '../diary/diaryDate';
import { getWallTime } from '../wallTime';
import { getEntryTime, type Entry } from './entries';

/** A weight is a measurement, so it cannot be copied. Chat's copy operation has the same rule. */
export type CopyableEntry = Entry<'meals' | 'workouts' | 'water'>;

export interface CopyDestination {
  date: LocalDate;
  /** Defaults to the meal type of each source. */
  mealType?: Meal['mealType'];
}

export function isCopyable(entry: Entry): entry is CopyableEntry {
  return ['meals', 'workouts', 'water'].includes(entry.collection) && !entry.record.isDraft;
}

/** Returns `now` if `date` is today, else the wall time of `source` in the diary date `date`. */
export function resolveCopyTime(source: Entry, date: LocalDate, now: Date, zone: DiaryZone): Date {
  if (date === getDiaryDate(now, zone)) return now;
  const wallTime = getWallTime(new Date(getEntryTime(source)), source.record.timezone);
  return resolveDiaryTime(date, wallTime, zone);
}
