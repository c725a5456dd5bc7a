import type { ReactNode } from 'react';

import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton } from '@/components/ui/Skeleton';
import { useAccountSession } from '@/hooks/useAuth';
import { useHasSynced, useSyncFailure } from '@/hooks/useSyncStatus';
import { sizes } from '@/theme/tokens';

/** Renders `children` only after the first pull, before which an empty state could be wrong. */
export function FirstSyncGate({ children }: { children: ReactNode }) {
  const { replica } = useAccountSession();
  const hasSynced = useHasSynced();
  const syncFailure = useSyncFailure();
  if (hasSynced) return children;
  if (syncFailure) return <ErrorState failure={syncFailure} onRetry={replica.synchronize} />;
  return <Skeleton height={sizes.ring.lg} />;
}
