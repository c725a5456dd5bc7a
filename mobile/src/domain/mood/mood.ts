import type { RecordOf, Schemas } from '@/api/types';

export type MoodDay = RecordOf<'moodDays'>;
export type Mood = Schemas['Mood'];
export type Symptom = Schemas['Symptom'];

/** From worst to best. */
export const MOODS = ['awful', 'low', 'okay', 'good', 'great'] as const satisfies readonly Mood[];

export const SYMPTOMS = [
  'tired',
  'headache',
  'cramps',
  'bloated',
  'sore',
  'stressed',
  'cravings',
  'nausea',
  'poor_sleep',
  'energetic',
] as const satisfies readonly Symptom[];

export function toggleSymptom(symptoms: readonly Symptom[], toggled: Symptom): Symptom[] {
  return SYMPTOMS.filter((symptom) => symptoms.includes(symptom) !== (symptom === toggled));
}
