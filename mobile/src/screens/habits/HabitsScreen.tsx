import { useTranslation } from 'react-i18next';

import { TabScreen } from '@/components/screen/TabScreen';

export function HabitsScreen() {
  const { t } = useTranslation();
  return (
    <TabScreen area="goal" title={t('common.tabs.Habits')}>
      {null}
    </TabScreen>
  );
}
