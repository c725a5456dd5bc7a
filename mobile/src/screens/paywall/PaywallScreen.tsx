import { useRoute, type RouteProp } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Tier } from '@/api/types';
import { LegalLinks } from '@/components/privacy/LegalLinks';
import { ScreenIntroduction } from '@/components/ui/screen/ScreenIntroduction';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { useAccount } from '@/hooks/useAccount';

import { PaywallActions } from './PaywallActions';
import { RestoreButton } from './RestoreButton';
import { TierComparison } from './TierComparison';
import { usePeriodEndText } from './usePeriodEndText';

export function PaywallScreen() {
  const { t } = useTranslation();
  const route = useRoute<RouteProp<{ Paywall: { tier: Tier } | undefined }>>();
  const [selectedTier, setSelectedTier] = useState<Tier>(route.params?.tier ?? 'promax');
  const currentTier = useAccount((account) => account.entitlement.tier);
  const periodEndText = usePeriodEndText();
  const title =
    currentTier === 'basic'
      ? t('paywall.headline')
      : t('paywall.subscribedHeadline', { tier: t(`paywall.tiers.${currentTier}`) });

  return (
    <StackScreen
      area="profile"
      isModal
      headerAccessory={<RestoreButton />}
      footer={
        <>
          <PaywallActions selectedTier={selectedTier} />
          <LegalLinks />
        </>
      }
    >
      <ScreenIntroduction title={title} message={periodEndText} />
      <TierComparison selectedTier={selectedTier} onSelect={setSelectedTier} />
    </StackScreen>
  );
}
