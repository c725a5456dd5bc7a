import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { showToast } from '@/stores/overlays';
import { useStores } from '@/stores/stores';

export function AppLockRow() {
  const { t } = useTranslation();
  const { lock, preferences } = useStores();
  const isLockEnabled = useStore(preferences, (state) => state.isLockEnabled);

  /** Prompts first, which proves that the user will be able to unlock the app. */
  async function enableLock(): Promise<void> {
    const result = await lock.getState().unlockApp(t('lock.enablePrompt'));
    if (result === 'authenticated') preferences.setState({ isLockEnabled: true });
    if (result === 'unavailable') showToast({ message: t('lock.unavailable') });
  }

  return (
    <SwitchRow
      icon="lock-outline"
      area="goal"
      title={t('lock.setting')}
      subtitle={t('lock.settingSummary')}
      value={isLockEnabled}
      onChange={(isOn) => (isOn ? enableLock() : preferences.setState({ isLockEnabled: false }))}
    />
  );
}
