import { randomUUID } from 'node:crypto';

import { readData, type ApiClient } from '@/api/client';
import type { Schemas } from '@/api/types';

import { START_TIME } from './fixtures';

type MealFields = Pick<Schemas['MealWrite'], 'description' | 'kcal'> &
  Partial<Schemas['MealWrite']>;

/** Stores a meal, which defaults to yesterday's dinner. */
export async function arrangeMeal(api: ApiClient, fields: MealFields): Promise<void> {
  const body = {
    eatenAt: '2027-01-10T00:00:00.000Z',
    mealType: 'dinner' as const,
    timezone: 'America/New_York',
    updatedAt: START_TIME,
    ...fields,
  };
  await readData(api.PUT('/entries/meals/{id}', { params: { path: { id: randomUUID() } }, body }));
}
