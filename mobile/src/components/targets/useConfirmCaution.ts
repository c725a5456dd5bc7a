import { useTranslation } from 'react-i18next';

import type { Caution } from '@/domain/profile/targets';
import { askConfirmation } from '@/stores/overlays';

/** Returns a function that resolves to true if there is no caution, or the user accepts it. */
export function useConfirmCaution(): (caution: Caution | null) => Promise<boolean> {
  const { t } = useTranslation();
  return async (caution) =>
    caution === null ||
    askConfirmation({
      title: t(`targets.cautions.${caution}.title`),
      message: t(`targets.cautions.${caution}.message`),
      confirmLabel: t('targets.saveAnyway'),
      cancelLabel: t('targets.changeValue'),
      isCancelPreferred: true,
    });
}
