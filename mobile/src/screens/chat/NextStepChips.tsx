import { useTranslation } from 'react-i18next';

import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { isReportMessage } from '@/domain/chat/cards';
import { useRemainingAiUses } from '@/hooks/useRemainingAiUses';
import { useRedactText } from '@/hooks/useTracking';

import { useMessages, useOutgoingMessages } from './messages/useMessages';
import { useChipActions } from './useChipActions';
import { useSendMessage } from './useSendMessage';

/** The next steps that the newest reply offers. */
export function NextStepChips() {
  const { t } = useTranslation();
  const sendMessage = useSendMessage();
  const chipActions = useChipActions();
  const lastMessage = useMessages().find((message) => !isReportMessage(message));
  const hasOutgoingMessages = useOutgoingMessages().length > 0;
  const isAtLimit = useRemainingAiUses() === 0;
  const redactText = useRedactText();
  if (!lastMessage || hasOutgoingMessages) return null;
  // The helpline's button and a recap card's button are part of their message.
  const hasRecapCard = lastMessage.cards.some((card) => card.kind === 'recap');
  const actions = lastMessage.actions
    .filter((action) => action !== 'contact_helpline')
    .filter((action) => !(hasRecapCard && action === 'pick_next_goals'));
  if (actions.length + lastMessage.suggestions.length === 0) return null;
  // The limit notice takes the place of the chips, but the limit never blocks the next week.
  if (isAtLimit && !actions.includes('pick_next_goals')) return null;
  return (
    <ChipScroller key={lastMessage.id}>
      {[...new Set(actions)].map((action) => {
        const chip = chipActions[action];
        return chip && <Chip key={action} label={t(`chat.actions.${action}`)} {...chip} />;
      })}
      {[...new Set(lastMessage.suggestions.filter(redactText))].map((text) => (
        <Chip key={text} label={text} onPress={() => sendMessage({ text })} />
      ))}
    </ChipScroller>
  );
}
