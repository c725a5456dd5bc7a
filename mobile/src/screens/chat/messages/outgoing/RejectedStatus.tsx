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

import { StatusLine } from './StatusLine';
import { useMoveToComposer } from './useMoveToComposer';

export function RejectedStatus({ item, failure }: { item: OutboxItem; failure: Failure }) {
  const { t } = useTranslation();
  const { formatFailure } = useFormat();
  const { outbox } = useAccountSession();
  const hasAiConsent = useAccount((account) => account.hasAiConsent);
  const moveToComposer = useMoveToComposer(item);
  const isReady = useRemainingAiUses() > 0 && failure.code === 'ai_limit_reached';
  const isAwaitingConsent = failure.code === 'consent_required';

  function retryMessage(): void {
    if (isAwaitingConsent) openSheet(<ConsentSheet />);
    else if (hasAiConsent) void outbox.retryMessage(item);
    else openSheet(<ConsentSheet onAgree={() => outbox.retryMessage(item)} />);
  }

  function describeStatus() {
    if (isReady) return { message: t('outbox.readyToSend'), retryLabel: t('outbox.sendNow') };
    return isAwaitingConsent
      ? { message: t('outbox.awaitingConsent'), retryLabel: t('outbox.review') }
      : { message: formatFailure(failure), retryLabel: t('common.retry') };
  }

  const { message, retryLabel } = describeStatus();
  return (
    <StatusLine tone={isReady || isAwaitingConsent ? 'textMuted' : 'danger'} message={message}>
      <Button
        label={t('common.discard')}
        variant="text"
        onPress={() => outbox.removeMessage(item)}
      />
      <Button label={t('common.edit')} variant="text" onPress={moveToComposer} />
      <Button label={retryLabel} variant="text" onPress={retryMessage} />
    </StatusLine>
  );
}
