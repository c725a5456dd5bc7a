import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { useStore } from 'zustand';

import { bounds } from '@/api/generated/bounds';
import { useInputColors } from '@/components/ui/fields/useInputColors';
import { IconButton } from '@/components/ui/IconButton';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { openSheet } from '@/stores/overlays';
import { useTheme } from '@/theme/theme';
import { radius, sizes, spacing, typography } from '@/theme/tokens';

import { QueuedPhoto } from '../messages/MessagePhoto';
import { useSendMessage } from '../useSendMessage';
import { useDraftStore } from './draft';
import { ListeningBadge } from './ListeningBadge';
import { PhotoSheet } from './PhotoSheet';
import { useDictation } from './useDictation';

const MAX_VISIBLE_LINES = 5;
const { maxLength } = bounds.ChatForm.text;

export function Composer() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const inputColors = useInputColors();
  const sendMessage = useSendMessage();
  const dictation = useDictation();
  const draftStore = useDraftStore();
  const { text, photoKey, replacePhoto } = useStore(draftStore);
  const isEmpty = text.trim() === '' && photoKey === undefined;
  const isTooLong = text.trim().length > maxLength;
  const borderColor = dictation.isListening ? colors.accent : colors.border;

  function sendDraft(): void {
    sendMessage({ text: text.trim(), photoKey }, () =>
      draftStore.setState({ text: '', photoKey: undefined }),
    );
  }

  function getMainAction() {
    if (dictation.isListening) {
      return {
        icon: 'stop',
        label: t('media.stopDictation'),
        onPress: dictation.stopListening,
      } as const;
    }
    if (isEmpty && dictation.canListen) {
      return {
        icon: 'microphone',
        label: t('media.dictate'),
        onPress: dictation.startListening,
      } as const;
    }
    return {
      icon: 'arrow-up',
      label: t('chat.send'),
      onPress: sendDraft,
      isDisabled: isEmpty || isTooLong,
    } as const;
  }

  return (
    <Column gap="sm">
      {dictation.isDenialNoticeVisible && (
        <PermissionNotice
          icon="microphone-off"
          area="coach"
          title={t('media.microphoneDeniedTitle')}
          message={t('media.microphoneDeniedMessage')}
          onDismiss={dictation.dismissDenialNotice}
        />
      )}
      {dictation.isListening && <ListeningBadge />}
      {photoKey !== undefined && (
        <Row gap="sm" align="flex-end">
          <QueuedPhoto photoKey={photoKey} isThumbnail />
          <IconButton
            icon="close"
            label={t('media.removePhoto')}
            onPress={() => replacePhoto(undefined)}
          />
        </Row>
      )}
      {isTooLong && (
        <Text variant="caption" tone="danger" align="center" role="alert">
          {t('validation.tooLong', { maxLength })}
        </Text>
      )}
      <Row align="flex-end" style={[styles.bar, { backgroundColor: colors.surface, borderColor }]}>
        <IconButton
          icon="camera-outline"
          label={t('media.addPhoto')}
          variant="plain"
          tone="textMuted"
          onPress={() => openSheet(<PhotoSheet onStored={replacePhoto} />)}
        />
        <TextInput
          aria-label={t('chat.placeholder')}
          placeholder={t(photoKey ? 'media.captionPlaceholder' : 'chat.placeholder')}
          {...inputColors}
          multiline
          readOnly={dictation.isListening}
          value={text}
          onChangeText={(nextText) => draftStore.setState({ text: nextText })}
          style={[styles.input, { color: colors.text }]}
        />
        <IconButton {...getMainAction()} variant="filled" tone="accent" />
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
    paddingHorizontal: spacing.xxs,
    paddingVertical: (sizes.touchTarget - typography.body.lineHeight) / 2,
  },
});
