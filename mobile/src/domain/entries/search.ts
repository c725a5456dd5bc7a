// Searches the device's copy. The server has the same rule; see contract/entry-search.json.

import type { RecordOf } from '@/api/types';

import { getEntryTime, isEntry } from './entries';
import type { LocalDate } from '../dates';
import { foldText } from '../text';

export const SEARCHED_COLLECTIONS = [
  'meals',
  'workouts',
  'water',
  'weights',
  'moodDays',
  'cycleDays',
] as const;

type SearchedCollection = (typeof SEARCHED_COLLECTIONS)[number];

export type SearchResult<Selected extends SearchedCollection = SearchedCollection> = {
  [C in Selected]: { collection: C; record: RecordOf<C> };
}[Selected];

export interface SearchMonth {
  /** The first day of the month. */
  startDate: LocalDate;
  results: SearchResult[];
}

const IGNORED_PUNCTUATION = /[[\]",'\\\u2018\u2019\u201c\u201d]/g;
const SPACE_AFTER_NON_ASCII = /([^ -~]) /g;
/** A lone Hangul letter, or full-width letters after kana or kanji, at the end of the text. */
const UNFINISHED_SYLLABLE = /[\u3131-\u318e]+$|([\u3041-\u9fff])[\uff41-\uff5a]+$/;

/** Removes what an input method is still composing, so that results do not blink while typing. */
export function removeUnfinishedSyllable(text: string): string {
  return text.replace(UNFINISHED_SYLLABLE, '$1');
}

export function listQueryWords(query: string): string[] {
  return query
    .split(/\s+/)
    .map((word) => foldText(word).replace(IGNORED_PUNCTUATION, '').normalize('NFC'))
    .filter(Boolean);
}

/** `words` come from `listQueryWords`. Without any, nothing matches. */
export function hasEveryWord(text: string, words: readonly string[]): boolean {
  const foldedText = listQueryWords(text).join(' ').replace(SPACE_AFTER_NON_ASCII, '$1');
  return words.length > 0 && words.every((word) => foldedText.includes(word));
}

export function getResultDate({ record }: SearchResult): LocalDate {
  return 'localDate' in record ? record.localDate : record.date;
}

/** Newest first. A day's notes follow its entries. */
export function groupResultsByMonth(results: readonly SearchResult[]): SearchMonth[] {
  const months: SearchMonth[] = [];
  for (const result of [...results].sort(compareNewestFirst)) {
    const startDate = `${getResultDate(result).slice(0, 'YYYY-MM'.length)}-01`;
    const lastMonth = months.at(-1);
    if (lastMonth?.startDate === startDate) lastMonth.results.push(result);
    else months.push({ startDate, results: [result] });
  }
  return months;
}

function compareNewestFirst(first: SearchResult, second: SearchResult): number {
  const getTime = (result: SearchResult) =>
    isEntry(result) ? Date.parse(getEntryTime(result)) : 0;
  const dateOrder = getResultDate(second).localeCompare(getResultDate(first));
  return dateOrder || getTime(second) - getTime(first);
}
