import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Tier } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { useAccount } from '@/hooks/useAccount';
import { useServices } from '@/services/services';

import { PurchaseActions } from './PurchaseActions';
import { SmallPrint } from './SmallPrint';

export function PaywallActions({ selectedTier }: { selectedTier: Tier }) {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const { billing } = useServices();
  const currentTier = useAccount((account) => account.entitlement.tier);

  if (selectedTier !== 'basic' && selectedTier !== currentTier) {
    return <PurchaseActions key={selectedTier} tier={selectedTier} />;
  }
  if (currentTier === 'basic') {
    return (
      <>
        <Button label={t('paywall.continueWithBasic')} tone="profile" onPress={goBack} />
        <SmallPrint>{t('paywall.basicTerms')}</SmallPrint>
      </>
    );
  }
  const isKeepingTier = selectedTier === currentTier;
  return (
    <>
      {isKeepingTier && <Button label={t('common.continue')} tone="profile" onPress={goBack} />}
      <Button
        label={t('paywall.manage')}
        icon="open-in-new"
        variant={isKeepingTier ? 'text' : 'filled'}
        tone="profile"
        onPress={() => billing.openSubscriptionManagement()}
      />
      <SmallPrint>
        {t('paywall.cancellationTerms', { store: t(`paywall.stores.${billing.store}`) })}
      </SmallPrint>
    </>
  );
}
