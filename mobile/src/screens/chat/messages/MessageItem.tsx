import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';

import type { Message } from '@/api/types';
import { HelplineButton } from '@/components/crisis/HelplineButton';
import { Bubble } from '@/components/ui/Bubble';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { LocalDate } from '@/domain/dates';
import { getDiaryDate } from '@/domain/diary/diaryDate';
import { useDiaryZone, useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useRedactText } from '@/hooks/useTracking';
import { durations, spacing } from '@/theme/tokens';

import { CoachLabel } from './CoachLabel';
import { MessageOptionsTrigger } from './MessageOptions';
import { UploadedPhoto } from './MessagePhoto';
import { CardOriginContext } from '../cards/CardOriginContext';
import { CardModeContext } from '../cards/frame/CardModeContext';
import { MessageCard } from '../cards/MessageCard';

const STAGGER_MS = 80;

interface MessageItemProps {
  message: Message;
  previousCreatedAt?: string;
  /** True if no newer reply has cards. Only those cards are shown in full, and only on their day. */
  hasLatestCards: boolean;
  /** Animates the message's entrance, unless the system's setting reduces motion. */
  isNew: boolean;
}

export const MessageItem = memo(function MessageItem({
  message,
  previousCreatedAt,
  hasLatestCards,
  isNew,
}: MessageItemProps) {
  const zone = useDiaryZone();
  const date = getDiaryDate(message.createdAt, zone);
  const isCurrent = date === useToday() && hasLatestCards;
  const startsDay = !previousCreatedAt || getDiaryDate(previousCreatedAt, zone) !== date;
  const redactText = useRedactText();
  const text = message.role === 'user' ? message.text : redactText(message.text);
  const buildEntrance = (index: number) =>
    isNew ? FadeInDown.duration(durations.entrance).delay(index * STAGGER_MS) : undefined;
  return (
    <Column gap="sm" style={styles.item}>
      {startsDay && <DayDivider date={date} />}
      {message.role === 'coach_proactive' && <CoachLabel createdAt={message.createdAt} />}
      {message.photoUrl !== null && (
        <MessageOptionsTrigger message={message}>
          <UploadedPhoto photoUrl={message.photoUrl} />
        </MessageOptionsTrigger>
      )}
      <CardModeContext value={isCurrent ? 'full' : 'compact'}>
        {message.cards.map((card, cardIndex) => (
          <Animated.View key={cardIndex} entering={buildEntrance(cardIndex)}>
            <CardOriginContext value={{ message, cardIndex }}>
              <MessageCard card={card} />
            </CardOriginContext>
          </Animated.View>
        ))}
      </CardModeContext>
      {text !== '' && (
        <Animated.View entering={buildEntrance(message.cards.length)}>
          <MessageOptionsTrigger message={message}>
            <Bubble isFromUser={message.role === 'user'} text={text} />
          </MessageOptionsTrigger>
        </Animated.View>
      )}
      {message.actions.includes('contact_helpline') && (
        <HelplineButton crisisReply={message.text} />
      )}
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
