import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import type { Message } from '@/api/types';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { getLocalDate, type LocalDate } from '@/domain/dates';
import { useAccount } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { durations, spacing } from '@/theme/tokens';

import { CoachLabel } from './CoachLabel';
import { HelplineButton } from './HelplineButton';
import { MessageBubble } from './MessageBubble';
import { UploadedPhoto } from './MessagePhoto';
import { MessageCard } from '../cards/MessageCard';

const STAGGER_MS = 80;

interface MessageItemProps {
  message: Message;
  previousCreatedAt?: string;
  /** Animates the message's entrance, unless the system's setting reduces motion. */
  isNew: boolean;
}

export const MessageItem = memo(function MessageItem({
  message,
  previousCreatedAt,
  isNew,
}: MessageItemProps) {
  const timezone = useAccount((account) => account.timezone);
  const date = getLocalDate(message.createdAt, timezone);
  const startsDay = !previousCreatedAt || getLocalDate(previousCreatedAt, timezone) !== date;
  const buildEntrance = (index: number) =>
    isNew ? FadeInDown.duration(durations.entrance).delay(index * STAGGER_MS) : undefined;
  return (
    <Column gap="sm" style={styles.item}>
      {startsDay && <DayDivider date={date} />}
      {message.role === 'coach_proactive' && <CoachLabel createdAt={message.createdAt} />}
      {message.photoUrl !== null && <UploadedPhoto photoUrl={message.photoUrl} />}
      {message.text !== '' && (
        <Animated.View entering={buildEntrance(0)}>
          <MessageBubble message={message} />
        </Animated.View>
      )}
      {message.actions.includes('contact_helpline') && (
        <HelplineButton crisisReply={message.text} />
      )}
      {message.cards.map((card, index) => (
        <Animated.View key={index} entering={buildEntrance(index + 1)}>
          <MessageCard card={card} />
        </Animated.View>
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
