import { useTranslation } from 'react-i18next';

import { TargetOfferCard } from '@/components/targets/TargetOfferCard';
import { TargetsSection } from '@/components/targets/TargetsSection';
import { StackScreen } from '@/components/ui/screen/StackScreen';

export function TargetsScreen() {
  const { t } = useTranslation();
  return (
    <StackScreen area="profile" title={t('profileTab.targets')}>
      <TargetsSection />
      <TargetOfferCard />
    </StackScreen>
  );
}
