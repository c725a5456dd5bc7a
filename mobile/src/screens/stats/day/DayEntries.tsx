import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { readData } from '@/api/client';
import { toFailure } from '@/api/errors';
import { EntryRow } from '@/components/entries/EntryRow';
import { openQuickAdd } from '@/components/quickAdd/QuickAddSheet';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Skeleton } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { LocalDate } from '@/domain/dates';
import { listDayEntries } from '@/domain/entries/entries';
import { listEndedFasts } from '@/domain/fasting/fasting';
import { useAccountSession } from '@/hooks/useAuth';
import { useToday } from '@/hooks/useClock';
import { useEntryLists, useRecords } from '@/hooks/useRecords';
import { getRetentionStart } from '@/sync/retention';

import { FastEntryRow } from './FastEntryRow';

const SKELETON_HEIGHT = 220;

export function DayEntries({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  const { isMissing, error, refetch } = useOlderEntries(date);
  const entries = listDayEntries(useEntryLists(), date);
  const fasts = listEndedFasts(useRecords('fasts')).filter((fast) => fast.localDate === date);
  const addAction = { label: t('common.add'), onPress: () => openQuickAdd(date) };

  if (isMissing && error) return <ErrorState failure={toFailure(error)} onRetry={refetch} />;
  if (isMissing) return <Skeleton height={SKELETON_HEIGHT} />;
  if (entries.length === 0 && fasts.length === 0) {
    return (
      <EmptyState
        icon="notebook-outline"
        area="meal"
        title={t('stats.noEntriesTitle')}
        message={t('stats.noEntriesMessage')}
        action={addAction}
      />
    );
  }
  return (
    <Column gap="xs">
      <Row justify="space-between">
        <Text variant="heading" role="heading">
          {t('stats.entries')}
        </Text>
        <Button {...addAction} variant="text" tone="meal" />
      </Row>
      <Column gap="xs" role="list" aria-label={t('stats.entries')}>
        {entries.map((entry) => (
          <EntryRow key={entry.record.id} entry={entry} />
        ))}
        {fasts.map((fast) => (
          <FastEntryRow key={fast.id} fast={fast} />
        ))}
      </Column>
    </Column>
  );
}

/** Merges the entries of a day that the device does not retain into its local copy. */
function useOlderEntries(date: LocalDate) {
  const { api, replica } = useAccountSession();
  const isRetained = date >= getRetentionStart(useToday());
  const { data, error, refetch } = useQuery({
    queryKey: ['transient', 'entries', date],
    async queryFn() {
      const records = await readData(api.GET('/entries', { params: { query: { date } } }));
      replica.mergeServerChanges({ records });
      return records;
    },
    enabled: !isRetained,
  });
  return { isMissing: !isRetained && !data, error, refetch };
}
