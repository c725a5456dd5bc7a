import { useTranslation } from 'react-i18next';

import type { Message } from '@/api/types';
import { eraseMessage, listExchangeMessages } from '@/domain/chat/exchange';
import { useWrites } from '@/hooks/useWrites';
import { askConfirmation } from '@/stores/overlays';

import { useMessages } from './useMessages';

/** Returns a function that asks for confirmation, and deletes a message with its exchange. */
export function useDeleteMessage(): (message: Message) => Promise<void> {
  const { t } = useTranslation();
  const { deleteRecord } = useWrites();
  const messages = useMessages();
  return async (message) => {
    const exchange = listExchangeMessages(message, messages);
    const isConfirmed = await askConfirmation({
      title: t(exchange.length > 1 ? 'chat.deletion.exchangeTitle' : 'chat.deletion.title'),
      message: t('chat.deletion.message'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await Promise.all(exchange.map((part) => deleteRecord('messages', eraseMessage(part))));
  };
}
