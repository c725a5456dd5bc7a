import { randomUUID } from 'node:crypto';

import type { Account, Meal, Message, Report, Schemas, Water, Weight, Workout } from '@/api/types';
import { ENTRY_COLLECTIONS, mapCollections } from '@/domain/collections';
import { DEFAULT_TRACKING_SETTINGS } from '@/domain/profile/tracking';
import type { DailyPromise, PromiseCheck } from '@/domain/promises/promises';
import { deriveDailyId } from '@/domain/records';
import type { WorkoutExercise } from '@/domain/strength/exercises';
import type { ExerciseSet } from '@/domain/strength/sets';
import { EVERY_WEEKDAY } from '@/domain/weekdays';

/** The system time at the start of every test. */
export const NOW = '2027-01-10T12:00:00.000Z';
export const TODAY = '2027-01-10';

export const PRO_MAX_ENTITLEMENT: Account['entitlement'] = {
  tier: 'promax',
  trialActive: false,
  scheduledTier: null,
  periodEndsAt: null,
  expiresAt: null,
  features: ['coaching', 'fasting', 'full_history', 'mission_alarms', 'recommendations', 'reports'],
};

/** Leaves sleep, mood and the cycle on. */
export const WELLBEING_SETTINGS: Partial<Account> = {
  mealTracking: false,
  calorieTracking: false,
  weightTracking: false,
  workoutTracking: false,
  waterTracking: false,
  stepTracking: false,
  fastingTracking: false,
};

/** An onboarded, consenting Basic account. */
export function buildAccount(overrides: Partial<Account> = {}): Account {
  return {
    id: randomUUID(),
    revision: 1,
    settingsUpdatedAt: null,
    email: 'mina@example.com',
    displayName: null,
    coachTone: 'warm',
    createdAt: NOW,
    locale: 'en',
    region: 'US',
    units: 'metric',
    timezone: 'UTC',
    firstWeekday: 7,
    hasAiConsent: true,
    coachNotifications: true,
    reportNotifications: true,
    dayStartHour: 0,
    dayStartChanges: [],
    periodReminder: false,
    fertileWindowHidden: false,
    ...DEFAULT_TRACKING_SETTINGS,
    entitlement: {
      tier: 'basic',
      trialActive: false,
      expiresAt: null,
      scheduledTier: null,
      periodEndsAt: null,
      features: [],
    },
    aiUsage: { date: TODAY, limit: 15, remaining: 15 },
    targets: {
      calorieTarget: 2000,
      waterTargetGlasses: 8,
      glassMl: 250,
      proteinTargetG: null,
      fatTargetG: null,
      proteinG: 100,
      carbsG: 250,
      fatG: 67,
    },
    profile: buildProfile(),
    ...overrides,
  };
}

export function buildProfile(
  overrides: Partial<Schemas['ProfileRead']> = {},
): Schemas['ProfileRead'] {
  return {
    sex: 'female',
    birthYear: 1994,
    heightCm: 166,
    startWeightKg: 68,
    goalWeightKg: 64,
    bodyType: 'average',
    activityLevel: 'light',
    preferences: [],
    cycleTracking: false,
    cycleHidden: false,
    cyclePredictionsPaused: false,
    fastingPlan: '16:8',
    fastingStartTime: null,
    targetOfferAnsweredOn: null,
    fastingNoteAccepted: false,
    ...overrides,
  };
}

export const NO_STATS_RECORDS = mapCollections(
  [...ENTRY_COLLECTIONS, 'fasts', 'healthDays'],
  () => [],
);

export function buildSyncColumns() {
  return { id: randomUUID() as string, updatedAt: NOW, deletedAt: null, revision: 1 };
}

function buildEntryColumns() {
  return {
    ...buildSyncColumns(),
    timezone: 'UTC',
    localDate: TODAY,
    source: 'form' as const,
    isDraft: false,
  };
}

export function buildWater(overrides: Partial<Water> = {}): Water {
  return { ...buildEntryColumns(), at: NOW, glasses: 1, ...overrides };
}

