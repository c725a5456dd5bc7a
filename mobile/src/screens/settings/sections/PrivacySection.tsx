import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';

import { AiConsentRow } from '../AiConsentRow';
import { AppLockRow } from '../AppLockRow';

export function PrivacySection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('settings.sections.privacy')}>
      <AiConsentRow />
      <ListRow
        icon="head-heart-outline"
        area="coach"
        title={t('memories.title')}
        subtitle={t('memories.summary')}
        onPress={() => navigation.navigate('Memories')}
      />
      <AppLockRow />
      <ListRow
        icon="export-variant"
        area="water"
        title={t('dataExport.title')}
        subtitle={t('dataExport.summary')}
        onPress={() => navigation.navigate('DataExport')}
      />
    </Section>
  );
}
