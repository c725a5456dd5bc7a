import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { useAccount } from '@/hooks/useAccount';
import { useOpenPaywall } from '@/hooks/useFeature';
import { useServices } from '@/services/services';

import { usePendingOrder } from './usePendingOrder';
import { usePeriodEndText } from './usePeriodEndText';

/** Opens the Paywall on Basic, and the store's management page for a subscriber. */
export function SubscriptionRow() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const tier = useAccount((account) => account.entitlement.tier);
  const isSubscribed = tier !== 'basic';
  const { pendingTier } = usePendingOrder();
  const periodDetail = usePeriodEndText() ?? t(isSubscribed ? 'paywall.manage' : 'common.seePlans');
  const detail = pendingTier ? t('purchaseIssues.pending.title') : periodDetail;
  const openPaywall = useOpenPaywall();
  return (
    <ListRow
      icon="crown-outline"
      area="profile"
      title={t('paywall.subscription')}
      subtitle={`${t(`paywall.tiers.${tier}`)} · ${detail}`}
      accessory={isSubscribed ? <Icon name="open-in-new" tone="textMuted" /> : undefined}
      onPress={isSubscribed ? () => billing.openSubscriptionManagement() : openPaywall}
    />
  );
}
