import type { TFunction } from 'i18next';

import type { MoodDay } from '@/domain/mood/mood';
import { joinDetails } from '@/domain/text';

/** Returns the mood and the symptoms, or the note of a day that has neither. */
export function describeMoodDay({ mood, symptoms, note }: MoodDay, t: TFunction): string {
  const symptomNames = symptoms.map((symptom) => t(`mood.symptoms.${symptom}`));
  return joinDetails([mood && t(`mood.moods.${mood}`), ...symptomNames]) || (note ?? '');
}
