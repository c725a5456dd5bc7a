import { memo } from 'react';
import { StyleSheet } from 'react-native';

import { CrisisReply } from '@/components/crisis/CrisisReply';
import { Bubble } from '@/components/ui/Bubble';
import { Column } from '@/components/ui/Stack';
import { detectCrisisLocale } from '@/domain/chat/crisis';
import type { OutboxItem } from '@/sync/chat/chatOutbox';
import { spacing } from '@/theme/tokens';

import { QueuedPhoto } from './MessagePhoto';
import { PendingStatus } from './outgoing/PendingStatus';
import { RejectedStatus } from './outgoing/RejectedStatus';
import { useOutgoingMessages } from './useMessages';

interface OutgoingMessagesProps {
  /** The `createdAt` of the stored message above, if there is one. */
  previousCreatedAt?: string;
  /** The `createdAt` of the stored message below. Undefined at the end of the conversation. */
  nextCreatedAt?: string;
}

/** A rejected message is shown where it was written, and a pending one at the end. */
export function OutgoingMessages({ previousCreatedAt = '', nextCreatedAt }: OutgoingMessagesProps) {
  const items = useOutgoingMessages().filter(({ rejection, payload: { sentAt } }) => {
    if (!rejection) return nextCreatedAt === undefined;
    return sentAt >= previousCreatedAt && (nextCreatedAt === undefined || sentAt < nextCreatedAt);
  });
  if (items.length === 0) return null;
  return (
    <Column>
      {items.map((item) => (
        <OutgoingMessageItem key={item.sequence} item={item} />
      ))}
    </Column>
  );
}

const OutgoingMessageItem = memo(function OutgoingMessageItem({ item }: { item: OutboxItem }) {
  const { photoKey, text } = item.payload;
  const isCrisis = detectCrisisLocale(text) !== undefined;
  return (
    <Column gap="md" style={styles.item}>
      <Column gap="xs">
        {photoKey !== undefined && <QueuedPhoto photoKey={photoKey} />}
        {text !== '' && <Bubble isFromUser text={text} />}
        {item.rejection && <RejectedStatus item={item} failure={item.rejection} />}
        {!item.rejection && !isCrisis && <PendingStatus item={item} />}
      </Column>
      <CrisisReply userText={text} variant="bubble" />
    </Column>
  );
});

const styles = StyleSheet.create({ item: { paddingVertical: spacing.xs + spacing.xxs } });
