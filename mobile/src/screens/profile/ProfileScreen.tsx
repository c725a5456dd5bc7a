import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { TabScreen } from '@/components/ui/screen/TabScreen';

import { BadgesCard } from './BadgesCard';
import { LockedFeatures } from './LockedFeatures';
import { ProfileHeadline } from './ProfileHeadline';
import { ProfileRows } from './ProfileRows';
import { ReportsCard } from './ReportsCard';

export function ProfileScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const openSettings = () => navigation.navigate('Settings');
  return (
    <TabScreen
      area="profile"
      title={t('common.tabs.Profile')}
      headline={<ProfileHeadline />}
      headerAccessory={
        <IconButton icon="cog-outline" label={t('settings.title')} onPress={openSettings} />
      }
    >
      <ReportsCard />
      <BadgesCard />
      <ProfileRows />
      <LockedFeatures />
    </TabScreen>
  );
}
