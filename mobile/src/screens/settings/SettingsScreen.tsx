import { useTranslation } from 'react-i18next';

import { StackScreen } from '@/components/ui/screen/StackScreen';

import { AboutSection } from './sections/AboutSection';
import { AccountSection } from './sections/AccountSection';
import { PreferencesSection } from './sections/PreferencesSection';
import { PrivacySection } from './sections/PrivacySection';
import { SignOutSection } from './sections/SignOutSection';
import { TrackingSection } from './sections/TrackingSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <StackScreen area="profile" title={t('settings.title')}>
      <AccountSection />
      <PreferencesSection />
      <TrackingSection />
      <PrivacySection />
      <AboutSection />
      <SignOutSection />
    </StackScreen>
  );
}
