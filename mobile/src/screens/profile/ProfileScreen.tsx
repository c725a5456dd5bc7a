import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { TargetsSection } from '@/components/targets/TargetsSection';
import { IconButton } from '@/components/ui/IconButton';
import { TabScreen } from '@/components/ui/screen/TabScreen';

import { CoachSection } from './CoachSection';
import { IdentityCard } from './IdentityCard';
import { ProfileMetrics } from './ProfileMetrics';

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
      <IdentityCard />
      <CoachSection />
      <ProfileMetrics />
      <TargetsSection />
    </TabScreen>
  );
}
