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
  const rejections = writes.flatMap((item) => item.rejection ?? []);
  const hasRejections = rejections.length > 0;
  const hasOnlyConflicts = rejections.every(({ code }) => code === 'write_conflict');

  useEffect(() => {
    if (!hasRejections) closeSheet();
  }, [hasRejections]);

  return (
    <>
      <SheetTitle title={t('sync.states.rejected')} />
      <Text tone="textMuted">
        {t(hasOnlyConflicts ? 'sync.conflictHelp' : 'sync.rejectedHelp')}
      </Text>
      {writes.map(
        (item) =>
          item.rejection && (
            <RejectedWrite key={item.sequence} item={item} rejection={item.rejection} />
          ),
      )}
    </>
  );
}
