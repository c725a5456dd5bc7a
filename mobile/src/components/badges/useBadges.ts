import { queryOptions, useQuery } from '@tanstack/react-query';

import { readData, type ApiClient } from '@/api/client';
import { toFailure } from '@/api/errors';
import { listTrackedBadges, listUnclaimedNames } from '@/domain/badges/badges';
import { useAccountSession } from '@/hooks/useAuth';
import { useTracking } from '@/hooks/useTracking';

export function buildBadgesQuery(api: ApiClient) {
  return queryOptions({
    queryKey: ['user', 'badges'] as const,
    queryFn: () => readData(api.GET('/badges')),
  });
}

/**
 * Returns the badges of the tracked topics. While `isVisible` is false it reads only the cache,
 * so that a write causes no request.
 */
export function useBadges({ isVisible }: { isVisible: boolean }) {
  const { api } = useAccountSession();
  const tracking = useTracking();
  const { data, error, refetch } = useQuery({ ...buildBadgesQuery(api), enabled: isVisible });
  return {
    badges: data && listTrackedBadges(data, tracking),
    failure: error && toFailure(error),
    refetch,
  };
}

export function useHasUnclaimedBadge(): boolean {
  const { badges = [] } = useBadges({ isVisible: false });
  return listUnclaimedNames(badges).length > 0;
}
