import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Column } from '@/components/ui/Stack';
import { useAuth } from '@/hooks/useAuth';
import { useSignOut } from '@/hooks/useSignOut';
import { askConfirmation } from '@/stores/overlays';

export function useHasAccountNotices(): boolean {
  return useAuth(
    (state) => state.status === 'expired' || state.isAccountDeleted || state.waitingItemCount > 0,
  );
}

/** Says why the last session ended, and offers to remove what earlier accounts left here. */
export function AccountNotices() {
  const { t } = useTranslation();
  const isSessionExpired = useAuth((state) => state.status === 'expired');
  const isAccountDeleted = useAuth((state) => state.isAccountDeleted);
  const waitingItemCount = useAuth((state) => state.waitingItemCount);
  return (
    <Column gap="md">
      {isSessionExpired && waitingItemCount === 0 && (
        <Notice icon="shield-check-outline" area="goal" title={t('errors.unauthenticated')} />
      )}
      {isAccountDeleted && (
        <Notice
          icon="account-off-outline"
          area="profile"
          title={t('errors.account_deleted')}
          message={t('sync.accountDeletedHelp')}
        />
      )}
      {waitingItemCount > 0 && <WaitingItemsNotice count={waitingItemCount} />}
      {isSessionExpired && <RemoveAccountButton />}
    </Column>
  );
}

function RemoveAccountButton() {
  const { t } = useTranslation();
  const signOut = useSignOut();
  return (
    <Button label={t('sync.removeAccount')} variant="text" tone="textMuted" onPress={signOut} />
  );
}

function WaitingItemsNotice({ count }: { count: number }) {
  const { t } = useTranslation();
  const discardWaitingItems = useAuth((state) => state.discardWaitingItems);

  async function requestDiscard(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('sync.waiting.confirmTitle'),
      message: t('sync.waiting.confirmMessage'),
      confirmLabel: t('common.discard'),
      isDestructive: true,
    });
    if (isConfirmed) await discardWaitingItems();
  }

  return (
    <Notice
      icon="cloud-upload-outline"
      area="goal"
      title={t('sync.waiting.title', { count })}
      message={t('sync.waiting.help')}
      link={{ label: t('common.discard'), onPress: requestDiscard }}
    />
  );
}
