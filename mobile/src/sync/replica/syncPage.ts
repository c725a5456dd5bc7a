import { readData, type ApiClient } from '@/api/client';
import type { Schemas } from '@/api/types';

/** Returns the page after `cursor`, completed with the cycle days that a snapshot omits. */
export async function fetchSyncPage(
  api: ApiClient,
  cursor: number | null,
): Promise<Schemas['SyncPage']> {
  const page = await readData(api.GET('/sync', { params: { query: { cursor } } }));
  const omittedDays = await Promise.all(
    page.omittedCycleYears.map((year) =>
      readData(api.GET('/entries/cycle-days', { params: { query: { year } } })),
    ),
  );
  const cycleDays = page.records.cycleDays.concat(...omittedDays);
  return { ...page, records: { ...page.records, cycleDays } };
}
