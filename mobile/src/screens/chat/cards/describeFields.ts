import type { RecordOf } from '@/api/types';
import type { FormCollection } from '@/components/entries/recordAppearances';
import type { SummaryContext } from '@/components/entries/useSummaryContext';
import { formatMeasurement } from '@/components/measurements/formatMeasurement';
import { MEASUREMENT_NAMES } from '@/domain/measurements/measurements';
import type { PromiseFields } from '@/domain/promises/promises';
import { joinDetails } from '@/domain/text';

interface FieldContext extends SummaryContext {
  describeSchedule(promise: PromiseFields): string;
}

/** A field's label, and its value if it has one. */
type FieldText = [label: string, value: string | null];

function describeTime(
  { localDate, timezone }: { localDate: string; timezone: string },
  instant: string,
  { t, format, today }: FieldContext,
): FieldText[] {
  return [
    [t('cards.fields.date'), format.formatRelativeDate(localDate, today)],
    [t('cards.fields.time'), format.formatTime(instant, timezone)],
  ];
}

/**
 * The fields whose change a card lists, in a fixed order. An entry's main value is not among
 * them, because the footer shows its previous value.
 */
export const FIELD_DESCRIBERS: {
  [C in FormCollection]: (record: RecordOf<C>, context: FieldContext) => FieldText[];
} = {
  meals(meal, context) {
    const { t } = context;
    return [
      [t('entries.types.meals'), t(`entries.mealTypes.${meal.mealType}`)],
      ...describeTime(meal, meal.eatenAt, context),
    ];
  },
  workouts(workout, context) {
    const { t, format } = context;
    const { durationMin, distanceKm, sets, reps } = workout;
    return [
      [t('entries.fields.activity'), workout.activity],
      [t('entries.fields.duration'), durationMin ? format.formatDuration(durationMin) : null],
      [t('entries.fields.distance'), distanceKm ? format.formatDistance(distanceKm) : null],
      [t('entries.fields.sets'), sets ? format.formatNumber(sets) : null],
      [t('entries.fields.reps'), reps ? format.formatNumber(reps) : null],
      ...describeTime(workout, workout.at, context),
    ];
  },
  water: (water, context) => describeTime(water, water.at, context),
  weights: (weight, context) => describeTime(weight, weight.at, context),
  fasts: ({ plan, startAt, endAt }, { t, fastFormat }) => [
    [t('cards.fields.plan'), plan],
    [t('cards.fields.start'), fastFormat.formatDayAndTime(startAt)],
    [t('cards.fields.end'), endAt && fastFormat.formatDayAndTime(endAt)],
  ],
  cycleDays: ({ flow, note }, { t }) => [
    [t('cards.fields.flow'), t(`cycle.flows.${flow}`)],
    [t('cards.fields.note'), note],
  ],
  moodDays: ({ mood, symptoms, note }, { t }) => [
    [t('entries.types.moodDays'), mood && t(`mood.moods.${mood}`)],
    [
      t('mood.symptomsField'),
      joinDetails(symptoms.map((name) => t(`mood.symptoms.${name}`))) || null,
    ],
    [t('cards.fields.note'), note],
  ],
  measurements: (measurement, context) =>
    MEASUREMENT_NAMES.map((name) => {
      const value = measurement[name];
      const text = value === null ? null : formatMeasurement(name, value, context);
      return [context.t(`measurements.${name}`), text];
    }),
  healthDays: ({ steps, sleepMin }, { t, format }) => [
    [t('health.steps'), steps === null ? null : format.formatNumber(steps)],
    [t('health.sleep'), sleepMin === null ? null : format.formatDuration(sleepMin)],
  ],
  promises: (promise, { t, describeSchedule }) => [
    [t('cards.fields.name'), promise.title],
    [t('cards.fields.schedule'), describeSchedule(promise)],
    [t('cards.fields.alarm'), t(promise.alarm ? 'cards.on' : 'cards.off')],
    [t('cards.fields.mission'), t(`missions.names.${promise.mission}`)],
    [t('cards.fields.status'), t(promise.active ? 'cards.active' : 'cards.paused')],
  ],
};
