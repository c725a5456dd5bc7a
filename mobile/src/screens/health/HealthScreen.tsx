import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { HEALTH_APPEARANCES } from '@/components/health/healthAppearances';
import {
  useHealthConnectionState,
  useHealthProviderName,
} from '@/components/health/useHealthConnection';
import { Button } from '@/components/ui/Button';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { useAccountSession } from '@/hooks/useAuth';
import { useImportedHealthDays } from '@/hooks/useRecords';
import { useWrites } from '@/hooks/useWrites';
import { askConfirmation, showToast } from '@/stores/overlays';

import { HealthStatus } from './HealthStatus';
import { ImportedMetrics } from './ImportedMetrics';
import { SampleSwitches } from './SampleSwitches';
import { useHealthAvailability } from './useHealthAvailability';

export function HealthScreen() {
  const provider = useHealthProviderName();
  const availability = useHealthAvailability();
  const isAvailable = availability === 'available';
  const isDisconnected = useHealthConnectionState().status === 'disconnected';
  return (
    <StackScreen
      area={HEALTH_APPEARANCES.connection.area}
      title={provider}
      footer={isAvailable && isDisconnected ? <ImportButton /> : undefined}
    >
      <HealthStatus availability={availability} />
      <ImportedMetrics />
      {isAvailable && <SampleSwitches />}
      {isAvailable && !isDisconnected && <ImportButton />}
      <DisconnectButton />
    </StackScreen>
  );
}

function ImportButton() {
  const { t } = useTranslation();
  const { healthConnection } = useAccountSession();
  const { status } = useHealthConnectionState();
  const isDisconnected = status === 'disconnected';
  const mutation = useMutation({
    mutationFn: isDisconnected ? healthConnection.connect : healthConnection.synchronize,
    onError: () => showToast({ message: t('health.connectFailed') }),
  });
  if (status === 'denied') return null;
  return (
    <Button
      label={t(isDisconnected ? 'health.connect' : 'health.syncNow')}
      variant={isDisconnected ? 'filled' : 'outlined'}
      tone={isDisconnected ? 'accent' : 'text'}
      isLoading={mutation.isPending}
      onPress={mutation.mutate}
    />
  );
}

/** Deletes this phone's readings; once it is disconnected, those of other phones. */
function DisconnectButton() {
  const { t } = useTranslation();
  const provider = useHealthProviderName();
  const { reportOutcome } = useWrites();
  const { healthConnection } = useAccountSession();
  const { status, lastImportAt, isDeletionPending } = useHealthConnectionState();
  const hasImportedDays = useImportedHealthDays().length > 0;
  const isDisconnected = status === 'disconnected';

  async function confirmDisconnection(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('health.deleteTitle'),
      message: t(isDisconnected ? 'health.deleteMessage' : 'health.disconnectMessage', {
        provider,
      }),
      confirmLabel: t(isDisconnected ? 'common.delete' : 'health.disconnectAndDelete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await reportOutcome(
      isDisconnected ? healthConnection.deleteAllReadings() : healthConnection.disconnect(),
    );
  }

  if (status === 'denied' && !lastImportAt) return null;
  if (isDisconnected && (isDeletionPending || !hasImportedDays)) return null;
  return (
    <Button
      label={t(isDisconnected ? 'health.deleteImported' : 'health.disconnect')}
      variant="text"
      tone="danger"
      onPress={confirmDisconnection}
    />
  );
}
