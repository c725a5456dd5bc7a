import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/screen/TabScreen';

export function ProfileScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen area="profile" title={t('common.tabs.Profile')}>
      {null}
    </TabScreen>
  );
}
