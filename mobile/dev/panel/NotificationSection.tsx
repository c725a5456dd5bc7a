import { useStore } from 'zustand';

import { Chip } from '@/components/ui/Chip';
import type { PermissionStatus } from '@/services/permission';

import { PanelSection, type PanelProps } from './PanelSection';

const LISTED_DELIVERY_COUNT = 3;

export function NotificationSection({ services: { push }, restartApp }: PanelProps) {
  const deliveries = useStore(push.delivered).slice(-LISTED_DELIVERY_COUNT);

  function setPermissions(status: PermissionStatus, hasExactAlarms = true): void {
    Object.assign(push.permission, { status });
    Object.assign(push, { hasExactAlarms });
    restartApp();
  }

  return (
    <PanelSection title="Notifications">
      <Chip label="Grant" onPress={() => setPermissions('granted')} />
      <Chip label="Deny" onPress={() => setPermissions('denied')} />
      <Chip label="Not asked" onPress={() => setPermissions('undetermined')} />
      <Chip label="No exact alarms" onPress={() => setPermissions('granted', false)} />
      {deliveries.map((delivery) => (
        <Chip
          key={delivery.notification.id + delivery.at.toISOString()}
          icon="bell-ring"
          label={delivery.notification.title}
          onPress={() => push.respondTo(delivery, 'open')}
        />
      ))}
    </PanelSection>
  );
}
