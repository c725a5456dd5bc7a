// Searches the activity table and the exercise table.

import { foldText } from './text';

interface NamedRow {
  names: Record<string, string>;
  aliases: string[];
}

/** Folding a table's names on every keystroke is slow on a phone. */
const foldedNamesByRow = new WeakMap<NamedRow, string[]>();

/** Returns the exact matches, the prefix matches, and then the rows with every word of `query`. */
export function searchByName<Row extends NamedRow>(rows: readonly Row[], query: string): Row[] {
  const foldedQuery = foldText(query);
  const words = query.split(/\s+/).map(foldText);
  const filterRows = (isMatch: (name: string) => boolean) =>
    rows.filter((row) => listFoldedNames(row).some(isMatch));
  return [
    ...new Set([
      ...rows.filter((row) => hasName(row, query)),
      ...filterRows((name) => name.startsWith(foldedQuery)),
      ...filterRows((name) => words.every((word) => name.includes(word))),
    ]),
  ];
}

/** Whether `text` is a name or an alias of `row`, or its plural. */
export function hasName(row: NamedRow, text: string): boolean {
  const foldedText = foldText(text);
  return listFoldedNames(row).some((name) => name === foldedText || `${name}s` === foldedText);
}

export function listNames(row: NamedRow): string[] {
  return [...Object.values(row.names), ...row.aliases];
}

function listFoldedNames(row: NamedRow): string[] {
  const names = foldedNamesByRow.get(row) ?? listNames(row).map(foldText);
  foldedNamesByRow.set(row, names);
  return names;
}
