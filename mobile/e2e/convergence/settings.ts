import type { Schemas } from '@/api/types';

type Choices<Patch> = {
  [Name in Exclude<keyof Patch, 'updatedAt'>]: Exclude<Patch[Name], undefined>[];
};

export const ACCOUNT_CHOICES: Choices<Schemas['AccountPatch']> = {
  displayName: ['Mina', 'Sol', null],
  coachTone: ['warm', 'energetic', 'plain'],
  locale: ['en', 'es', 'ko', 'ja'],
  region: ['US', 'KR', null],
  units: ['metric', 'imperial'],
  firstWeekday: [1, 6, 7],
  timezone: ['UTC', 'Europe/Madrid', 'America/New_York'],
  coachNotifications: [true, false],
  reportNotifications: [true, false],
  dayStartHour: [0, 3, 6],
  periodReminder: [true, false],
  fertileWindowHidden: [true, false],
  mealTracking: [true, false],
  calorieTracking: [true, false],
  weightTracking: [true, false],
  workoutTracking: [true, false],
  waterTracking: [true, false],
  moodTracking: [true, false],
  sleepTracking: [true, false],
  stepTracking: [true, false],
  fastingTracking: [true, false],
};

export const PROFILE_CHOICES: Choices<Schemas['ProfilePatch']> = {
  sex: ['female', 'male'],
  birthYear: [1980, 1990, 2000],
  heightCm: [160, 170, 180],
  goalWeightKg: [62, 66, 70],
  bodyType: ['average', 'slim'],
  activityLevel: ['light', 'moderate'],
  preferences: [[], ['track_cycle']],
  cycleTracking: [true, false],
  cycleHidden: [true, false],
  cyclePredictionsPaused: [true, false],
  fastingPlan: ['16:8', '18:6'],
  fastingStartTime: ['19:00', '20:00', null],
  fastingNoteAccepted: [true, false],
  targetOfferAnsweredOn: ['2027-01-03', '2027-01-10'],
  calorieTarget: [1800, 2000, 2200],
  waterTargetGlasses: [6, 8, 10],
  proteinTargetG: [120, 150, null],
  fatTargetG: [50, 70, null],
  glassMl: [200, 250, 300],
};
