import type { Account } from '@/api/types';

/** The account's switches. The cycle's switch is the profile's `cycleTracking`. */
export const DEFAULT_TRACKING_SETTINGS = {
  mealTracking: true,
  calorieTracking: true,
  weightTracking: true,
  workoutTracking: true,
  waterTracking: true,
  moodTracking: true,
  sleepTracking: true,
  stepTracking: true,
  fastingTracking: true,
};

/** Whether each topic is shown. A hidden topic keeps its records. */
export interface Tracking {
  meals: boolean;
  /** Every kcal and macronutrient figure, a workout's too. It is false while `meals` is. */
  calories: boolean;
  /** Includes body measurements and the goal weight. */
  weight: boolean;
  workouts: boolean;
  water: boolean;
  mood: boolean;
  sleep: boolean;
  steps: boolean;
  fasting: boolean;
  cycle: boolean;
}

export function getTracking(account: Account): Tracking {
  return {
    meals: account.mealTracking,
    calories: account.mealTracking && account.calorieTracking,
    weight: account.weightTracking,
    workouts: account.workoutTracking,
    water: account.waterTracking,
    mood: account.moodTracking,
    sleep: account.sleepTracking,
    steps: account.stepTracking,
    fasting: account.fastingTracking,
    cycle: account.profile?.cycleTracking ?? false,
  };
}
