import { NavigationContainerRefContext } from '@react-navigation/native';
import isDeepEqual from 'fast-deep-equal';
import { use, useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';

import { useCanAlarmsRing } from '@/components/notifications/useNotificationPermission';
import { findRingingMission, isMissionRinging } from '@/domain/notifications/alarms';
import { subscribeToAppState } from '@/services/appState';
import { closeSheetsWithoutInput } from '@/stores/overlays';

import type { RootStackParams } from '../routes';
import { useAlarmState } from './useAlarmState';

type MissionParams = RootStackParams['Mission'];

/** Keeps the Mission screen on top of the stack for as long as a mission alarm is ringing. */
export function useMissionLauncher() {
  const navigation = use(NavigationContainerRefContext);
  const readAlarmState = useAlarmState();
  const canRing = useCanAlarmsRing();

  function findOpenMission(): MissionParams | undefined {
    const route = navigation?.getCurrentRoute();
    return route?.name === 'Mission' ? (route.params as MissionParams) : undefined;
  }

  /** Replaces any other mission. An open one keeps its progress, and a form its unsaved input. */
  function openMission({ promiseId, date }: MissionParams): void {
    if (!navigation || isDeepEqual(findOpenMission(), { promiseId, date })) return;
    closeSheetsWithoutInput();
    Keyboard.dismiss();
    navigation.navigate('Mission', { promiseId, date });
  }

  /** Of two missions that ring at once, the open one stays. */
  function openRingingMission(): void {
    const state = readAlarmState();
    const mission = findOpenMission();
    const promise = state.promises.find(({ id }) => id === mission?.promiseId);
    if (mission && promise && isMissionRinging(promise, mission.date, state)) return;
    const occurrence = canRing && findRingingMission(state);
    if (occurrence) openMission(occurrence);
  }

  const handleChange = useEffectEvent(openRingingMission);
  useEffect(() => {
    handleChange();
    const unsubscribeNavigation = navigation?.addListener('state', () => handleChange());
    const unsubscribeAppState = subscribeToAppState(() => handleChange());
    return () => {
      unsubscribeNavigation?.();
      unsubscribeAppState();
    };
  }, [canRing, navigation, readAlarmState]);

  return { openMission, openRingingMission };
}
