import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { useStore } from 'zustand';

import { bounds } from '@/api/generated/bounds';
import { IconButton } from '@/components/IconButton';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { useTheme } from '@/theme/theme';
import { radius, sizes, spacing, typography } from '@/theme/tokens';

import { useSendMessage } from '../useSendMessage';
import { useDraftStore } from './draft';

const MAX_VISIBLE_LINES = 5;
const { maxLength } = bounds.ChatRequest.text;

export function Composer() {
  const { t } = useTranslation();
  const { colors, colorScheme } = useTheme();
  const sendMessage = useSendMessage();
  const draftStore = useDraftStore();
  const text = useStore(draftStore, (draft) => draft.text);
  const trimmedText = text.trim();
  const isTooLong = trimmedText.length > maxLength;

  return (
    <Column gap="xs">
      {isTooLong && (
        <Text variant="caption" tone="danger" align="center" role="alert">
          {t('validation.tooLong', { maxLength })}
        </Text>
      )}
      <Row
        align="flex-end"
        style={[styles.bar, { backgroundColor: colors.surface, borderColor: colors.border }]}
      >
        <TextInput
          aria-label={t('chat.placeholder')}
          placeholder={t('chat.placeholder')}
          placeholderTextColor={colors.textMuted}
          selectionColor={colors.accent}
          keyboardAppearance={colorScheme}
          multiline
          value={text}
          onChangeText={(nextText) => draftStore.setState({ text: nextText })}
          style={[styles.input, { color: colors.text }]}
        />
        <IconButton
          icon="arrow-up"
          label={t('chat.send')}
          variant="filled"
          tone="accent"
          isDisabled={trimmedText === '' || isTooLong}
          onPress={() =>
            sendMessage({ text: trimmedText }, () => draftStore.setState({ text: '' }))
          }
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { padding: spacing.xs, borderRadius: radius.sheet, borderWidth: sizes.border },
  input: {
    ...typography.body,
    flex: 1,
    maxHeight: typography.body.lineHeight * MAX_VISIBLE_LINES + spacing.xxl,
    paddingHorizontal: spacing.md,
    paddingVertical: (sizes.touchTarget - typography.body.lineHeight) / 2,
  },
});
