import isDeepEqual from 'fast-deep-equal';

import type { Account } from '@/api/types';

/**
 * Ignores `incoming` if its revision is lower. An equal revision is applied, because the
 * entitlement and the AI usage also change with time.
 */
export function mergeAccount(current: Account, incoming: Account): Account {
  if (incoming.revision < current.revision || isDeepEqual(current, incoming)) return current;
  // Every record write advances the revision. Reusing the nested objects avoids needless renders.
  const advanced = { ...current, revision: incoming.revision };
  return isDeepEqual(advanced, incoming) ? advanced : incoming;
}
