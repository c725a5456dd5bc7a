import type { Message, Schemas } from '@/api/types';

export type AnyCard = Message['cards'][number];
export type RecordCardData = Schemas['MessageCard'];

/** A card that the first release stored on the device has no `kind`. */
function isRecordCard(card: AnyCard): card is RecordCardData {
  return (card.kind ?? 'record') === 'record';
}

/** True for the message that delivers a report, which is not a turn of the conversation. */
export function isReportMessage({ cards }: Message): boolean {
  return cards.some((card) => card.kind === 'report');
}

/** True if a message that is newer than `message` changed the record with `recordId`. */
export function isUpdatedLater(
  recordId: string,
  message: Message,
  messages: readonly Message[],
): boolean {
  return messages.some(
    ({ cards, createdAt }) =>
      cards.some(
        (card) => isRecordCard(card) && card.outcome === 'updated' && card.recordId === recordId,
      ) && Date.parse(createdAt) > Date.parse(message.createdAt),
  );
}
