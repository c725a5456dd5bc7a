import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useStores } from '@/stores/stores';

import { NotificationPermissionNotice } from './NotificationPermissionNotice';

/** Says what keeps promise alarms from ringing on this device, if anything. */
export function AlarmNotice() {
  const { t } = useTranslation();
  const { preferences } = useStores();
  const areAlarmsEnabled = useStore(preferences, (state) => state.areAlarmsEnabled);
  if (areAlarmsEnabled) return <NotificationPermissionNotice />;
  return (
    <Notice
      icon="alarm-off"
      area="coach"
      title={t('notifications.disabled.title')}
      message={t('notifications.disabled.message')}
    >
      <Button
        label={t('notifications.disabled.enable')}
        isCompact
        onPress={() => preferences.setState({ areAlarmsEnabled: true })}
      />
    </Notice>
  );
}
