import { useFocusEffect, useIsFocused } from '@react-navigation/native';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';

import { readData } from '@/api/client';
import { buildBadgesQuery } from '@/components/badges/useBadges';
import { listUnclaimedNames, type Badge, type BadgeName } from '@/domain/badges/badges';
import { useAccountSession } from '@/hooks/useAuth';
import { useSyncFailure } from '@/hooks/useSyncStatus';
import { useOverlays } from '@/stores/overlays';

/**
 * Claims the earned badges while the screen is uncovered and online. Returns the names that the
 * server granted to this device, until the screen loses the focus.
 */
export function useClaimBadges(badges: readonly Badge[]): BadgeName[] {
  const { api } = useAccountSession();
  const queryClient = useQueryClient();
  const isFocused = useIsFocused();
  const hasOverlay = useOverlays(({ sheet, dialog }) => sheet !== null || dialog !== null);
  const isOnline = useSyncFailure() === null;
  const [grantedNames, setGrantedNames] = useState<BadgeName[]>([]);
  const { mutate } = useMutation({
    mutationFn: (names: BadgeName[]) => readData(api.POST('/badges/claims', { body: { names } })),
    onSuccess({ claimedNames }, requestedNames) {
      setGrantedNames((names) => [...names, ...claimedNames]);
      queryClient.setQueryData(buildBadgesQuery(api).queryKey, (cachedBadges) =>
        cachedBadges?.map((badge) =>
          requestedNames.includes(badge.name) ? { ...badge, isClaimed: true } : badge,
        ),
      );
    },
  });

  const unclaimedNames = listUnclaimedNames(badges);
  const shouldClaim = isFocused && !hasOverlay && isOnline && unclaimedNames.length > 0;
  const claimBadges = useEffectEvent(() => mutate(unclaimedNames));
  useEffect(() => {
    if (shouldClaim) claimBadges();
  }, [shouldClaim]);
  useFocusEffect(useCallback(() => () => setGrantedNames([]), []));

  return isFocused ? grantedNames : [];
}
