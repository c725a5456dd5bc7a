import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { readData } from '@/api/client';
import { TARGET_OFFER_INTERVAL_DAYS } from '@/api/generated/constants';
import type { Schemas } from '@/api/types';
import { shiftDate } from '@/domain/dates';
import { useAccount } from '@/hooks/useAccount';
import { useAccountSession } from '@/hooks/useAuth';
import { useToday } from '@/hooks/useClock';
import { useHasFeature } from '@/hooks/useFeature';
import { useTracking } from '@/hooks/useTracking';

/** Returns today's offer. An answer or a new target hides it at once, also offline. */
export function useTargetOffer(): Schemas['TargetOfferRead'] | null {
  const { api } = useAccountSession();
  const today = useToday();
  const { calories, weight } = useTracking();
  const hasFeature = useHasFeature('recommendations');
  const calorieTarget = useAccount((account) => account.targets.calorieTarget);
  const answerDate = useAccount((account) => account.profile?.targetOfferAnsweredOn);
  const isDue = !answerDate || shiftDate(answerDate, TARGET_OFFER_INTERVAL_DAYS) <= today;
  const isEnabled = hasFeature && calories && weight && isDue;
  const { data: offer } = useQuery({
    queryKey: ['user', 'targetOffer', today],
    queryFn: () => readData(api.GET('/profile/target-offer')),
    enabled: isEnabled,
    subscribed: useIsFocused(),
  });
  return isEnabled && offer?.currentTarget === calorieTarget ? offer : null;
}
