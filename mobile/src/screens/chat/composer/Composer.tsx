import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { bounds } from '@/api/generated/bounds';
import { IconButton } from '@/components/ui/IconButton';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { openSheet } from '@/stores/overlays';
import { useTheme } from '@/theme/theme';
import { radius, sizes, spacing } from '@/theme/tokens';

import { QueuedPhoto } from '../messages/MessagePhoto';
import { useSendMessage } from '../useSendMessage';
import { ComposerInput } from './ComposerInput';
import { useDraftStore } from './draft';
import { ListeningBadge } from './ListeningBadge';
import { PhotoSheet } from './PhotoSheet';
import { useComposerAction } from './useComposerAction';
import { useDictation } from './useDictation';

const { maxLength } = bounds.ChatForm.text;

export function Composer() {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const sendMessage = useSendMessage();
  const dictation = useDictation();
  const draftStore = useDraftStore();
  const { text, photoKey, replacePhoto } = useStore(draftStore);
  const isEmpty = text.trim() === '' && photoKey === undefined;
  const isTooLong = text.trim().length > maxLength;
  const borderColor = dictation.isListening ? colors.accent : colors.border;

  useComposerAction({ photo: openPhotoSheet, dictation: dictation.startListening });

  function openPhotoSheet(): void {
    openSheet(<PhotoSheet onStored={replacePhoto} />);
  }

  function sendDraft(): void {
    sendMessage({ text: text.trim(), photoKey }, () =>
      draftStore.setState({ text: '', photoKey: undefined }),
    );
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
          onPress={openPhotoSheet}
        />
        <ComposerInput isReadOnly={dictation.isListening} />
        {dictation.isSupported && !dictation.isListening && (
          <IconButton
            icon="microphone-outline"
            label={t('media.dictate')}
            variant="plain"
            tone="textMuted"
            onPress={dictation.startListening}
          />
        )}
        {dictation.isListening && (
          <IconButton
            icon="stop"
            label={t('media.stopDictation')}
            variant="filled"
            tone="accent"
            onPress={dictation.stopListening}
          />
        )}
        {!dictation.isListening && !isEmpty && (
          <IconButton
            icon="arrow-up"
            label={t('chat.send')}
            variant="filled"
            tone="accent"
            isDisabled={isTooLong}
            onPress={sendDraft}
          />
        )}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: { padding: spacing.xs, borderRadius: radius.sheet, borderWidth: sizes.border },
});
