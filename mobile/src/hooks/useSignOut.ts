import { useTranslation } from 'react-i18next';

import { askConfirmation } from '@/stores/overlays';

import { useAccountSession, useAuth } from './useAuth';

/** Returns a function that asks for confirmation, naming any unsent data, and then signs out. */
export function useSignOut(): () => Promise<void> {
  const { t } = useTranslation();
  const { replica, outbox } = useAccountSession();
  const signOut = useAuth((state) => state.signOut);

  function listUnsentData(): string[] {
    const counts = [
      ['settings.signOut.unsentWrites', replica.writeQueue.store.getState().items.length],
      ['settings.signOut.unsentMessages', outbox.queue.store.getState().items.length],
    ] as const;
    return counts.filter(([, count]) => count > 0).map(([key, count]) => t(key, { count }));
  }

  return async () => {
    const unsentData = listUnsentData();
    const hasUnsentData = unsentData.length > 0;
    const isConfirmed = await askConfirmation({
      title: t('settings.signOut.title'),
      message: hasUnsentData
        ? [...unsentData, t('settings.signOut.lossWarning')].join('\n')
        : t('settings.signOut.message'),
      confirmLabel: t(hasUnsentData ? 'settings.signOut.confirmLoss' : 'settings.signOut.action'),
      isDestructive: hasUnsentData,
    });
    if (isConfirmed) await signOut();
  };
}
