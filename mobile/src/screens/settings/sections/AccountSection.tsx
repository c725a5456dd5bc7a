import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useAccount } from '@/hooks/useAccount';
import { useOpenPaywall } from '@/hooks/useFeature';
import { SubscriptionRow } from '@/screens/paywall/SubscriptionRow';

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openPaywall = useOpenPaywall();
  const isSubscribed = useAccount((account) => account.entitlement.tier !== 'basic');
  return (
    <Section title={t('settings.sections.account')}>
      <ListRow
        icon="account-outline"
        area="profile"
        title={t('settings.details.title')}
        subtitle={t('settings.details.summary')}
        onPress={() => navigation.navigate('ProfileDetails')}
      />
      <SubscriptionRow />
      {isSubscribed && (
        <ListRow
          icon="swap-horizontal"
          area="profile"
          title={t('common.seePlans')}
          onPress={openPaywall}
        />
      )}
    </Section>
  );
}
