import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { useServices } from '@/services/services';

import { useNotificationPermission, useRequestAlarmPermissions } from './useNotificationPermission';

/** Says which missing permission keeps notifications from arriving on time, if any. */
export function NotificationPermissionNotice() {
  const { t } = useTranslation();
  const { push } = useServices();
  const { status, hasExactAlarms } = useNotificationPermission();
  const requestPermissions = useRequestAlarmPermissions();

  if (status === 'denied') {
    return (
      <PermissionNotice
        icon="bell-off-outline"
        area="coach"
        title={t('notifications.denied.title')}
        message={t('notifications.denied.message')}
      />
    );
  }
  if (status === 'undetermined') {
    return (
      <Notice
        icon="bell-ring-outline"
        area="coach"
        title={t('notifications.undetermined.title')}
        message={t('notifications.undetermined.message')}
      >
        <Button label={t('notifications.allow')} isCompact onPress={requestPermissions} />
      </Notice>
    );
  }
  if (hasExactAlarms) return null;
  return (
    <Notice
      icon="clock-alert-outline"
      area="coach"
      title={t('notifications.exact.title')}
      message={t('notifications.exact.message')}
    >
      <Button label={t('common.openSettings')} isCompact onPress={push.openExactAlarmSettings} />
    </Notice>
  );
}
