import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';

import type { Message } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Skeleton } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { isReportMessage } from '@/domain/chat/cards';
import { useAccountSession } from '@/hooks/useAuth';
import { useIsPullPending, useSyncFailure } from '@/hooks/useSyncStatus';
import { sizes, spacing } from '@/theme/tokens';

import { FirstUse } from './FirstUse';
import { MessageItem } from './MessageItem';
import { OutgoingMessages } from './OutgoingMessages';
import { useMessageHistory } from './useMessageHistory';
import { useMessages, useOutgoingMessages } from './useMessages';
import { useReplyAnnouncement } from './useReplyAnnouncement';

const JUMP_BUTTON_OFFSET = 240;

export function MessageList() {
  const messages = useMessages();
  const outgoingItems = useOutgoingMessages();
  const isPullPending = useIsPullPending();
  const syncFailure = useSyncFailure();
  const { userId } = useAccountSession();
  // The greeting that onboarding writes has the user's id as its id.
  const greeting = messages.find((message) => message.id === userId);

  if (outgoingItems.length > 0 || messages.some((message) => message !== greeting)) {
    const pendingCount = outgoingItems.filter((item) => !item.rejection).length;
    return <Conversation messages={messages} pendingCount={pendingCount} />;
  }
  // After onboarding, the account arrives before the greeting is pulled.
  if (greeting || !isPullPending || syncFailure) return <FirstUse greeting={greeting?.text} />;
  return (
    <Column grow gap="md" justify="flex-end" style={styles.content}>
      <Column align="flex-end">
        <Skeleton height={sizes.touchTarget} width="60%" />
      </Column>
      <Skeleton height={sizes.touchTarget} width="70%" />
      <Skeleton height={sizes.ring.md} width="92%" />
    </Column>
  );
}

/** The list is inverted: index 0 and its header are at the bottom. */
function Conversation({ messages, pendingCount }: { messages: Message[]; pendingCount: number }) {
  const { t } = useTranslation();
  const { isLoading, hasFailed, loadOlderMessages } = useMessageHistory(messages);
  const listRef = useRef<FlatList<Message>>(null);
  const [isScrolledUp, setIsScrolledUp] = useState(false);
  const [initialNewestId] = useState(messages[0]?.id);
  const latestCardsId = messages.find(
    (message) => message.cards.length > 0 && !isReportMessage(message),
  )?.id;
  // An answer is already on the screen when it is stored, so it has no entrance.
  const endsWithAnswer = messages[1]?.role === 'user';
  useReplyAnnouncement(messages[0]);
  useScrollToTop(listRef);

  useEffect(() => {
    if (pendingCount > 0) listRef.current?.scrollToOffset({ offset: 0 });
  }, [pendingCount]);

  return (
    <Column grow>
      <FlatList
        ref={listRef}
        inverted
        data={messages}
        renderItem={({ item, index }) => (
          <View>
            <OutgoingMessages
              previousCreatedAt={messages[index + 1]?.createdAt}
              nextCreatedAt={item.createdAt}
            />
            <MessageItem
              message={item}
              previousCreatedAt={messages[index + 1]?.createdAt}
              hasLatestCards={item.id === latestCardsId}
              isNew={index === 0 && item.id !== initialNewestId && !endsWithAnswer}
            />
          </View>
        )}
        ListHeaderComponent={<OutgoingMessages previousCreatedAt={messages[0]?.createdAt} />}
        ListFooterComponent={
          <Column align="center">
            {isLoading && <Skeleton height={sizes.control} width="100%" />}
            {hasFailed && (
              <>
                <Text variant="caption" tone="textMuted">
                  {t('chat.olderMessagesFailed')}
                </Text>
                <Button label={t('common.retry')} variant="text" onPress={loadOlderMessages} />
              </>
            )}
          </Column>
        }
        onEndReached={hasFailed ? undefined : loadOlderMessages}
        onScroll={(event) =>
          setIsScrolledUp(event.nativeEvent.contentOffset.y > JUMP_BUTTON_OFFSET)
        }
        initialNumToRender={6}
        windowSize={7}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {isScrolledUp && (
        <View style={styles.jumpButton}>
          <IconButton
            icon="chevron-down"
            label={t('chat.jumpToLatest')}
            onPress={() => listRef.current?.scrollToOffset({ offset: 0 })}
          />
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  jumpButton: { position: 'absolute', right: spacing.lg, bottom: spacing.sm },
});
