import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/IconButton';
import { ListRow } from '@/components/ListRow';
import { TabScreen } from '@/components/screen/TabScreen';
import { Section } from '@/components/Section';
import { TargetsSection } from '@/components/targets/TargetsSection';

import { IdentityCard } from './IdentityCard';
import { ProfileFigures } from './ProfileFigures';
import { ReportsCard } from './ReportsCard';

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSettings = () => navigation.navigate('Settings');
  return (
    <TabScreen
      area="profile"
      title={t('common.tabs.Profile')}
      headerAccessory={
        <IconButton icon="cog-outline" label={t('settings.title')} onPress={openSettings} />
      }
    >
      <ReportsCard />
      <IdentityCard />
      <ProfileFigures />
      <TargetsSection />
      <Section>
        <ListRow
          icon="cog-outline"
          area="profile"
          title={t('profileTab.allSettings')}
          subtitle={t('profileTab.allSettingsSummary')}
          onPress={openSettings}
        />
      </Section>
    </TabScreen>
  );
}
