import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { TargetsRow } from '@/components/targets/TargetsRow';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useTracking } from '@/hooks/useTracking';
import { SubscriptionRow } from '@/screens/paywall/SubscriptionRow';

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tracking = useTracking();
  return (
    <Section title={t('settings.sections.account')}>
      <ListRow
        icon="account-outline"
        area="profile"
        title={t('settings.details.title')}
        subtitle={t('settings.details.summary')}
        onPress={() => navigation.navigate('ProfileDetails')}
      />
      {(tracking.calories || tracking.water) && <TargetsRow />}
      <SubscriptionRow />
    </Section>
  );
}
