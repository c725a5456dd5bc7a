import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { useAccountSession } from '@/hooks/useAuth';
import { useServices } from '@/services/services';
import type { HealthConnectionState } from '@/sync/healthConnectionState';

export function useHealthConnectionState(): HealthConnectionState {
  return useStore(useAccountSession().healthConnection.store);
}

/** Returns the name of this phone's health app in the user's language. */
export function useHealthProviderName(): string {
  const { t } = useTranslation();
  return t(`health.providers.${useServices().health.provider}`);
}
