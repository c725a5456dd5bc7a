import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { Schemas } from '@/api/types';
import { useAccountSession } from '@/hooks/useAuth';
import { ENTRY_SOURCES } from '@/services/health/health';
import { useServices } from '@/services/services';
import type { HealthConnectionState } from '@/sync/health/healthConnectionState';
import type { SampleStatuses } from '@/sync/health/healthSampleImport';

export function useHealthConnectionState(): HealthConnectionState {
  return useStore(useAccountSession().healthConnection.store);
}

/** Returns the name of this phone's health app in the user's language. */
export function useHealthProviderName(): string {
  const { t } = useTranslation();
  return t(`health.providers.${useServices().health.provider}`);
}

export function useSampleStatuses(): SampleStatuses {
  return useStore(useAccountSession().healthConnection.sampleImport.store);
}

/** Returns the name of the health app that `source` identifies, which may be another phone's. */
export function useHealthSourceName(source: Schemas['EntrySource']): string | undefined {
  const { t } = useTranslation();
  if (source === ENTRY_SOURCES.appleHealth) return t('health.providers.appleHealth');
  return source === ENTRY_SOURCES.healthConnect ? t('health.providers.healthConnect') : undefined;
}
