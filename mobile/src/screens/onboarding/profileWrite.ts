import { TRACKING_BY_PRESET } from '@/api/generated/constants';
import type { Schemas } from '@/api/types';
import { selectOfferedPreferences } from '@/components/profile/PreferenceChoice';

import type { OnboardingFlow } from './onboardingFlow';

/** Omits what the user answered on pages that a later choice of preset skips. */
export function buildProfileWrite({
  answers,
  trackingPreset,
}: OnboardingFlow): Schemas['ProfileWrite'] {
  const tracking = TRACKING_BY_PRESET[trackingPreset];
  const preferences = selectOfferedPreferences(answers.preferences ?? [], tracking);
  const askedAnswers = tracking.calories
    ? { ...answers, goalWeightKg: answers.goalWeightKg ?? answers.weightKg }
    : {
        sex: 'unstated',
        birthYear: answers.birthYear,
        activityLevel: tracking.workouts ? answers.activityLevel : undefined,
      };
  // No page continues without its required answers.
  return { ...askedAnswers, preferences, trackingPreset } as Schemas['ProfileWrite'];
}
