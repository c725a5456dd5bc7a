import { useRef } from 'react';

import { ConsentSheet } from '@/components/privacy/ConsentSheet';
import { detectCrisisLocale } from '@/domain/chat/crisis';
import { useAccountSession } from '@/hooks/useAuth';
import { useWrites } from '@/hooks/useWrites';
import { useServices } from '@/services/services';
import { openSheet } from '@/stores/overlays';
import type { OutgoingMessage } from '@/sync/chat/chatOutbox';

type MessageContent = Omit<OutgoingMessage, 'clientId' | 'sentAt' | 'timezone'>;

/** Returns a function that queues a message, after asking for AI consent if it is missing. */
export function useSendMessage(): (content: MessageContent, onQueued?: () => void) => void {
  const { clock } = useAccountSession();
  const { device, haptics } = useServices();
  const { outbox, replica } = useAccountSession();
  const { reportOutcome } = useWrites();
  // Stops a double tap from queuing a message twice while the first is being stored.
  const isQueuingRef = useRef(false);

  return (content, onQueued) => {
    const { hasAiConsent, timezone } = replica.store.getState().account;

    async function queueMessage(): Promise<void> {
      if (isQueuingRef.current) return;
      isQueuingRef.current = true;
      const sentAt = clock.getTime().toISOString();
      const message = { ...content, clientId: device.createUuid(), sentAt, timezone };
      haptics.playTap();
      if (await reportOutcome(outbox.enqueueMessage(message))) onQueued?.();
      isQueuingRef.current = false;
    }

    // A crisis message gets the helpline, and never reaches the model.
    if (hasAiConsent || detectCrisisLocale(content.text)) void queueMessage();
    else openSheet(<ConsentSheet onAgree={queueMessage} />);
  };
}
