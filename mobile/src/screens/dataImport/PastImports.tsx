import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { readData } from '@/api/client';
import { toFailure } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { useAccountSession } from '@/hooks/useAuth';
import { useFormat } from '@/hooks/useFormat';
import { useSyncFailure } from '@/hooks/useSyncStatus';
import { askConfirmation, showToast } from '@/stores/overlays';

import { SOURCES } from './sources';
import { useDateRangeText } from './useDateRangeText';

type PastImport = Schemas['ImportRead'];

export function PastImports() {
  const { t } = useTranslation();
  const { api } = useAccountSession();
  const { formatFailure } = useFormat();
  const isOffline = useSyncFailure() !== null;
  const { data, error, refetch } = useQuery({
    queryKey: ['user', 'imports'],
    queryFn: () => readData(api.GET('/imports')),
    refetchOnMount: 'always',
  });

  if (!data && error && !isOffline) {
    return (
      <Notice
        icon="alert-circle-outline"
        area="danger"
        title={t('dataImport.past.loadFailed')}
        message={formatFailure(toFailure(error))}
        link={{ label: t('common.retry'), onPress: refetch }}
      />
    );
  }
  if (!data?.length) return null;
  return (
    <Section title={t('dataImport.past.title')}>
      {data.map((pastImport) => (
        <PastImportRow key={pastImport.id} pastImport={pastImport} onUndone={refetch} />
      ))}
    </Section>
  );
}

interface PastImportRowProps {
  pastImport: PastImport;
  onUndone(): Promise<unknown>;
}

function PastImportRow({ pastImport, onUndone }: PastImportRowProps) {
  const { t } = useTranslation();
  const { api, replica } = useAccountSession();
  const { formatFailure, formatNumber } = useFormat();
  const dateRange = useDateRangeText(pastImport);
  const { id, source, recordCount } = pastImport;
  const { name, icon, area } = SOURCES[source];
  const recordCountText = t('dataImport.recordCount', {
    count: recordCount,
    number: formatNumber(recordCount),
  });

  const undo = useMutation({
    async mutationFn() {
      // The server keeps an edited record only if it has received the edit.
      await replica.synchronize();
      return readData(api.DELETE('/imports/{id}', { params: { path: { id } } }));
    },
    async onSuccess({ keptCount }) {
      const message =
        keptCount > 0
          ? t('dataImport.past.undoneWithKept', { count: keptCount })
          : t('dataImport.past.undone');
      showToast({ message });
      await Promise.all([replica.synchronize(), onUndone()]);
    },
    onError: (error) => showToast({ message: formatFailure(toFailure(error)) }),
  });

  async function confirmUndo(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('dataImport.past.confirmTitle'),
      message: t('dataImport.past.confirmMessage', { records: recordCountText, source: name }),
      confirmLabel: t('dataImport.past.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) undo.mutate();
  }

  return (
    <ListRow
      icon={icon}
      area={area}
      title={name}
      subtitle={[recordCountText, dateRange].filter(Boolean).join('\n')}
      accessory={
        <Button
          label={t('common.undo')}
          variant="text"
          tone="profile"
          isLoading={undo.isPending}
          onPress={confirmUndo}
        />
      }
    />
  );
}
