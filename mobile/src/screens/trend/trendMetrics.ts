import type { ParseKeys } from 'i18next';

import { openNewEntryForm } from '@/components/entries/openEntryForm';
import { RECORD_APPEARANCES } from '@/components/entries/recordAppearances';
import { HEALTH_APPEARANCES } from '@/components/health/healthAppearances';
import { openHealthDayForm } from '@/components/health/HealthDayForm';
import { openMeasurementForm } from '@/components/measurements/MeasurementForm';
import { openMoodForm } from '@/components/mood/MoodForm';
import type { IconName } from '@/components/ui/Icon';
import type { LocalDate } from '@/domain/dates';
import type { TrendMetric } from '@/domain/stats/trends';
import type { Area } from '@/theme/palettes';

interface TrendDefinition {
  area: Area;
  icon: IconName;
  titleKey: ParseKeys;
  /** What the response's `value` is. */
  summary: 'mean' | 'total' | 'last';
  /** `date` defaults to today. Null if the metric is recorded on a screen of its own. */
  openForm: ((date?: LocalDate) => void) | null;
}

const NUTRIENT = {
  ...RECORD_APPEARANCES.meals,
  summary: 'mean',
  openForm: (date?: LocalDate) => openNewEntryForm('meals', date),
} as const;

const MEASUREMENT = {
  ...RECORD_APPEARANCES.measurements,
  summary: 'last',
  openForm: openMeasurementForm,
} as const;

const HEALTH_READING = { summary: 'mean', openForm: openHealthDayForm } as const;

export const TREND_METRICS = {
  kcal: { ...NUTRIENT, titleKey: 'entries.fields.kcal' },
  protein: { ...NUTRIENT, titleKey: 'entries.fields.protein' },
  carbs: { ...NUTRIENT, titleKey: 'entries.fields.carbs' },
  fat: { ...NUTRIENT, titleKey: 'entries.fields.fat' },
  workout_minutes: {
    ...RECORD_APPEARANCES.workouts,
    titleKey: 'stats.workouts',
    summary: 'total',
    openForm: (date?: LocalDate) => openNewEntryForm('workouts', date),
  },
  water: {
    ...RECORD_APPEARANCES.water,
    titleKey: 'entries.types.water',
    summary: 'mean',
    openForm: (date?: LocalDate) => openNewEntryForm('water', date),
  },
  weight: {
    ...RECORD_APPEARANCES.weights,
    titleKey: 'entries.types.weights',
    summary: 'last',
    openForm: (date?: LocalDate) => openNewEntryForm('weights', date),
  },
  fasting_hours: {
    ...RECORD_APPEARANCES.fasts,
    titleKey: 'entries.types.fasts',
    summary: 'mean',
    openForm: null,
  },
  steps: { ...HEALTH_READING, ...HEALTH_APPEARANCES.steps, titleKey: 'health.steps' },
  sleep: { ...HEALTH_READING, ...HEALTH_APPEARANCES.sleep, titleKey: 'health.sleep' },
  mood: {
    ...RECORD_APPEARANCES.moodDays,
    titleKey: 'entries.types.moodDays',
    summary: 'mean',
    openForm: openMoodForm,
  },
  waist: { ...MEASUREMENT, titleKey: 'measurements.waistCm' },
  hips: { ...MEASUREMENT, titleKey: 'measurements.hipsCm' },
  body_fat: { ...MEASUREMENT, titleKey: 'measurements.bodyFatPercent' },
} as const satisfies Record<TrendMetric, TrendDefinition>;

/** Any other metric is drawn as bars. */
export function isLineMetric(metric: TrendMetric): boolean {
  return TREND_METRICS[metric].summary === 'last' || metric === 'mood';
}
