import type { EntryCollection } from '@/domain/collections';
import type { LocalDate } from '@/domain/dates';
import type { Entry } from '@/domain/entries/entries';

import { ENTRY_TYPES } from './recordTypes';

/** `date` defaults to today. */
export function openNewEntryForm(collection: EntryCollection, date?: LocalDate): void {
  ENTRY_TYPES[collection].openForm({ date });
}

export function openEntryForm<C extends EntryCollection>({ collection, record }: Entry<C>): void {
  ENTRY_TYPES[collection].openForm({ record });
}
