import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ListRow';
import { useAccount } from '@/hooks/useAccount';
import { useOpenPaywall } from '@/hooks/useFeature';

import { usePeriodEndText } from './usePeriodEndText';

/** Opens the Paywall, where a subscriber changes tier or goes on to the store's own page. */
export function SubscriptionRow() {
  const { t } = useTranslation();
  const tier = useAccount((account) => account.entitlement.tier);
  const detail = usePeriodEndText() ?? t('common.seePlans');
  const openPaywall = useOpenPaywall();
  return (
    <ListRow
      icon="crown-outline"
      area="profile"
      title={t('paywall.subscription')}
      subtitle={`${t(`paywall.tiers.${tier}`)} · ${detail}`}
      onPress={openPaywall}
    />
  );
}
