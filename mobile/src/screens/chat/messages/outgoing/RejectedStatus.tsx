import { useTranslation } from 'react-i18next';

import type { Failure } from '@/api/errors';
import { ConsentSheet } from '@/components/privacy/ConsentSheet';
import { Button } from '@/components/ui/Button';
import { useAccount } from '@/hooks/useAccount';
import { useAccountSession } from '@/hooks/useAuth';
import { useFormat } from '@/hooks/useFormat';
import { useRemainingAiUses } from '@/hooks/useRemainingAiUses';
import { openSheet } from '@/stores/overlays';
import type { OutboxItem } from '@/sync/chat/chatOutbox';
import type { Tone } from '@/theme/theme';

import { StatusLine } from './StatusLine';
import { useMoveToComposer } from './useMoveToComposer';

export function RejectedStatus({ item, failure }: { item: OutboxItem; failure: Failure }) {
  const { t } = useTranslation();
  const { formatFailure } = useFormat();
  const { outbox } = useAccountSession();
  const hasAiConsent = useAccount((account) => account.hasAiConsent);
  const moveToComposer = useMoveToComposer(item);
  const hasAiUses = useRemainingAiUses() > 0;
  const isAwaitingConsent = failure.code === 'consent_required';

  function retryMessage(): void {
    if (isAwaitingConsent) openSheet(<ConsentSheet />);
    else if (hasAiConsent) void outbox.retryMessage(item);
    else openSheet(<ConsentSheet onAgree={() => outbox.retryMessage(item)} />);
  }

  function describeStatus(): { message: string; tone: Tone; retryLabel?: string } {
    if (isAwaitingConsent) {
      return {
        message: t('outbox.awaitingConsent'),
        tone: 'textMuted',
        retryLabel: t('outbox.review'),
      };
    }
    if (failure.code !== 'ai_limit_reached') {
      return { message: formatFailure(failure), tone: 'danger', retryLabel: t('common.retry') };
    }
    return hasAiUses
      ? { message: t('outbox.readyToSend'), tone: 'textMuted', retryLabel: t('outbox.sendNow') }
      : { message: t('outbox.awaitingReset'), tone: 'textMuted' };
  }

  const { message, tone, retryLabel } = describeStatus();
  return (
    <StatusLine tone={tone} message={message}>
      <Button
        label={t('common.discard')}
        variant="text"
        onPress={() => outbox.removeMessage(item)}
      />
      <Button label={t('common.edit')} variant="text" onPress={moveToComposer} />
      {retryLabel !== undefined && (
        <Button label={retryLabel} variant="text" onPress={retryMessage} />
      )}
    </StatusLine>
  );
}
