import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Failure } from '@/api/errors';
import { openQuickAdd } from '@/components/quickAdd/QuickAddSheet';
import { Button } from '@/components/ui/Button';
import { useAccountSession } from '@/hooks/useAuth';
import { useFormat } from '@/hooks/useFormat';
import { showToast } from '@/stores/overlays';
import { EMPTY_PREVIEW } from '@/sync/chat/answerPreview';
import type { OutboxItem } from '@/sync/chat/chatOutbox';

import { StatusLine } from './StatusLine';
import { StreamingAnswer } from './StreamingAnswer';
import { useMoveToComposer } from './useMoveToComposer';

/** The answer to `item` while it is written, or else the reason why `item` waits. */
export function PendingStatus({ item }: { item: OutboxItem }) {
  const { activity } = useAccountSession().outbox;
  const isSending = useStore(activity, (state) => state.sendingSequence === item.sequence);
  const preview = useStore(activity, (state) => (isSending ? state.preview : null));
  const retry = useStore(activity, (state) => state.retriesBySequence[item.sequence]);
  const hasPhoto = item.payload.photoKey !== undefined;
  // A retry keeps its status until the model starts, so that the status does not flicker.
  if (preview || (isSending && !retry)) {
    return <StreamingAnswer preview={preview} hasPhoto={hasPhoto} />;
  }
  if (retry?.failure.code === 'chat_in_progress') {
    return <StreamingAnswer preview={EMPTY_PREVIEW} hasPhoto={hasPhoto} />;
  }
  return <WaitingStatus item={item} failure={retry?.failure} />;
}

function WaitingStatus({ item, failure }: { item: OutboxItem; failure?: Failure }) {
  const { t } = useTranslation();
  const { formatFailure } = useFormat();
  const moveToComposer = useMoveToComposer(item);
  const isOffline = failure?.code === 'network_unavailable';

  function describeWait(): string {
    if (!failure) return t('outbox.waiting');
    if (isOffline) return t('outbox.willSendWhenOnline');
    return t('outbox.retrying', { reason: formatFailure(failure) });
  }

  async function cancelMessage(): Promise<void> {
    await moveToComposer();
    // An attempt may be in flight, or only its response may have been lost.
    if (failure) showToast({ message: t('outbox.mayHaveArrived') });
  }

  return (
    <StatusLine tone="textMuted" message={describeWait()}>
      <Button label={t('common.cancel')} variant="text" onPress={cancelMessage} />
      {failure && !isOffline && (
        <Button
          label={t('outbox.useForm')}
          variant="text"
          onPress={async () => {
            await cancelMessage();
            openQuickAdd();
          }}
        />
      )}
    </StatusLine>
  );
}
