import { useTranslation } from 'react-i18next';

import { askConfirmation } from '@/stores/overlays';

import { openEndFastForm } from './openFastForm';
import { useActiveFast } from './useFasting';

/** Returns a function that offers to end the active fast, if a meal at `eatenAt` is inside it. */
export function useOfferEndFast(): (eatenAt: string) => Promise<void> {
  const { t } = useTranslation();
  const fast = useActiveFast();
  return async (eatenAt) => {
    if (!fast || Date.parse(eatenAt) <= Date.parse(fast.startAt)) return;
    const isConfirmed = await askConfirmation({
      title: t('fasting.mealOffer.title'),
      message: t('fasting.mealOffer.message'),
      confirmLabel: t('fasting.actions.end'),
      cancelLabel: t('fasting.mealOffer.decline'),
    });
    if (isConfirmed) openEndFastForm(fast);
  };
}
