import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState, Keyboard } from 'react-native';
import { useStore } from 'zustand';

import { subscribeToAppState } from '@/services/appState';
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
  const { status, handleBackground, handleForeground, unlockApp } = useStore(lock);
  const isEnabled = useStore(preferences, (state) => state.isLockEnabled);
  const [isActive, setIsActive] = useState(AppState.currentState !== 'background');
  const promptMessage = t('lock.prompt');

  useEffect(() => appearance.setRecentsPreviewHidden(isEnabled), [appearance, isEnabled]);

  useEffect(() => {
    return subscribeToAppState((appState) => {
      setIsActive(appState === 'active');
      if (appState === 'background') handleBackground();
      if (appState === 'active') handleForeground();
    });
  }, [handleBackground, handleForeground]);

  useEffect(() => {
    if (!isEnabled || status !== 'locked') return;
    dismissTransientOverlays();
    if (isActive) void unlockApp(promptMessage);
  }, [isEnabled, isActive, status, unlockApp, promptMessage]);

  // A field under the cover can take the focus, as a mission's does, and its keyboard hides Unlock.
  useEffect(() => {
    if (!isEnabled || status === 'unlocked') return;
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, [isEnabled, status]);

  return {
    isCovered: isEnabled && (status !== 'unlocked' || !isActive),
    isLocked: status !== 'unlocked',
    requestUnlock: () => void unlockApp(promptMessage),
  };
}
