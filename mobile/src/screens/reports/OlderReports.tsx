import { useInfiniteQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { readData } from '@/api/client';
import { toFailure } from '@/api/errors';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import type { LocalDate } from '@/domain/dates';
import { useAccountSession } from '@/hooks/useAuth';

/** Merges the reports dated before `before` into the local copy, one page for each press. */
export function OlderReports({ before }: { before: LocalDate }) {
  const { t } = useTranslation();
  const { api, replica } = useAccountSession();
  const { data, error, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery({
    queryKey: ['transient', 'reports', before],
    async queryFn({ pageParam }) {
      const query = { before: pageParam };
      const { reports, hasMore } = await readData(api.GET('/reports', { params: { query } }));
      replica.mergeServerChanges({ records: { reports } });
      return { nextDate: hasMore ? reports.at(-1)?.date : undefined };
    },
    initialPageParam: before,
    getNextPageParam: (page) => page.nextDate,
    enabled: false,
  });
  if (data && !hasNextPage) return null;
  if (error && !isFetching)
    return <ErrorState failure={toFailure(error)} onRetry={fetchNextPage} />;
  return (
    <Button
      label={t('reports.loadOlder')}
      variant="text"
      tone="profile"
      isLoading={isFetching}
      onPress={fetchNextPage}
    />
  );
}
