import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { askConfirmation, useOverlays } from '@/stores/overlays';

/** Makes the open sheet ask before it closes, while `hasUnsavedInput` is true. */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
  useEffect(() => {
    useOverlays.setState({ hasUnsavedInput });
    return () => useOverlays.setState({ hasUnsavedInput: false });
  }, [hasUnsavedInput]);
}

export function useConfirmDiscard(): () => Promise<boolean> {
  const { t } = useTranslation();
  return () =>
    askConfirmation({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
}
