import isDeepEqual from 'fast-deep-equal';

import { bounds } from '@/api/generated/bounds';
import type { Collection, Meal, RecordOf } from '@/api/types';

import type { RecordCardData } from './cards';
import { pairItems, revertItemChanges } from './itemChanges';
import { describeItems } from '../entries/mealItems';
import { sumNutrients } from '../entries/nutrients';

/**
 * `updated` has a change that Revert can undo. `settled` has nothing left to undo: the change was
 * reverted or overwritten, nothing differed, or the user kept the record.
 */
export type CardState = 'saved' | 'updated' | 'settled' | 'draft' | 'deleteRequested' | 'removed';

type StoredRecord = RecordOf<Collection>;
type FieldValues = Record<string, unknown>;

export function getCardState(card: RecordCardData, record: StoredRecord): CardState {
  if (record.deletedAt) return 'removed';
  // Any later write, Keep included, answers the request.
  if (card.outcome === 'delete_requested' && card.previousValues?.updatedAt === record.updatedAt) {
    return 'deleteRequested';
  }
  if ('isDraft' in record && record.isDraft) return 'draft';
  if (card.outcome === 'created') return 'saved';
  return canRevert(card, record) ? 'updated' : 'settled';
}

export function canRevert(card: RecordCardData, record: StoredRecord): boolean {
  return !isDeepEqual(revertChange(card, record), record);
}

/** Returns `record` without the card's change. A field that was edited again keeps its value. */
export function revertChange<R extends StoredRecord>(card: RecordCardData, record: R): R {
  const { previousValues, newValues } = card;
  if (card.outcome !== 'updated' || !previousValues) return record;
  const { updatedAt, revision } = record;
  if (!newValues) return { ...record, ...previousValues, updatedAt, revision };

  const storedValues: FieldValues = record;
  const revertibleEntries = Object.entries(previousValues).filter(([field]) =>
    isDeepEqual(storedValues[field], newValues[field]),
  );
  const reverted = { ...record, ...Object.fromEntries(revertibleEntries), updatedAt, revision };
  const hasLaterItemChange =
    'items' in newValues && !isDeepEqual(storedValues.items, newValues.items);
  if (!hasLaterItemChange) return reverted;
  return { ...reverted, ...revertMealItems(record as Meal, previousValues, newValues) };
}

/** Returns the items of `meal` without one change, and the fields that derive from them. */
function revertMealItems(meal: Meal, before: Partial<Meal>, after: Partial<Meal>): Partial<Meal> {
  const items = revertItemChanges(meal.items, pairItems(before.items ?? [], after.items ?? []));
  if (items.length === 0 || isDeepEqual(items, meal.items)) {
    return { description: meal.description, ...sumNutrients([meal]) };
  }
  const { maxLength } = bounds.MealWrite.description;
  const isNamedByItems = meal.description === describeItems(meal.items, maxLength);
  const totals = sumNutrients(items);
  return {
    ...totals,
    kcal: Math.round(totals.kcal),
    items,
    description: isNamedByItems ? describeItems(items, maxLength) : meal.description,
  };
}
