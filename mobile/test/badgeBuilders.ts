import type { Badge, BadgeName } from '@/domain/badges/badges';

import { TODAY } from './builders';

export function buildEarnedBadge(name: BadgeName, overrides: Partial<Badge> = {}): Badge {
  return { name, progress: 7, target: 7, earnedOn: TODAY, isClaimed: true, ...overrides };
}

export function buildUnearnedBadge(name: BadgeName, progress: number, target: number): Badge {
  return { name, progress, target, earnedOn: null, isClaimed: false };
}
