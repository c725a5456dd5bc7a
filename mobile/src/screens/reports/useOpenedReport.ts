import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { readData } from '@/api/client';
import { toFailure } from '@/api/errors';
import { useAccountSession } from '@/hooks/useAuth';
import { useRecord } from '@/hooks/useRecords';
import { useWrites } from '@/hooks/useWrites';
import { useServices } from '@/services/services';

/** Returns a report and marks it as read. One that a push names before a sync is fetched. */
export function useOpenedReport(id: string) {
  const { clock } = useServices();
  const { api, replica } = useAccountSession();
  const { saveRecord } = useWrites();
  const report = useRecord('reports', id);
  const { error, isFetching, refetch } = useQuery({
    queryKey: ['transient', 'report', id],
    async queryFn() {
      const fetched = await readData(api.GET('/reports/{id}', { params: { path: { id } } }));
      replica.mergeServerChanges({ records: { reports: [fetched] } });
      return fetched;
    },
    enabled: report === undefined,
    staleTime: 0,
  });

  const markAsRead = useEffectEvent(() => {
    if (report?.readAt !== null) return;
    void saveRecord('reports', { ...report, readAt: clock.getTime().toISOString() });
  });
  useEffect(() => markAsRead(), [report?.id]);

  return { report, refetch, failure: error && !isFetching ? toFailure(error) : null };
}
