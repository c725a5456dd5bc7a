import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { readData } from '@/api/client';
import { toFailure, type Failure } from '@/api/errors';
import { useAccountSession, useAuth } from '@/hooks/useAuth';
import { askConfirmation, showToast } from '@/stores/overlays';

interface AccountDeletion {
  requestDeletion(): Promise<void>;
  isDeleting: boolean;
  failure: Failure | null;
}

/** Deletion is never queued: the device is cleared only after the server has confirmed it. */
export function useAccountDeletion(): AccountDeletion {
  const { t } = useTranslation();
  const { api } = useAccountSession();
  const signOut = useAuth((state) => state.signOut);
  const { mutate, isPending, error } = useMutation({
    async mutationFn() {
      await readData(api.DELETE('/account'));
      await signOut();
      showToast({ message: t('deletion.done') });
    },
  });

  async function requestDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage'),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) mutate();
  }

  return { requestDeletion, isDeleting: isPending, failure: error && toFailure(error) };
}
