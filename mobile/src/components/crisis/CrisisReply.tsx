import { Bubble } from '@/components/ui/Bubble';
import { Column } from '@/components/ui/Stack';
import { buildCrisisReply, detectCrisisLocale } from '@/domain/chat/crisis';
import { useAccount } from '@/hooks/useAccount';

import { HelplineButton } from './HelplineButton';

/** The helpline for a crisis signal in `userText`, without the network. Nothing if it has none. */
export function CrisisReply({ userText }: { userText: string }) {
  const region = useAccount((account) => account.region);
  const locale = detectCrisisLocale(userText);
  if (!locale) return null;
  const reply = buildCrisisReply(locale, region);
  return (
    <Column gap="sm" role="alert">
      <Bubble isFromUser={false} text={reply} />
      <HelplineButton crisisReply={reply} />
    </Column>
  );
}
