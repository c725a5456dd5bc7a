import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { askConfirmation, useOverlays } from '@/stores/overlays';

/** A form and a step inside it can each have unsaved input. */
let activeGuardCount = 0;

function addActiveGuards(count: number): void {
  activeGuardCount += count;
  useOverlays.setState({ hasUnsavedInput: activeGuardCount > 0 });
}

/** Makes the open sheet ask before it closes, while `hasUnsavedInput` is true. */
export function useDiscardGuard(hasUnsavedInput: boolean): void {
  useEffect(() => {
    if (!hasUnsavedInput) return;
    addActiveGuards(1);
    return () => addActiveGuards(-1);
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
