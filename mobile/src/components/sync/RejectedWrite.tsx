import { useTranslation } from 'react-i18next';

import type { Failure } from '@/api/errors';
import type { RecordOf } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { isEntry, type Entry } from '@/domain/entries/entries';
import { joinDetails } from '@/domain/text';
import { useAccountSession } from '@/hooks/useAuth';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import type { QueueItem } from '@/sync/persistedQueue';
import type { Write } from '@/sync/writes';

import { openCycleDayForm } from '../cycle/openCycleDayForm';
import { openEntryForm } from '../entries/openEntryForm';
import { useEntrySummary } from '../entries/useEntrySummary';
import { openFastForm } from '../fasting/openFastForm';
import { useFastFormat } from '../fasting/useFastFormat';
import { openPromiseForm } from '../promises/openPromiseForm';

interface RejectedWriteProps {
  item: QueueItem<Write>;
  rejection: Failure;
}

/** Names the record that the server rejected, and opens its form if it has one. */
export function RejectedWrite(props: RejectedWriteProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { formatDayAndTime } = useFastFormat();
  const write = props.item.payload;
  if (write.kind !== 'record')
    return <RejectionNotice {...props} titleParts={[t('sync.settings')]} />;
  if (isEntry(write)) return <RejectedEntry {...props} entry={write} />;

  const typeName = t(`entries.types.${write.collection}`);
  switch (write.collection) {
    case 'fasts': {
      const fast = write.record as RecordOf<'fasts'>;
      const titleParts = [typeName, formatDayAndTime(fast.startAt)];
      return (
        <RejectionNotice {...props} titleParts={titleParts} onEdit={() => openFastForm(fast)} />
      );
    }
    case 'cycleDays': {
      const { date } = write.record as RecordOf<'cycleDays'>;
      const titleParts = [typeName, formatDate(date)];
      return (
        <RejectionNotice {...props} titleParts={titleParts} onEdit={() => openCycleDayForm(date)} />
      );
    }
    case 'promises': {
      const promise = write.record as RecordOf<'promises'>;
      const titleParts = [typeName, promise.title];
      return (
        <RejectionNotice
          {...props}
          titleParts={titleParts}
          onEdit={() => openPromiseForm(promise)}
        />
      );
    }
    default:
      return <RejectionNotice {...props} titleParts={[typeName]} />;
  }
}

function RejectedEntry({ entry, ...props }: RejectedWriteProps & { entry: Entry }) {
  const { t } = useTranslation();
  const { title, value, unit } = useEntrySummary(entry);
  const date = useFormat().formatRelativeDate(entry.record.localDate, useToday());
  const titleParts = [title, t('units.quantity', { value, unit }), date];
  return <RejectionNotice {...props} titleParts={titleParts} onEdit={() => openEntryForm(entry)} />;
}

function RejectionNotice({
  item,
  rejection,
  titleParts,
  onEdit,
}: RejectedWriteProps & { titleParts: string[]; onEdit?(): void }) {
  const { t } = useTranslation();
  const { formatFailure } = useFormat();
  const { replica } = useAccountSession();

  async function retryWrite(): Promise<void> {
    await replica.writeQueue.setRejection(item, null);
    await replica.synchronize();
  }

  return (
    <Notice
      icon="alert-circle-outline"
      area="danger"
      title={joinDetails(titleParts)}
      message={formatFailure(rejection)}
    >
      <Button
        label={t('common.discard')}
        variant="text"
        tone="workout"
        onPress={() => replica.writeQueue.removeItem(item)}
      />
      <Button label={t('common.retry')} variant="text" tone="workout" onPress={retryWrite} />
      {onEdit && <Button label={t('common.edit')} tone="workout" isCompact onPress={onEdit} />}
    </Notice>
  );
}
