import { useTranslation } from 'react-i18next';

import { FirstSyncGate } from '@/components/sync/FirstSyncGate';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Stack';

export function NoMemories() {
  const { t } = useTranslation();
  return (
    <FirstSyncGate>
      <Column grow justify="center">
        <EmptyState
          icon="head-heart-outline"
          area="coach"
          title={t('memories.emptyTitle')}
          message={t('memories.emptyMessage')}
        />
      </Column>
    </FirstSyncGate>
  );
}
