import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { SheetTitle } from '@/components/ui/overlays/SheetTitle';
import { Text } from '@/components/ui/Text';
import { useQueuedWrites } from '@/hooks/useSyncStatus';
import { closeSheet } from '@/stores/overlays';

import { RejectedWrite } from './RejectedWrite';

export function RejectedWritesSheet() {
  const { t } = useTranslation();
  const writes = useQueuedWrites();
  const hasRejections = writes.some((item) => item.rejection);

  useEffect(() => {
    if (!hasRejections) closeSheet();
  }, [hasRejections]);

  return (
    <>
      <SheetTitle title={t('sync.states.rejected')} />
      <Text tone="textMuted">{t('sync.rejectedHelp')}</Text>
      {writes.map(
        (item) =>
          item.rejection && (
            <RejectedWrite key={item.sequence} item={item} rejection={item.rejection} />
          ),
      )}
    </>
  );
}
