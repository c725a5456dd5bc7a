import { getLocalDate, shiftDate, toZonedDate } from '../dates';
import { getEntryTime, type Entry, type EntryLists } from './entries';

type RepeatableEntry = Extract<Entry, { collection: 'meals' | 'workouts' }>;

export interface RepeatSuggestion {
  /** The most recent occurrence. */
  entry: RepeatableEntry;
  occurrenceCount: number;
  score: number;
}

const MAX_SUGGESTIONS = 4;
const RANKED_DAY_COUNT = 30;
const RECENCY_HALF_LIFE_MS = 7 * 24 * 60 * 60 * 1000;
const SIMILAR_HOUR_RANGE = 2;
const OTHER_HOUR_WEIGHT = 0.1;

/** Ranks past meals and workouts by how often and how recently they were logged at this hour. */
export function suggestRepeats(
  lists: Pick<EntryLists, 'meals' | 'workouts'>,
  now: Date,
  timezone: string,
): RepeatSuggestion[] {
  const currentHour = toZonedDate(now, timezone).getHours();
  const startDate = shiftDate(getLocalDate(now, timezone), 1 - RANKED_DAY_COUNT);
  const isRanked = ({ record }: RepeatableEntry) =>
    !record.isDraft && record.localDate >= startDate;
  const entries: RepeatableEntry[] = [
    ...lists.meals.map((record) => ({ collection: 'meals' as const, record })),
    ...lists.workouts.map((record) => ({ collection: 'workouts' as const, record })),
  ];
  const suggestionsByName = new Map<string, RepeatSuggestion>();
  for (const entry of entries.filter(isRanked)) {
    const name = getComparableName(entry);
    const previous = suggestionsByName.get(name) ?? { entry, occurrenceCount: 0, score: 0 };
    suggestionsByName.set(name, {
      entry: getEntryTime(entry) > getEntryTime(previous.entry) ? entry : previous.entry,
      occurrenceCount: previous.occurrenceCount + 1,
      score: previous.score + scoreOccurrence(entry, now, currentHour),
    });
  }
  return [...suggestionsByName.values()]
    .sort((first, second) => second.score - first.score)
    .slice(0, MAX_SUGGESTIONS);
}

function getComparableName({ collection, record }: RepeatableEntry): string {
  const name = collection === 'meals' ? record.description : (record.activityId ?? record.activity);
  return `${collection}:${name.toLowerCase()}`;
}

function scoreOccurrence(entry: RepeatableEntry, now: Date, currentHour: number): number {
  const loggedAt = toZonedDate(getEntryTime(entry), entry.record.timezone);
  const hourGap = Math.abs(loggedAt.getHours() - currentHour);
  const isSimilarHour = Math.min(hourGap, 24 - hourGap) <= SIMILAR_HOUR_RANGE;
  const recency = 0.5 ** ((now.getTime() - loggedAt.getTime()) / RECENCY_HALF_LIFE_MS);
  return recency * (isSimilarHour ? 1 : OTHER_HOUR_WEIGHT);
}
