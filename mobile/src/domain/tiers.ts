import { BASIC_DAILY_AI_LIMIT, HISTORY_WINDOW_DAYS } from '@/api/generated/constants';
import type { Account, Tier } from '@/api/types';

import { shiftDate, type LocalDate } from './dates';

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

/** Returns the first date that a tier without `full_history` can see. */
export function getHistoryWindowStart(today: LocalDate): LocalDate {
  return shiftDate(today, 1 - HISTORY_WINDOW_DAYS);
}

const BASIC_ENTITLEMENT: Account['entitlement'] = {
  tier: 'basic',
  trialActive: false,
  expiresAt: null,
  periodEndsAt: null,
  scheduledTier: null,
  features: [],
};

/** Returns `account` as the server reads it at `now`, unless the subscription has renewed. */
export function applyTierExpiry(account: Account, now: Date): Account {
  const { entitlement, aiUsage } = account;
  if (entitlement.expiresAt === null || new Date(entitlement.expiresAt) > now) return account;
  const useCount = aiUsage.limit - aiUsage.remaining;
  return {
    ...account,
    entitlement: BASIC_ENTITLEMENT,
    aiUsage: {
      ...aiUsage,
      limit: BASIC_DAILY_AI_LIMIT,
      remaining: Math.max(0, BASIC_DAILY_AI_LIMIT - useCount),
    },
  };
}
