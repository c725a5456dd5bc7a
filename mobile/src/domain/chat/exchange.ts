import { v5 as createUuidV5 } from 'uuid';

import type { Message } from '@/api/types';

/** The server derives the same id. */
export function deriveReplyId(requestId: string): string {
  return createUuidV5('reply', requestId);
}

/** Returns `message` with its reply or its request, if `messages` has that. */
export function listExchangeMessages(message: Message, messages: readonly Message[]): Message[] {
  const isReplyTo = (reply: Message, request: Message) =>
    request.role === 'user' && reply.id === deriveReplyId(request.id);
  const counterpart = messages.find(
    (other) => isReplyTo(other, message) || isReplyTo(message, other),
  );
  return counterpart ? [message, counterpart] : [message];
}

/** Returns what remains of a deleted message. */
export function eraseMessage(message: Message): Message {
  const emptyLists = { cards: [], entryIds: [], suggestions: [], actions: [] };
  return { ...message, ...emptyLists, text: '', photoId: null, photoUrl: null };
}
