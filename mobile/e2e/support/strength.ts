import { subDays } from 'date-fns/subDays';
import { randomUUID } from 'node:crypto';

import { readData, type ApiClient } from '@/api/client';
import type { WorkoutExercise } from '@/domain/strength/exercises';
import { buildExercise, buildSet, buildWorkout } from '@test/builders';

import { START_TIME } from './fixtures';
import type { Phone } from './Phone';

/** Three sets of 8 reps. */
export function buildLift(exerciseId: string, loadKg: number): WorkoutExercise {
  const set = buildSet({ loadKg });
  return buildExercise({ exerciseId, name: exerciseId, sets: [set, set, set] });
}

export async function storeWorkout(api: ApiClient, daysAgo: number, exercises: WorkoutExercise[]) {
  const at = subDays(START_TIME, daysAgo).toISOString();
  const body = buildWorkout({
    id: randomUUID(),
    activity: 'Push day',
    at,
    updatedAt: at,
    isDurationEstimated: true,
    exercises,
  });
  await readData(api.PUT('/entries/workouts/{id}', { params: { path: { id: body.id } }, body }));
}

export async function openWorkoutForm(phone: Phone): Promise<void> {
  await phone.openQuickAdd();
  await phone.getButton(phone.t('entries.types.workouts'), phone.getSheet()).click();
}

export async function addExercise(phone: Phone, query: string): Promise<void> {
  const { t } = phone;
  const sheet = phone.getSheet();
  await phone.getButton(t('strength.addExercise')).click();
  await sheet.getByRole('textbox', { name: t('strength.exercise') }).fill(query);
  // The first two buttons close the sheet and go back.
  await sheet.getByRole('button').nth(2).click();
}
