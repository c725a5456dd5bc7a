import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { TOPIC_APPEARANCES } from '@/components/tracking/topicAppearances';
import { Bubble } from '@/components/ui/Bubble';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { ScreenIntroduction } from '@/components/ui/screen/ScreenIntroduction';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useRedactText } from '@/hooks/useTracking';
import { radius, sizes, spacing } from '@/theme/tokens';

import { useExamples } from './useExamples';
import { useDraftStore } from '../composer/draft';

/** An example fills the composer instead of being sent, so that it logs nothing untrue. */
export function FirstUse({ greeting }: { greeting?: string }) {
  const { t } = useTranslation();
  const draftStore = useDraftStore();
  const examples = useExamples().map(({ topic, text }) => ({ ...TOPIC_APPEARANCES[topic], text }));
  const redactText = useRedactText();
  return (
    <ScrollView
      contentContainerStyle={styles.content}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
    >
      {greeting ? (
        <Bubble isFromUser={false} text={redactText(greeting)} />
      ) : (
        <ScreenIntroduction title={t('chat.firstUseTitle')} message={t('chat.firstUseMessage')} />
      )}
      {examples.map(({ icon, area, text }) => (
        <Card key={text} area={area} style={styles.example}>
          <Touchable onPress={() => draftStore.setState({ text })}>
            <Row gap="md" style={styles.row}>
              <IconBadge icon={icon} area={area} />
              <Text weight="semibold" style={styles.text}>
                {text}
              </Text>
              <Icon name="arrow-bottom-left" size="sm" tone={area} />
            </Row>
          </Touchable>
        </Card>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  example: { paddingVertical: spacing.xs, borderRadius: radius.bubble },
  row: { minHeight: sizes.control, paddingVertical: spacing.xs },
  text: { flex: 1 },
});
