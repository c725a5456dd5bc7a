import { shiftDate, toZonedDate, type LocalDate } from '../dates';
import { getDiaryDate, type DiaryZone } from '../diary/diaryDate';
import { listDates } from '../stats/periods';
import { getHistoryWindowStart } from '../tiers';
import { isCopyable } from './copies';
import { listMealGroup } from './diary';
import {
  getEntryTime,
  inferMealType,
  listDayEntries,
  type Entry,
  type EntryLists,
} from './entries';

export type RepeatableEntry = Entry<'meals' | 'workouts'>;
type RepeatableLists = Pick<EntryLists, 'meals' | 'workouts'>;

const MAX_SUGGESTIONS = 4;
const RECENCY_HALF_LIFE_MS = 7 * 24 * 60 * 60 * 1000;
const SIMILAR_HOUR_RANGE = 2;
const OTHER_HOUR_WEIGHT = 0.1;

/**
 * Returns what to offer for logging again on `date`: whole meals of the day before, then single
 * entries. One tap copies all the entries of a suggestion.
 */
export function suggestRepeats(
  lists: RepeatableLists,
  date: LocalDate,
  now: Date,
  zone: DiaryZone,
): RepeatableEntry[][] {
  const isPreviousDayViewable = date > getHistoryWindowStart(getDiaryDate(now, zone));
  const currentHour = toZonedDate(now, zone.timezone).getHours();
  const meals = isPreviousDayViewable ? listPreviousDayMeals(lists, date, currentHour) : [];
  const wholeMealNames = meals
    .filter((meal) => meal.length === 1)
    .flat()
    .map(getComparableName);
  const entries = rankEntries(lists, now, zone).filter(
    (entry) => !wholeMealNames.includes(getComparableName(entry)),
  );
  return [...meals, ...entries.map((entry) => [entry])].slice(0, MAX_SUGGESTIONS);
}

/** Returns the days of the history window that have a meal or a workout, newest first. */
export function listRepeatableDays(lists: EntryLists, today: LocalDate) {
  const isRepeatable = (entry: Entry): entry is RepeatableEntry =>
    isCopyable(entry) && entry.collection !== 'water';
  return listDates({ start: getHistoryWindowStart(today), end: today })
    .reverse()
    .map((date) => ({ date, entries: listDayEntries(lists, date).filter(isRepeatable) }))
    .filter(({ entries }) => entries.length > 0);
}

/** Returns the previous day's meal of `currentHour` and its dinner, unless `date` has its own. */
function listPreviousDayMeals({ meals }: RepeatableLists, date: LocalDate, currentHour: number) {
  return [...new Set([inferMealType(currentHour), 'dinner' as const])]
    .filter((mealType) => listMealGroup(meals, date, mealType).length === 0)
    .map((mealType) => listMealGroup(meals, shiftDate(date, -1), mealType).filter(isCopyable))
    .filter((entries) => entries.length > 0);
}

/** Returns the newest entry of each name, by how often and how recently it was logged at this hour. */
function rankEntries(lists: RepeatableLists, now: Date, zone: DiaryZone): RepeatableEntry[] {
  const currentHour = toZonedDate(now, zone.timezone).getHours();
  const startDate = getHistoryWindowStart(getDiaryDate(now, zone));
  const isRanked = ({ record }: RepeatableEntry) =>
    !record.isDraft && record.localDate >= startDate;
  const entries: RepeatableEntry[] = [
    ...lists.meals.map((record) => ({ collection: 'meals' as const, record })),
    ...lists.workouts.map((record) => ({ collection: 'workouts' as const, record })),
  ];
  const suggestionsByName = new Map<string, { entry: RepeatableEntry; score: number }>();
  for (const entry of entries.filter(isRanked)) {
    const name = getComparableName(entry);
    const previous = suggestionsByName.get(name) ?? { entry, score: 0 };
    suggestionsByName.set(name, {
      entry: getEntryTime(entry) > getEntryTime(previous.entry) ? entry : previous.entry,
      score: previous.score + scoreOccurrence(entry, now, currentHour),
    });
  }
  return [...suggestionsByName.values()]
    .sort((first, second) => second.score - first.score)
    .map(({ entry }) => entry);
}

function getComparableName({ collection, record }: RepeatableEntry): string {
  if (collection === 'meals') return `meals:${record.description.toLowerCase()}`;
  // Strength sessions share one activity, and differ in their exercises.
  const exerciseIds = (record.exercises ?? []).map(({ exerciseId }) => exerciseId).sort();
  return `workouts:${(record.activityId ?? record.activity).toLowerCase()}:${exerciseIds.join()}`;
}

function scoreOccurrence(entry: RepeatableEntry, now: Date, currentHour: number): number {
  const loggedAt = toZonedDate(getEntryTime(entry), entry.record.timezone);
  const hourGap = Math.abs(loggedAt.getHours() - currentHour);
  const isSimilarHour = Math.min(hourGap, 24 - hourGap) <= SIMILAR_HOUR_RANGE;
  const recency = 0.5 ** ((now.getTime() - loggedAt.getTime()) / RECENCY_HALF_LIFE_MS);
  return recency * (isSimilarHour ? 1 : OTHER_HOUR_WEIGHT);
}
