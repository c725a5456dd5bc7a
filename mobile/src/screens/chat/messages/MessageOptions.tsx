import { setStringAsync as copyToClipboard } from 'expo-clipboard';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { readData } from '@/api/client';
import { toFailure } from '@/api/errors';
import type { Message } from '@/api/types';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useAccountSession } from '@/hooks/useAuth';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/services/services';
import { closeSheet, openSheet, showToast } from '@/stores/overlays';

import { useDeleteMessage } from './useDeleteMessage';

/** A long press on `children` offers to copy, report or delete `message`. */
export function MessageOptionsTrigger({
  message,
  children,
}: {
  message: Message;
  children: ReactNode;
}) {
  const { t } = useTranslation();
  const { haptics } = useServices();

  function openOptions(): void {
    haptics.playTap();
    openSheet(<MessageOptions message={message} />);
  }

  return (
    <Pressable
      onLongPress={openOptions}
      accessibilityActions={[{ name: 'options', label: t('media.messageOptions') }]}
      onAccessibilityAction={openOptions}
    >
      {children}
    </Pressable>
  );
}

function MessageOptions({ message }: { message: Message }) {
  const { t } = useTranslation();
  const { formatFailure } = useFormat();
  const { api } = useAccountSession();
  const deleteMessage = useDeleteMessage();
  const hasText = message.text !== '';

  async function copyMessage(): Promise<void> {
    closeSheet();
    await copyToClipboard(message.text);
    showToast({ message: t('media.copied') });
  }

  async function reportReply(): Promise<void> {
    closeSheet();
    try {
      await readData(api.POST('/messages/{id}/flag', { params: { path: { id: message.id } } }));
      showToast({ message: t('media.reported') });
    } catch (error) {
      const action = { label: t('common.retry'), onPress: reportReply };
      showToast({ message: formatFailure(toFailure(error)), action });
    }
  }

  return (
    <>
      <Text tone="textMuted" numberOfLines={3}>
        {hasText ? message.text : t('media.photo')}
      </Text>
      <Section>
        {hasText && (
          <ListRow
            icon="content-copy"
            area="water"
            title={t('media.copy')}
            accessory={false}
            onPress={copyMessage}
          />
        )}
        {message.role !== 'user' && (
          <ListRow
            icon="flag-outline"
            area="weight"
            title={t('media.report')}
            subtitle={t('media.reportHelp')}
            accessory={false}
            onPress={reportReply}
          />
        )}
        <ListRow
          icon="trash-can-outline"
          area="danger"
          title={t('common.delete')}
          subtitle={t('chat.deletion.help')}
          accessory={false}
          onPress={() => {
            closeSheet();
            return deleteMessage(message);
          }}
        />
      </Section>
    </>
  );
}
