import { useQuery } from '@tanstack/react-query';

import type { Tier } from '@/api/types';
import { useAccount } from '@/hooks/useAccount';
import { waitForStore } from '@/services/billing/storeTimeout';
import { useServices } from '@/services/services';

/** A change of the account's tier reloads the offers, because it ends eligibility for a trial. */
export function useOffer(tier: Tier) {
  const { billing } = useServices();
  const currentTier = useAccount((account) => account.entitlement.tier);
  return useQuery({
    queryKey: ['transient', 'offers', currentTier],
    queryFn: () => waitForStore(billing.getOffers()),
    select: (offers) => offers.find((offer) => offer.tier === tier),
    gcTime: 0,
    retryOnMount: false,
  });
}
