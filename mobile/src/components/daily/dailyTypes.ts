import type { RecordOf } from '@/api/types';
import type { LocalDate } from '@/domain/dates';

import type { SummaryContext } from '../entries/useSummaryContext';
import { describeHealthDay } from '../health/describeHealthDay';
import { openHealthDayForm } from '../health/HealthDayForm';
import { describeMeasurement } from '../measurements/formatMeasurement';
import { openMeasurementForm } from '../measurements/MeasurementForm';
import { describeMoodDay } from '../mood/describeMoodDay';
import { openMoodForm } from '../mood/MoodForm';

export type DailyCollection = 'moodDays' | 'measurements' | 'healthDays';

interface DailyType<C extends DailyCollection> {
  openForm(date: LocalDate): void;
  describeValues(record: RecordOf<C>, context: SummaryContext): string;
}

/** The record types that share `DailyFormLayout` and one chat card. */
export const DAILY_TYPES: { [C in DailyCollection]: DailyType<C> } = {
  moodDays: { openForm: openMoodForm, describeValues: (day, { t }) => describeMoodDay(day, t) },
  measurements: { openForm: openMeasurementForm, describeValues: describeMeasurement },
  healthDays: { openForm: openHealthDayForm, describeValues: describeHealthDay },
};
