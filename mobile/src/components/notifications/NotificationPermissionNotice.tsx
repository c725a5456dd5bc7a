import { useTranslation } from 'react-i18next';

import {
  useNotificationPermission,
  useRequestAlarmPermissions,
} from '@/hooks/useNotificationPermission';
import { useServices } from '@/services/services';

import { Button } from '../Button';
import { Notice } from '../Notice';
import { PermissionNotice } from '../PermissionNotice';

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
