import { useTranslation } from 'react-i18next';

import { useServices } from '@/services/services';
import type { Area } from '@/theme/palettes';

import { Button } from './Button';
import type { IconName } from './Icon';
import { Notice } from './Notice';

interface PermissionNoticeProps {
  icon: IconName;
  area: Area;
  title: string;
  message: string;
  onDismiss?(): void;
}

/** Says how to enable a denied permission, and opens the system's settings for the app. */
export function PermissionNotice({ onDismiss, ...props }: PermissionNoticeProps) {
  const { t } = useTranslation();
  const { device } = useServices();
  return (
    <Notice {...props}>
      {onDismiss && (
        <Button label={t('common.notNow')} variant="text" tone={props.area} onPress={onDismiss} />
      )}
      <Button
        label={t('common.openSettings')}
        tone={props.area}
        isCompact
        onPress={device.openSystemSettings}
      />
    </Notice>
  );
}
