import { useTranslation } from 'react-i18next';

import {
  useNotificationPermission,
  useRequestAlarmPermissions,
} from '@/components/notifications/useNotificationPermission';
import { REPORT_APPEARANCE } from '@/components/reports/reportAppearance';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { PermissionNotice } from '@/components/ui/PermissionNotice';

import { useReportRequirement } from './useReportRequirement';

/** Says what stops new reports, or their notifications, if anything does. */
export function ReportsNotice() {
  const requirement = useReportRequirement();
  if (!requirement) return <PushPermissionNotice />;
  return (
    <Notice {...REPORT_APPEARANCE} title={requirement.title} message={requirement.message}>
      <Button {...requirement.action} tone="profile" isCompact />
    </Notice>
  );
}

function PushPermissionNotice() {
  const { t } = useTranslation();
  const { status } = useNotificationPermission();
  const requestPermissions = useRequestAlarmPermissions();
  const content = {
    icon: 'bell-ring-outline',
    area: 'coach',
    title: t('reports.permission.title'),
    message: t('reports.permission.message'),
  } as const;
  if (status === 'granted') return null;
  if (status === 'denied') return <PermissionNotice {...content} />;
  return (
    <Notice {...content}>
      <Button label={t('notifications.allow')} isCompact onPress={requestPermissions} />
    </Notice>
  );
}
