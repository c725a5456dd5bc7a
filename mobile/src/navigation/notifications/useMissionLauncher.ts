import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';
import { AppState, Keyboard } from 'react-native';

import { useCanAlarmsRing } from '@/components/notifications/useNotificationPermission';
import { findRingingMission } from '@/domain/notifications/alarms';
import { closeAllSheets, useOverlays } from '@/stores/overlays';

import type { RootStackParams } from '../routes';
import { useAlarmState } from './useAlarmState';

/** Keeps the Mission screen on top of the stack for as long as a mission alarm is ringing. */
export function useMissionLauncher() {
  const navigation = use(NavigationContainerRefContext);
  const readAlarmState = useAlarmState();
  const canRing = useCanAlarmsRing();

  /** A mission that is already open keeps its progress, and a form keeps its unsaved input. */
  function openMission({ promiseId, date }: RootStackParams['Mission']): void {
    if (!navigation || navigation.getCurrentRoute()?.name === 'Mission') return;
    if (!useOverlays.getState().hasUnsavedInput) closeAllSheets();
    Keyboard.dismiss();
    navigation.navigate('Mission', { promiseId, date });
  }

  function openRingingMission(): void {
    const occurrence = canRing && findRingingMission(readAlarmState());
    if (occurrence) openMission(occurrence);
  }

  const handleChange = useEffectEvent(openRingingMission);
  useEffect(() => {
    handleChange();
    const unsubscribeNavigation = navigation?.addListener('state', () => handleChange());
    const appStateSubscription = AppState.addEventListener('change', () => handleChange());
    return () => {
      unsubscribeNavigation?.();
      appStateSubscription.remove();
    };
  }, [canRing, navigation, readAlarmState]);

  return { openMission, openRingingMission };
}
