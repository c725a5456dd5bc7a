// An offline preview of the server's rule. Both sides are tested on contract/workout-energy.json.

import { bounds } from '@/api/generated/bounds';
import {
  DEFAULT_SECONDS_PER_REP,
  DEFAULT_SPEED_KMH,
  REST_SECONDS_BETWEEN_SETS,
} from '@/api/generated/constants';

interface WorkoutAmount {
  distanceKm?: number | null;
  sets?: number | null;
  reps?: number | null;
  speedKmh?: number | null;
  secondsPerRep?: number | null;
}

function estimateDurationMin(amount: WorkoutAmount): number | null {
  if (amount.distanceKm) {
    return roundToPositive((amount.distanceKm / (amount.speedKmh ?? DEFAULT_SPEED_KMH)) * 60);
  }
  if (amount.reps) {
    const setCount = amount.sets ?? 1;
    const setSeconds = amount.reps * (amount.secondsPerRep ?? DEFAULT_SECONDS_PER_REP);
    const restSeconds = (setCount - 1) * REST_SECONDS_BETWEEN_SETS;
    return roundToPositive((setCount * setSeconds + restSeconds) / 60);
  }
  return null;
}

function computeWorkoutKcal(met: number, bodyWeightKg: number, durationMin: number): number {
  return roundToPositive((met * bodyWeightKg * durationMin) / 60);
}

function roundToPositive(value: number): number {
  return Math.max(1, Math.round(value));
}

interface WorkoutInput extends WorkoutAmount {
  met: number;
  bodyWeightKg: number;
  /** Null unless the user stated it. */
  durationMin: number | null;
  /** Null unless the user stated it. */
  kcalBurned: number | null;
}

/** Fills in the duration and the kcal that the user did not state. */
export function deriveWorkoutEnergy(input: WorkoutInput) {
  const { met, bodyWeightKg } = input;
  const durationMin = input.durationMin ?? estimateDurationMin(input);
  return {
    met,
    bodyWeightKg,
    durationMin,
    isDurationEstimated: durationMin !== input.durationMin,
    kcalBurned: input.kcalBurned ?? computeWorkoutKcal(met, bodyWeightKg, durationMin ?? 0),
    isKcalComputed: input.kcalBurned === null,
  };
}

/** Returns the stated amount from which a duration or kcal past the server's bounds follows. */
export function findExcessiveAmount(
  workout: WorkoutAmount & ReturnType<typeof deriveWorkoutEnergy>,
): 'durationMin' | 'distanceKm' | 'reps' | null {
  const { durationMin, kcalBurned } = bounds.WorkoutWrite;
  const isInBounds =
    (workout.durationMin ?? 0) <= durationMin.maximum && workout.kcalBurned <= kcalBurned.maximum;
  if (isInBounds) return null;
  if (!workout.isDurationEstimated) return 'durationMin';
  return workout.distanceKm ? 'distanceKm' : 'reps';
}
