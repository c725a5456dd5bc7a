import type { Tier } from '@/api/types';

export type PaidTier = Exclude<Tier, 'basic'>;

const TIER_RANKS: Record<Tier, number> = { basic: 0, pro: 1, promax: 2 };

export const PAID_TIERS: readonly PaidTier[] = ['pro', 'promax'];

/** The same in both stores. */
export const PRODUCT_IDS: Record<PaidTier, string> = {
  pro: 'app.haru.pro.monthly',
  promax: 'app.haru.promax.monthly',
};

export function isHigherTier(tier: Tier, otherTier: Tier): boolean {
  return TIER_RANKS[tier] > TIER_RANKS[otherTier];
}