export function buildWeight(overrides: Partial<Weight> = {}): Weight {
  return { ...buildEntryColumns(), at: NOW, kg: 65, ...overrides };
}

export function buildMeal(overrides: Partial<Meal> = {}): Meal {
  return {
    ...buildEntryColumns(),
    eatenAt: NOW,
    mealType: 'lunch',
    description: 'Bibimbap',
    kcal: 562,
    proteinG: 24,
    carbsG: 78,
    fatG: 17,
    sugarG: 8,
    fiberG: 6,
    sodiumMg: null,
    items: [],
    photoId: null,
    ...overrides,
  };
}

export function buildWorkout(overrides: Partial<Workout> = {}): Workout {
  return {
    ...buildEntryColumns(),
    at: NOW,
    activity: 'Running',
    activityId: 'running',
    durationMin: 30,
    isDurationEstimated: false,
    distanceKm: null,
    sets: null,
    reps: null,
    met: 8,
    bodyWeightKg: 70,
    kcalBurned: 280,
    isKcalComputed: true,
    exercises: null,
    ...overrides,
  };
}

export function buildMessage(overrides: Partial<Message> = {}): Message {
  return {
    ...buildSyncColumns(),
    role: 'assistant',
    text: 'Nice work.',
    createdAt: NOW,
    photoId: null,
    photoUrl: null,
    cards: [],
    entryIds: [],
    suggestions: [],
    actions: [],
    ...overrides,
  };
}

export function buildReport(overrides: Partial<Report> = {}): Report {
  return {
    ...buildSyncColumns(),
    date: TODAY,
    body: 'You ran for half an hour.\n\nMeals stayed close to your target.',
    suggestion: 'Fill a bottle before lunch.',
    readAt: null,
    figures: {
      mealCount: 3,
      kcalIn: 1840,
      calorieTarget: 2000,
      workoutMin: 30,
      glasses: null,
      waterTargetGlasses: 8,
      fastingHours: null,
      steps: null,
      hasWeightEntry: false,
      keptPromiseCount: 0,
      weekWorkoutCount: 3,
      weekLoggedDayCount: 6,
    },
    ...overrides,
  };
}

/** A daily alarm without a mission, at 22:00. */
export function buildPromise(overrides: Partial<DailyPromise> = {}): DailyPromise {
  return {
    ...buildSyncColumns(),
    title: 'Stretch',
    time: '22:00',
    isAnyTime: false,
    repeatDays: EVERY_WEEKDAY,
    timesPerWeek: null,
    startDate: '2026-01-01',
    alarm: true,
    mission: 'none',
    active: true,
    goalId: null,
    pastSchedules: [],
    alarmChangedAt: null,
    ...overrides,
  };
}

export function buildPromiseCheck(
  promise: DailyPromise,
  { date = TODAY, ...overrides }: Partial<PromiseCheck> = {},
): PromiseCheck {
  return {
    ...buildSyncColumns(),
    id: deriveDailyId(promise.id, 'promiseChecks', date),
    promiseId: promise.id,
    date,
    doneAt: NOW,
    isRest: false,
    streak: 1,
    ...overrides,
  };
}

export function buildRecordCard(
  overrides: Partial<Schemas['MessageCard']> = {},
): Schemas['MessageCard'] {
  return {
    kind: 'record',
    outcome: 'created',
    collection: 'water',
    recordId: null,
    additionalRecordIds: [],
    confidence: null,
    previousValues: null,
    newValues: null,
    copiedFromDate: null,
    missingField: null,
    statedVolumeMl: null,
    searchedDate: null,
    choice: null,
    error: null,
    ...overrides,
  };
}

export function buildSet(overrides: Partial<ExerciseSet> = {}): ExerciseSet {
  return { reps: 8, seconds: null, loadKg: 60, isWarmUp: false, ...overrides };
}

export function buildExercise(overrides: Partial<WorkoutExercise> = {}): WorkoutExercise {
  return {
    exerciseId: 'bench_press',
    name: 'Bench press',
    muscleGroup: 'chest',
    sets: [buildSet(), buildSet(), buildSet()],
    ...overrides,
  };
}
