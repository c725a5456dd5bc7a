import { FACT_OVERHEAD_BYTES, MAX_PINNED_FACT_BYTES } from '@/api/generated/constants';
import type { RecordOf } from '@/api/types';

export type Memory = RecordOf<'memories'>;
export type MemoryCategory = Memory['category'];

/** A memory that the first release stored on the device has no category. */
interface CategorizedFact {
  fact: string;
  category?: MemoryCategory;
}

export const SELECTABLE_CATEGORIES = [
  'allergy',
  'condition',
  'injury',
  'medication',
  'diet',
  'other',
] as const satisfies MemoryCategory[];

export function getCategory({ category }: Pick<CategorizedFact, 'category'>): MemoryCategory {
  return category ?? 'unclassified';
}

export function isPinned(memory: Pick<CategorizedFact, 'category'>): boolean {
  return memory.category !== 'other';
}

/** The server has the same rule; see contract/fact-bytes.json. */
export function countFactBytes(facts: string[]): number {
  return new TextEncoder().encode(facts.join('')).length + facts.length * FACT_OVERHEAD_BYTES;
}

/** Unclassified facts can already exceed the limit, so a change that adds no bytes fits. */
export function fitsPinnedLimit(before: CategorizedFact[], after: CategorizedFact[]): boolean {
  return countPinnedBytes(after) <= Math.max(MAX_PINNED_FACT_BYTES, countPinnedBytes(before));
}

function countPinnedBytes(memories: CategorizedFact[]): number {
  return countFactBytes(memories.filter(isPinned).map(({ fact }) => fact));
}
