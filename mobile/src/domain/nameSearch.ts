// Searches the activity table and the exercise table.

import { foldText } from './text';

interface NamedRow {
  names: Record<string, string>;
  aliases: string[];
}

interface FoldedName {
  text: string;
  words: string[];
}

/** Such a word occurs inside unrelated ones, like "run" in "crunches". */
const SHORT_LATIN_WORD = /^[a-z]{1,3}$/;

/** Folding a table's names on every keystroke is slow on a phone. */
const foldedNamesByRow = new WeakMap<NamedRow, FoldedName[]>();

/** Returns the exact matches, the prefix matches, and then the rows with every word of `query`. */
export function searchByName<Row extends NamedRow>(rows: readonly Row[], query: string): Row[] {
  const foldedQuery = foldText(query);
  const words = query.split(/\s+/).map(foldText);
  const filterRows = (isMatch: (name: FoldedName) => boolean) =>
    rows.filter((row) => listFoldedNames(row).some(isMatch));
  return [
    ...new Set([
      ...rows.filter((row) => hasName(row, query)),
      ...filterRows((name) => name.text.startsWith(foldedQuery)),
      ...filterRows((name) => words.every((word) => hasWord(name, word))),
    ]),
  ];
}

/** Whether `text` is a name or an alias of `row`, or its plural. */
export function hasName(row: NamedRow, text: string): boolean {
  const foldedText = foldText(text);
  return listFoldedNames(row).some(
    (name) => name.text === foldedText || `${name.text}s` === foldedText,
  );
}

export function listNames(row: NamedRow): string[] {
  return [...Object.values(row.names), ...row.aliases];
}

function hasWord(name: FoldedName, queryWord: string): boolean {
  return SHORT_LATIN_WORD.test(queryWord)
    ? name.words.some((word) => word.startsWith(queryWord))
    : name.text.includes(queryWord);
}

function foldName(name: string): FoldedName {
  return { text: foldText(name), words: name.split(/[\s(-]+/).map(foldText) };
}

function listFoldedNames(row: NamedRow): FoldedName[] {
  const names = foldedNamesByRow.get(row) ?? listNames(row).map(foldName);
  foldedNamesByRow.set(row, names);
  return names;
}
