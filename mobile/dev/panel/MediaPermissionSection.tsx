import { Chip } from '@/components/ui/Chip';
import type { PermissionStatus } from '@/services/permission';

import { PanelSection, type PanelProps } from './PanelSection';

export function MediaPermissionSection({ services, restartApp }: PanelProps) {
  function setStatus(status: PermissionStatus): void {
    Object.assign(services.photos.cameraPermission, { status });
    Object.assign(services.speech.permission, { status });
    restartApp();
  }

  return (
    <PanelSection title="Camera and microphone">
      <Chip label="Grant" onPress={() => setStatus('granted')} />
      <Chip label="Deny" onPress={() => setStatus('denied')} />
    </PanelSection>
  );
}
