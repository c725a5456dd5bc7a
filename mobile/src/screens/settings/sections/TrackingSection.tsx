import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { HealthRow } from '@/screens/health/HealthRow';

export function TrackingSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('settings.sections.tracking')}>
      <ListRow
        icon="bell-outline"
        area="goal"
        title={t('notifications.title')}
        onPress={() => navigation.navigate('NotificationSettings')}
      />
      <HealthRow />
    </Section>
  );
}
