import { useMemo } from 'react';

import type { Report } from '@/api/types';
import { selectNewest } from '@/domain/records';
import { useRecords } from '@/hooks/useRecords';

/** Returns the device's reports, newest first. */
export function useReports(): Report[] {
  const reports = useRecords('reports');
  return useMemo(() => selectNewest(reports, 'date'), [reports]);
}

export function useIsLatestReportUnread(): boolean {
  return useReports()[0]?.readAt === null;
}
