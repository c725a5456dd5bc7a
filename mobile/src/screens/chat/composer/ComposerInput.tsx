import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { useStore } from 'zustand';

import { useInputColors } from '@/components/ui/fields/useInputColors';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useRemainingAiUses } from '@/hooks/useRemainingAiUses';
import { useTextRelativeWidth } from '@/hooks/useTextRelativeWidth';
import { useTheme } from '@/theme/theme';
import { sizes, spacing, typography } from '@/theme/tokens';

import { useDraftStore } from './draft';

const MAX_VISIBLE_LINES = 5;
/** A multiline input wraps its placeholder, so a narrower window gets a short one. */
const MIN_LONG_PLACEHOLDER_WINDOW_WIDTH = 320;
const CAPTION_HEIGHT = typography.tab.lineHeight;
const TEXT_PADDING = (sizes.touchTarget - typography.body.lineHeight) / 2;

/** The text field. While it is empty, the remaining messages are shown below its placeholder. */
export function ComposerInput({ isReadOnly }: { isReadOnly: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputColors = useInputColors();
  const remainingUses = useRemainingAiUses();
  const draftStore = useDraftStore();
  const { text, photoKey } = useStore(draftStore);
  const isNarrow = useTextRelativeWidth() < MIN_LONG_PLACEHOLDER_WINDOW_WIDTH;
  const messagePlaceholder = t(isNarrow ? 'chat.shortPlaceholder' : 'chat.placeholder');
  return (
    <Column grow>
      <TextInput
        aria-label={t('chat.placeholder')}
        placeholder={photoKey ? t('media.captionPlaceholder') : messagePlaceholder}
        {...inputColors}
        multiline
        readOnly={isReadOnly}
        value={text}
        onChangeText={(nextText) => draftStore.setState({ text: nextText })}
        style={[styles.input, text === '' && styles.emptyInput, { color: colors.text }]}
      />
      {text === '' && (
        <Text
          variant="tab"
          weight="regular"
          tone="textMuted"
          numberOfLines={1}
          adjustsFontSizeToFit
          style={styles.caption}
        >
          {t('chat.remainingUses', { count: remainingUses })}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.body,
    maxHeight: typography.body.lineHeight * MAX_VISIBLE_LINES + spacing.xxl,
    paddingHorizontal: spacing.xxs,
    paddingTop: TEXT_PADDING,
    paddingBottom: TEXT_PADDING,
  },
  // The caption overlaps the field's padding, so that a press on it focuses the field.
  emptyInput: {
    paddingTop: TEXT_PADDING - CAPTION_HEIGHT / 2,
    paddingBottom: TEXT_PADDING + CAPTION_HEIGHT / 2,
  },
  caption: {
    marginTop: -(TEXT_PADDING + CAPTION_HEIGHT / 2),
    marginBottom: TEXT_PADDING - CAPTION_HEIGHT / 2,
    paddingHorizontal: spacing.xxs,
    pointerEvents: 'none',
  },
});
