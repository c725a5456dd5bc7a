import { useQuery, useQueryClient } from '@tanstack/react-query';
import { addDays } from 'date-fns/addDays';
import { z } from 'zod';

import { isHigherTier, PAID_TIERS, type PaidTier } from '@/domain/tiers';
import { useAccount } from '@/hooks/useAccount';
import { useAccountSession } from '@/hooks/useAuth';
import { readJson } from '@/services/keyValueStorage';

const STORAGE_KEY = 'pendingOrder';
const QUERY_KEY = ['transient', STORAGE_KEY] as const;
/** The stores report no declined order, so an unapproved one is forgotten after this time. */
const PENDING_DAY_COUNT = 3;

const orderSchema = z.object({ tier: z.enum(PAID_TIERS), expiresAt: z.string() });
type PendingOrder = z.infer<typeof orderSchema>;

/** The order of this device whose payment the store has not approved yet. */
export function usePendingOrder() {
  const { storage, clock } = useAccountSession();
  const queryClient = useQueryClient();
  const currentTier = useAccount((account) => account.entitlement.tier);
  const { data: order } = useQuery({
    queryKey: QUERY_KEY,
    queryFn: () => readJson<PendingOrder>(storage, STORAGE_KEY, orderSchema),
  });
  const isPending =
    order && isHigherTier(order.tier, currentTier) && new Date(order.expiresAt) > clock.getTime();

  return {
    pendingTier: isPending ? order.tier : null,
    async savePendingTier(tier: PaidTier): Promise<void> {
      const expiresAt = addDays(clock.getTime(), PENDING_DAY_COUNT).toISOString();
      await storage.setItem(STORAGE_KEY, JSON.stringify({ tier, expiresAt }));
      await queryClient.invalidateQueries({ queryKey: QUERY_KEY });
    },
  };
}
