import type { Schemas } from '@/api/types';
import { useQueuedWrites, useSyncFailure } from '@/hooks/useSyncStatus';
import type { Write } from '@/sync/writes/writes';

/** True only while sync is failing, so that a normal save does not flicker. */
export function useIsTrendOutdated(): boolean {
  const syncFailure = useSyncFailure();
  const hasWeightWrite = useQueuedWrites().some(
    ({ payload, rejection }) => !rejection && isWeightWrite(payload),
  );
  return syncFailure !== null && hasWeightWrite;
}

function isWeightWrite(write: Write): boolean {
  if (write.kind === 'record') return write.collection === 'weights';
  return write.kind === 'profile' && 'goalWeightKg' in write.changes;
}

/** Returns `stats` without what the server derived from weights. */
export function removeWeightMetrics(stats: Schemas['StatsRead']): Schemas['StatsRead'] {
  return {
    ...stats,
    days: stats.days.map((day) => ({ ...day, weightTrendKg: null })),
    weightChangeKg: null,
    weightGoal: null,
    insight: stats.insight?.code === 'weight_toward_goal' ? null : stats.insight,
  };
}
