import type { Schemas } from '@/api/types';

import { foldText } from '../text';

export type Activity = Schemas['ActivityRead'];

const WORD_SEPARATORS = /[\s,.()]+/g;
/** Korean and Japanese put a modifier before a noun without a space. */
const UNSPACED_SCRIPT = /^[\u1100-\ud7af]/;

/** Returns the activities with a name or alias that contains `query`, prefix matches first. */
export function searchActivities(activities: readonly Activity[], query: string): Activity[] {
  const foldedQuery = foldText(query);
  const prefixMatches = activities.filter((activity) =>
    listFoldedNames(activity).some((name) => name.startsWith(foldedQuery)),
  );
  const substringMatches = activities.filter((activity) =>
    listFoldedNames(activity).some((name) => name.includes(foldedQuery)),
  );
  return [...new Set([...prefixMatches, ...substringMatches])];
}

/** Returns the activity with `name` as a name or alias, or else the one that `name` contains. */
export function findActivity(activities: readonly Activity[], name: string): Activity | undefined {
  const findByName = (text: string) =>
    activities.find((activity) => listFoldedNames(activity).includes(foldText(text)));
  const containedName = findContainedName(name, activities.flatMap(listNames));
  return findByName(name) ?? (containedName ? findByName(containedName) : undefined);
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

function listNames(activity: Activity): string[] {
  return [...Object.values(activity.names), ...activity.aliases];
}

function listFoldedNames(activity: Activity): string[] {
  return listNames(activity).map(foldText);
}
