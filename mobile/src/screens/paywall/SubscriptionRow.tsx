import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { useAccount } from '@/hooks/useAccount';

import { usePendingOrder } from './usePendingOrder';
import { usePeriodEndText } from './usePeriodEndText';

/** Opens the Paywall. A subscriber's own tier is selected, which leads to the store's page. */
export function SubscriptionRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tier = useAccount((account) => account.entitlement.tier);
  const isSubscribed = tier !== 'basic';
  const { pendingTier } = usePendingOrder();
  const periodDetail = usePeriodEndText() ?? t(isSubscribed ? 'paywall.manage' : 'common.seePlans');
  const detail = pendingTier ? t('purchaseIssues.pending.title') : periodDetail;
  return (
    <ListRow
      icon="crown-outline"
      area="profile"
      title={t('paywall.subscription')}
      subtitle={`${t(`paywall.tiers.${tier}`)} · ${detail}`}
      onPress={() => navigation.navigate('Paywall', isSubscribed ? { tier } : undefined)}
    />
  );
}
