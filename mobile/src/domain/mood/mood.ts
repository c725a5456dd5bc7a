import type { RecordOf, Schemas } from '@/api/types';

import type { DateRange } from '../stats/periods';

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

export interface SymptomCount {
  symptom: Symptom;
  dayCount: number;
}

/** Returns the symptoms that `days` have, most frequent first. */
export function countSymptoms(days: readonly MoodDay[]): SymptomCount[] {
  return SYMPTOMS.map((symptom) => ({
    symptom,
    dayCount: days.filter((day) => day.symptoms.includes(symptom)).length,
  }))
    .filter(({ dayCount }) => dayCount > 0)
    .sort((first, second) => second.dayCount - first.dayCount);
}

/** Returns undefined for a tie, and if `days` have no mood. */
export function findMostFrequentMood(days: readonly MoodDay[]): Mood | undefined {
  const dayCounts = MOODS.map((mood) => days.filter((day) => day.mood === mood).length);
  const maxDayCount = Math.max(...dayCounts);
  const moods = MOODS.filter((_, index) => dayCounts[index] === maxDayCount);
  return moods.length === 1 ? moods[0] : undefined;
}

export function selectDaysInRanges(
  days: readonly MoodDay[],
  ranges: readonly DateRange[],
): MoodDay[] {
  return days.filter(({ date }) => ranges.some(({ start, end }) => start <= date && date <= end));
}
