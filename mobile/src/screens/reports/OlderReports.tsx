import { useTranslation } from 'react-i18next';

import { readData } from '@/api/client';
import { Button } from '@/components/ui/Button';
import { ErrorState } from '@/components/ui/ErrorState';
import type { LocalDate } from '@/domain/dates';
import { useAccountSession } from '@/hooks/useAuth';
import { useRecordPages } from '@/hooks/useRecordPages';

/** Merges the reports dated before `before` into the local copy, one page for each press. */
export function OlderReports({ before }: { before: LocalDate }) {
  const { t } = useTranslation();
  const { api } = useAccountSession();
  const { hasNextPage, isLoading, failure, loadNextPage } = useRecordPages({
    listKey: ['reports', before],
    fetchPage: (cursor) => readData(api.GET('/reports', { params: { query: { before, cursor } } })),
  });
  if (!hasNextPage) return null;
  if (failure) return <ErrorState failure={failure} onRetry={loadNextPage} />;
  return (
    <Button
      label={t('reports.loadOlder')}
      variant="text"
      tone="profile"
      isLoading={isLoading}
      onPress={loadNextPage}
    />
  );
}
