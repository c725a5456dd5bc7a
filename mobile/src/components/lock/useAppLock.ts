import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { useServices } from '@/services/services';
import { dismissTransientOverlays } from '@/stores/overlays';
import { useStores } from '@/stores/stores';

interface AppLockView {
  /** True while locked, and also while the app switcher shows the app. */
  isCovered: boolean;
  isLocked: boolean;
  requestUnlock(): void;
}

export function useAppLock(): AppLockView {
  const { t } = useTranslation();
  const { appearance } = useServices();
  const { lock, preferences } = useStores();
  const { status, lockApp, unlockApp } = useStore(lock);
  const isEnabled = useStore(preferences, (state) => state.isLockEnabled);
  const [isActive, setIsActive] = useState(AppState.currentState !== 'background');
  const promptMessage = t('lock.prompt');

  useEffect(() => appearance.setRecentsPreviewHidden(isEnabled), [appearance, isEnabled]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      setIsActive(appState === 'active');
      if (appState === 'background') lockApp();
    });
    return () => subscription.remove();
  }, [lockApp]);

  useEffect(() => {
    if (!isEnabled || status !== 'locked') return;
    dismissTransientOverlays();
    if (isActive) void unlockApp(promptMessage);
  }, [isEnabled, isActive, status, unlockApp, promptMessage]);

  return {
    isCovered: isEnabled && (status !== 'unlocked' || !isActive),
    isLocked: status !== 'unlocked',
    requestUnlock: () => void unlockApp(promptMessage),
  };
}
