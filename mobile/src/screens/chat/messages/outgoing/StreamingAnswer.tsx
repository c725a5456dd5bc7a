import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Bubble } from '@/components/ui/Bubble';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { AnswerPreview } from '@/sync/chat/answerPreview';
import { useTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';

import { ActivityBubble } from './ActivityBubble';
import { ProvisionalCard } from './ProvisionalCard';

interface StreamingAnswerProps {
  /** Null until the model call starts. */
  preview: AnswerPreview | null;
  hasPhoto: boolean;
}

export function StreamingAnswer({ preview, hasPhoto }: StreamingAnswerProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  function describeActivity(): string {
    if (!preview) return t('outbox.activity.sending');
    if (preview.cards.length > 0) return t('outbox.activity.logging');
    return t(hasPhoto ? 'outbox.activity.readingPhoto' : 'outbox.activity.reading');
  }

  return (
    <Column gap="sm" aria-busy testID="streaming-answer" style={styles.answer}>
      {preview?.cards.map((card, index) => (
        <ProvisionalCard key={index} card={card} />
      ))}
      {preview?.text ? (
        <Bubble isFromUser={false}>
          <Text>
            {`${preview.text} `}
            <View style={[styles.cursor, { backgroundColor: colors.accent }]} />
          </Text>
        </Bubble>
      ) : (
        <ActivityBubble label={describeActivity()} />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  answer: { paddingTop: spacing.sm },
  cursor: { width: spacing.sm, height: spacing.sm, borderRadius: radius.pill },
});
