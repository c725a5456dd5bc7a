import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { Failure } from '@/api/errors';
import { ConsentSheet } from '@/components/privacy/ConsentSheet';
import { openQuickAdd } from '@/components/quickAdd/QuickAddSheet';
import { Bubble } from '@/components/ui/Bubble';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAccount } from '@/hooks/useAccount';
import { useAccountSession } from '@/hooks/useAuth';
import { useFormat } from '@/hooks/useFormat';
import { openSheet } from '@/stores/overlays';
import type { OutgoingMessage } from '@/sync/chatOutbox';
import type { QueueItem } from '@/sync/persistedQueue';
import type { Tone } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { QueuedPhoto } from './MessagePhoto';
import { TypingIndicator } from './TypingIndicator';
import { useOutgoingMessages } from './useMessages';
import { useDraftStore } from '../composer/draft';

interface StatusProps {
  item: QueueItem<OutgoingMessage>;
  failure: Failure;
}

/** The messages that are being sent, are waiting to be sent, or were rejected. */
export function OutgoingMessages() {
  const items = useOutgoingMessages();
  const { sendingId, retryReason } = useStore(useAccountSession().outbox.activity);
  const isAwaitingReply = !retryReason && items.some((item) => item.payload.clientId === sendingId);
  return (
    <Column>
      {items.map((item) => (
        <Column key={item.sequence} gap="xs" style={styles.item}>
          {item.payload.photoKey !== undefined && <QueuedPhoto photoKey={item.payload.photoKey} />}
          {item.payload.text !== '' && <Bubble isFromUser text={item.payload.text} />}
          {item.rejection && <RejectedStatus item={item} failure={item.rejection} />}
          {!item.rejection && retryReason && <DelayedStatus item={item} failure={retryReason} />}
        </Column>
      ))}
      {isAwaitingReply && <TypingIndicator />}
    </Column>
  );
}

/** Returns a function that takes `item` out of the queue and puts its content in the composer. */
function useMoveToComposer(item: QueueItem<OutgoingMessage>): () => Promise<void> {
  const { outbox } = useAccountSession();
  const draftStore = useDraftStore();
  return async () => {
    draftStore.setState(({ text }) => ({ text: `${item.payload.text}\n${text}`.trim() }));
    if (item.payload.photoKey) draftStore.getState().replacePhoto(item.payload.photoKey);
    await outbox.queue.removeItem(item);
  };
}

function DelayedStatus({ item, failure }: StatusProps) {
  const { t } = useTranslation();
  const { formatFailure } = useFormat();
  const moveToComposer = useMoveToComposer(item);
  const isOffline = failure.code === 'network_unavailable';
  return (
    <Status
      tone="textMuted"
      message={isOffline ? t('chat.willSendWhenOnline') : formatFailure(failure)}
    >
      <Button label={t('common.cancel')} variant="text" onPress={moveToComposer} />
      {!isOffline && (
        <Button
          label={t('chat.useForm')}
          variant="text"
          onPress={async () => {
            await moveToComposer();
            openQuickAdd();
          }}
        />
      )}
    </Status>
  );
}

function RejectedStatus({ item, failure }: StatusProps) {
  const { t } = useTranslation();
  const { formatFailure } = useFormat();
  const { outbox } = useAccountSession();
  const hasAiConsent = useAccount((account) => account.hasAiConsent);
  const moveToComposer = useMoveToComposer(item);

  function retryMessage(): void {
    if (hasAiConsent) void outbox.retryMessage(item);
    else openSheet(<ConsentSheet onAgree={() => outbox.retryMessage(item)} />);
  }

  return (
    <Status tone="danger" message={formatFailure(failure)}>
      <Button
        label={t('common.discard')}
        variant="text"
        onPress={() => outbox.removeMessage(item)}
      />
      <Button label={t('common.edit')} variant="text" onPress={moveToComposer} />
      <Button label={t('common.retry')} variant="text" onPress={retryMessage} />
    </Status>
  );
}

function Status({ tone, message, children }: { tone: Tone; message: string; children: ReactNode }) {
  return (
    <Column>
      <Text variant="caption" tone={tone} align="right" role="status">
        {message}
      </Text>
      <Row justify="flex-end" wrap>
        {children}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ item: { paddingVertical: spacing.xs + spacing.xxs } });
