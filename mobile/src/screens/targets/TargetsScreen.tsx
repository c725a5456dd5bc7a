import { useTranslation } from 'react-i18next';

import { TargetOfferCard } from '@/components/targets/TargetOfferCard';
import { StackScreen } from '@/components/ui/screen/StackScreen';

import { TargetsSection } from './TargetsSection';

export function TargetsScreen() {
  const { t } = useTranslation();
  return (
    <StackScreen area="profile" title={t('profileTab.targets')}>
      <TargetOfferCard />
      <TargetsSection />
    </StackScreen>
  );
}
