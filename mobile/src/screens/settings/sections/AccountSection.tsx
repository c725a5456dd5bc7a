import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { SubscriptionRow } from '@/screens/paywall/SubscriptionRow';

export function AccountSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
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
    </Section>
  );
}
