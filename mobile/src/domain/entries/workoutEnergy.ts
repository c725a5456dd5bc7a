// An offline preview of the server's rule. Both sides are tested on contract/workout-energy.json.

import { bounds } from '@/api/generated/bounds';
import {
  DEFAULT_SECONDS_PER_REP,
  DEFAULT_SPEED_KMH,
  REST_SECONDS_BETWEEN_SETS,
} from '@/api/generated/constants';

import { sumBy } from '../numbers';

interface WorkoutAmount {
  exerciseSets?: readonly { reps?: number | null; seconds?: number | null }[];
  distanceKm?: number | null;
  sets?: number | null;
  reps?: number | null;
  speedKmh?: number | null;
  secondsPerRep?: number | null;
}

function estimateDurationMin(amount: WorkoutAmount): number | null {
  const repSeconds = amount.secondsPerRep ?? DEFAULT_SECONDS_PER_REP;
  if (amount.exerciseSets?.length) {
    const workSeconds = sumBy(
      amount.exerciseSets,
      (set) => set.seconds ?? (set.reps ?? 0) * repSeconds,
    );
    return computeMinutesWithRest(workSeconds, amount.exerciseSets.length);
  }
  if (amount.distanceKm) {
    return roundToPositive((amount.distanceKm / (amount.speedKmh ?? DEFAULT_SPEED_KMH)) * 60);
  }
  if (amount.reps) {
    const setCount = amount.sets ?? 1;
    return computeMinutesWithRest(setCount * amount.reps * repSeconds, setCount);
  }
  return null;
}

function computeMinutesWithRest(workSeconds: number, setCount: number): number {
  return roundToPositive((workSeconds + (setCount - 1) * REST_SECONDS_BETWEEN_SETS) / 60);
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
