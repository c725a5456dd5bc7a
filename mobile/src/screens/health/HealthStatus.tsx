import { useTranslation } from 'react-i18next';

import {
  useHealthConnectionState,
  useHealthProviderName,
} from '@/components/health/useHealthConnection';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { useSyncFailure } from '@/hooks/useSyncStatus';
import { useWrites } from '@/hooks/useWrites';
import type { HealthAvailability } from '@/services/health/health';
import { useServices } from '@/services/services';

import { ConnectionCard } from './ConnectionCard';

/** The connection's state, or else what keeps data from being imported or deleted. */
export function HealthStatus({ availability }: { availability?: HealthAvailability }) {
  const { t } = useTranslation();
  const { health } = useServices();
  const { reportOutcome } = useWrites();
  const provider = useHealthProviderName();
  const { status, missingMetric, isDeletionPending } = useHealthConnectionState();
  const syncFailure = useSyncFailure();
  const appearance = { icon: 'alert-circle-outline', area: 'weight' } as const;
  const openButton = (
    <Button
      label={
        availability === 'updateRequired' ? t('health.update') : t('health.open', { provider })
      }
      tone={appearance.area}
      isCompact
      onPress={() => reportOutcome(health.openProviderApp())}
    />
  );

  if (availability === 'unavailable' || availability === 'updateRequired') {
    return (
      <Notice
        {...appearance}
        title={t(`health.${availability}Title`, { provider })}
        message={t(`health.${availability}Message`)}
      >
        {availability === 'updateRequired' ? openButton : undefined}
      </Notice>
    );
  }
  if (status === 'denied' || status === 'noData' || status === 'failed') {
    return (
      <Notice
        {...appearance}
        title={t(`health.${status}Title`)}
        message={t(`health.permissionHelp.${health.provider}`)}
      >
        {openButton}
      </Notice>
    );
  }
  if (status === 'connected' && missingMetric) {
    return (
      <Notice
        {...appearance}
        title={t(`health.missingTitles.${missingMetric}`)}
        message={t('health.missingMessage', {
          help: t(`health.permissionHelp.${health.provider}`),
        })}
      >
        {openButton}
      </Notice>
    );
  }
  if (isDeletionPending && syncFailure) {
    return (
      <Notice
        icon="cloud-off-outline"
        area={appearance.area}
        title={t('sync.states.pending')}
        message={t('health.deletionPending')}
      />
    );
  }
  return <ConnectionCard />;
}
