import isDeepEqual from 'fast-deep-equal';

import type { MealItem } from '../entries/mealItems';

/** One item before and after a change. An added item has no `before`, a removed one no `after`. */
export interface ItemChange {
  before?: MealItem;
  after?: MealItem;
}

/** Pairs items by name, equal ones first. The result has `after`'s order, then removed items. */
export function pairItems(before: readonly MealItem[], after: readonly MealItem[]): ItemChange[] {
  const unpairedItems = [...before];
  function takeItem(isMatch: (item: MealItem) => boolean): MealItem | undefined {
    const index = unpairedItems.findIndex(isMatch);
    return index < 0 ? undefined : unpairedItems.splice(index, 1)[0];
  }
  const equalItems = after.map((item) => takeItem((other) => isDeepEqual(other, item)));
  const pairs = after.map((item, index) => ({
    before: equalItems[index] ?? takeItem(({ name }) => name === item.name),
    after: item,
  }));
  return [...pairs, ...unpairedItems.map((item) => ({ before: item }))];
}

/** Undoes `changes` in `items`. An item that was edited again keeps its later values. */
export function revertItemChanges(
  items: readonly MealItem[],
  changes: readonly ItemChange[],
): MealItem[] {
  const revertedItems = [...items];
  for (const { before, after } of changes) {
    if (after) {
      const index = revertedItems.findIndex((item) => isDeepEqual(item, after));
      if (index >= 0) revertedItems.splice(index, 1, ...(before ? [before] : []));
    } else if (before && !items.some(({ name }) => name === before.name)) {
      revertedItems.push(before);
    }
  }
  return revertedItems;
}
