import { memo } from 'react';
import { StyleSheet } from 'react-native';

import type { Message } from '@/api/types';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { getLocalDate, type LocalDate } from '@/domain/dates';
import { useAccount } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme/tokens';

import { MessageCard } from '../cards/MessageCard';
import { CoachLabel } from './CoachLabel';
import { MessageBubble } from './MessageBubble';
import { UploadedPhoto } from './MessagePhoto';

interface MessageItemProps {
  message: Message;
  previousCreatedAt?: string;
}

export const MessageItem = memo(function MessageItem({
  message,
  previousCreatedAt,
}: MessageItemProps) {
  const timezone = useAccount((account) => account.timezone);
  const date = getLocalDate(message.createdAt, timezone);
  const startsDay = !previousCreatedAt || getLocalDate(previousCreatedAt, timezone) !== date;
  return (
    <Column gap="sm" style={styles.item}>
      {startsDay && <DayDivider date={date} />}
      {message.role === 'coach_proactive' && <CoachLabel createdAt={message.createdAt} />}
      {message.photoId !== null && <UploadedPhoto photoId={message.photoId} />}
      {message.text !== '' && <MessageBubble message={message} />}
      {message.cards.map((card, index) => (
        <MessageCard key={index} card={card} />
      ))}
    </Column>
  );
});

function DayDivider({ date }: { date: LocalDate }) {
  const { formatRelativeDate } = useFormat();
  const today = useToday();
  return (
    <Text variant="caption" weight="semibold" tone="textMuted" align="center" style={styles.item}>
      {formatRelativeDate(date, today)}
    </Text>
  );
}

const styles = StyleSheet.create({ item: { paddingVertical: spacing.xs + spacing.xxs } });
