import type { Schemas } from '@/api/types';

import { hasName, listNames, searchByName } from '../nameSearch';

export type Activity = Schemas['ActivityRead'];

const WORD_SEPARATORS = /[\s,.()]+/g;
/** Korean and Japanese put a modifier before a noun without a space. */
const UNSPACED_SCRIPT = /^[\u1100-\ud7af]/;

/** Returns the activity with `name` as a name or alias, or else the one that `name` contains. */
export function findActivity(activities: readonly Activity[], name: string): Activity | undefined {
  const findByName = (text: string) => activities.find((activity) => hasName(activity, text));
  const containedName = findContainedName(name, activities.flatMap(listNames));
  return findByName(name) ?? (containedName ? findByName(containedName) : undefined);
}

/** Returns the matches of `text`. Without any, returns all, with the one that `text` contains first. */
export function suggestActivities(activities: readonly Activity[], text: string): Activity[] {
  const matches = searchByName(activities, text);
  if (matches.length > 0) return matches;
  const contained = findActivity(activities, text);
  return contained ? [...new Set([contained, ...activities])] : [...activities];
}

/** Returns the longest of `knownNames` that `name` has as whole words. */
export function findContainedName(name: string, knownNames: readonly string[]): string | null {
  const padWords = (text: string) =>
    ` ${text.normalize('NFKC').toLowerCase().replace(WORD_SEPARATORS, ' ')} `;
  const paddedName = padWords(name);
  const matches = knownNames.filter((knownName) => {
    const words = padWords(knownName);
    return paddedName.includes(UNSPACED_SCRIPT.test(knownName) ? words.trimStart() : words);
  });
  return matches.sort((first, second) => second.length - first.length)[0] ?? null;
}

/** A built-in name is shown in `locale`. The user's own words stay. */
export function localizeActivityName(
  activities: readonly Activity[],
  name: string,
  locale: string,
): string {
  const activity = activities.find(({ names }) => Object.values(names).includes(name));
  return activity?.names[locale] ?? name;
}
