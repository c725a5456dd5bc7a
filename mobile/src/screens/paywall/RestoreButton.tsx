import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { AppError } from '@/api/errors';
import type { Tier } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { useAccountSession } from '@/hooks/useAuth';
import { useFormat } from '@/hooks/useFormat';
import { waitForStoreSheet } from '@/services/billing/storeTimeout';
import { useServices } from '@/services/services';
import { showToast } from '@/stores/overlays';

export function RestoreButton() {
  const { t } = useTranslation();
  const { formatFailure } = useFormat();
  const { billing } = useServices();
  const { purchaseDelivery } = useAccountSession();

  const restoration = useMutation({
    async mutationFn(): Promise<Tier> {
      let tier: Tier = 'basic';
      const purchases = await waitForStoreSheet(billing.restorePurchases());
      for (const purchase of purchases) {
        tier = await purchaseDelivery.deliverPurchase(purchase);
      }
      return tier;
    },
    onSuccess(tier) {
      const message =
        tier === 'basic'
          ? t('paywall.nothingToRestore')
          : t('paywall.restored', { tier: t(`paywall.tiers.${tier}`) });
      showToast({ message });
    },
    onError(error) {
      const isStoreFailure = !(error instanceof AppError) || error.code === 'service_unavailable';
      const message = isStoreFailure ? t('paywall.restoreFailed') : formatFailure(error);
      showToast({ message });
    },
  });

  return (
    <Button
      label={t('paywall.restore')}
      variant="text"
      tone="profile"
      isLoading={restoration.isPending}
      onPress={restoration.mutate}
    />
  );
}
