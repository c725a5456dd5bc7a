import { Bubble } from '@/components/ui/Bubble';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { buildCrisisReply, detectCrisisLocale } from '@/domain/chat/crisis';
import { useAccount } from '@/hooks/useAccount';

import { HelplineButton } from './HelplineButton';

interface CrisisReplyProps {
  userText: string;
  variant?: 'card' | 'bubble';
}

/** The helpline for a crisis signal in `userText`, without the network. Nothing if it has none. */
export function CrisisReply({ userText, variant = 'card' }: CrisisReplyProps) {
  const region = useAccount((account) => account.region);
  const locale = detectCrisisLocale(userText);
  if (!locale) return null;
  const reply = buildCrisisReply(locale, region);
  return (
    <Column gap="sm" role="alert">
      {variant === 'bubble' ? (
        <Bubble isFromUser={false} text={reply} />
      ) : (
        <Card>
          <Text>{reply}</Text>
        </Card>
      )}
      <HelplineButton crisisReply={reply} />
    </Column>
  );
}
