import type { Collection, RecordOf } from '@/api/types';
import type { EntryCollection } from '@/domain/collections';
import { openSheet } from '@/stores/overlays';

import { openMealForm } from './meal/openMealForm';
import type { FormCollection } from './recordAppearances';
import type { EntryFormProps } from './useEntryEditor';
import { formatSummaryValue, type EntrySummary, type SummaryContext } from './useSummaryContext';
import { WaterForm } from './WaterForm';
import { WeightForm } from './WeightForm';
import { summarizeWorkout } from './workout/summarizeWorkout';
import { openWorkoutForm } from './workout/WorkoutForm';
import { openCycleDayForm } from '../cycle/openCycleDayForm';
import { DAILY_TYPES, type DailyCollection } from '../daily/dailyTypes';
import { openFastForm } from '../fasting/openFastForm';
import { openPromiseForm } from '../promises/openPromiseForm';

interface RecordType<C extends FormCollection> {
  openForm(props: { record: RecordOf<C> }): void;
  /** Returns the parts of a title that identifies `record` outside its own screen. */
  describe(record: RecordOf<C>, context: SummaryContext): string[];
}

interface EntryType<C extends EntryCollection> extends RecordType<C> {
  openForm(props: EntryFormProps<C>): void;
  summarize(record: RecordOf<C>, context: SummaryContext): EntrySummary;
}

function defineEntryType<C extends EntryCollection>(
  entryType: Omit<EntryType<C>, 'describe'>,
): EntryType<C> {
  return {
    ...entryType,
    describe(record, context) {
      const { t, format, today } = context;
      const summary = entryType.summarize(record, context);
      const date = format.formatRelativeDate(record.localDate, today);
      return [summary.title, ...summary.details, formatSummaryValue(summary, t), date];
    },
  };
}

function defineDailyType<C extends DailyCollection>(collection: C): RecordType<C> {
  return {
    openForm: ({ record }) => DAILY_TYPES[collection].openForm(record.date),
    describe: (record, context) => [
      context.t(`entries.types.${collection}`),
      context.format.formatDate(record.date),
      DAILY_TYPES[collection].describeValues(record, context),
    ],
  };
}

export const ENTRY_TYPES: { [C in EntryCollection]: EntryType<C> } = {
  meals: defineEntryType({
    openForm: openMealForm,
    summarize: (meal, { t, format, tracking }) => ({
      title: meal.description,
      details: [t(`entries.mealTypes.${meal.mealType}`)],
      value: tracking.calories ? format.formatNumber(meal.kcal) : '',
      unit: tracking.calories ? t('units.kcal') : '',
    }),
  }),
  workouts: defineEntryType({
    openForm: openWorkoutForm,
    summarize: summarizeWorkout,
  }),
  water: defineEntryType({
    openForm: (props) => openSheet(<WaterForm {...props} />),
    summarize: ({ glasses }, { t, format }) => ({
      title: t('entries.types.water'),
      details: [],
      value: format.formatNumber(glasses),
      unit: t('units.glasses', { count: glasses }),
    }),
  }),
  weights: defineEntryType({
    openForm: (props) => openSheet(<WeightForm {...props} />),
    summarize: ({ kg }, { t, format }) => ({
      title: t('entries.types.weights'),
      details: [],
      value: format.formatWeightValue(kg),
      unit: t(`units.${format.weightUnit.name}`),
    }),
  }),
};

/** The form and summary of each record type. The forms import `RECORD_APPEARANCES` themselves. */
export const RECORD_TYPES: { [C in FormCollection]: RecordType<C> } = {
  ...ENTRY_TYPES,
  fasts: {
    openForm: ({ record }) => openFastForm(record),
    describe: ({ startAt }, { t, fastFormat }) => [
      t('entries.types.fasts'),
      fastFormat.formatDayAndTime(startAt),
    ],
  },
  cycleDays: {
    openForm: ({ record }) => openCycleDayForm(record.date),
    describe: ({ date, flow, note }, { t, format }) => [
      t('entries.types.cycleDays'),
      format.formatDate(date),
      t(`cycle.flows.${flow}`),
      note ?? '',
    ],
  },
  moodDays: defineDailyType('moodDays'),
  measurements: defineDailyType('measurements'),
  healthDays: defineDailyType('healthDays'),
  promises: {
    openForm: ({ record }) => openPromiseForm(record),
    describe: ({ title }, { t }) => [t('entries.types.promises'), title],
  },
};

export function hasForm(collection: Collection): collection is FormCollection {
  return collection in RECORD_TYPES;
}
