import { useNavigation } from '@react-navigation/native';
import { addMinutes } from 'date-fns/addMinutes';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useSaveCheck } from '@/components/promises/usePromiseChecks';
import type { LocalDate } from '@/domain/dates';
import { getAlarmDate, SNOOZE_MINUTES } from '@/domain/notifications/alarms';
import type { PromiseNotificationData, ReceivedData } from '@/domain/notifications/notification';
import { getActiveMission, isPromiseDone, type DailyPromise } from '@/domain/promises/promises';
import { useAccount } from '@/hooks/useAccount';
import { useAuth } from '@/hooks/useAuth';
import { useFormat } from '@/hooks/useFormat';
import type { PushEvent } from '@/services/push/push';
import { useServices } from '@/services/services';
import { closeSheetsWithoutInput, showToast } from '@/stores/overlays';
import { useStores } from '@/stores/stores';

import { useAlarmState } from './useAlarmState';
import { useMissionLauncher } from './useMissionLauncher';

/** Handles arriving and tapped notifications, including the tap that launched the app. */
export function useNotificationResponses(): void {
  const { push } = useServices();
  const readAlarmState = useAlarmState();
  const { openMission, openRingingMission } = useMissionLauncher();
  const { markDone, snoozeAlarm } = useAlarmActions();
  const openScreen = useOpenScreen();

  function respondToAlarm(data: PromiseNotificationData, { action, deliveredAt }: PushEvent) {
    const { promises, checks, timezone, hasMissionFeature } = readAlarmState();
    const promise = promises.find(({ id }) => id === data.promiseId);
    if (!promise) return openScreen(data);
    const date = 'date' in data ? data.date : getAlarmDate(promise, deliveredAt, timezone);
    const hasMission = getActiveMission(promise, hasMissionFeature) !== 'none';

    if (isPromiseDone(promise.id, checks, date)) openScreen(data);
    else if (hasMission) openMission({ promiseId: promise.id, date });
    else if (action === 'done') void markDone(promise, date);
    else if (action === 'snooze') void snoozeAlarm(promise, date);
    else openScreen(data);
  }

  const handleEvent = useEffectEvent((event: PushEvent) => {
    if (event.action === 'arrive') openRingingMission();
    else if ('promiseId' in event.data) respondToAlarm(event.data, event);
    else openScreen(event.data);
  });
  useEffect(() => push.onReceive((event) => handleEvent(event)), [push]);
}

/** Returns a function that opens the screen that a notification is about. */
function useOpenScreen(): (data: ReceivedData) => void {
  const navigation = useNavigation();
  const isSignedIn = useAuth((state) => state.status === 'signedIn');
  const isOnboarded = useAccount((account) => account.profile !== null);
  return (data) => {
    if (!isSignedIn || !isOnboarded || data.kind === 'test_alarm') return;
    closeSheetsWithoutInput();
    switch (data.kind) {
      case 'alarm':
      case 'mission_repeat':
      case 'snooze':
        return navigation.navigate('Tabs', { screen: 'Habits' }, { pop: true });
      case 'fast_start':
      case 'fast_goal':
      case 'fast_overdue':
        return navigation.navigate('Fasting');
      case 'period_reminder':
        return navigation.navigate('Cycle');
      case 'coach_message':
        return navigation.navigate('Tabs', { screen: 'Chat' }, { pop: true });
      case 'report':
        return navigation.navigate('Report', { reportId: data.reportId });
    }
  };
}

function useAlarmActions() {
  const { t } = useTranslation();
  const { formatTime } = useFormat();
  const { clock } = useServices();
  const { notifications } = useStores();
  const saveCheck = useSaveCheck();
  return {
    async markDone(promise: DailyPromise, date: LocalDate): Promise<void> {
      if (await saveCheck(promise, date, 'done')) showToast({ message: t('promises.kept') });
    },

    async snoozeAlarm({ id }: DailyPromise, date: LocalDate): Promise<void> {
      const at = addMinutes(clock.getTime(), SNOOZE_MINUTES);
      await notifications.addAlert({ data: { kind: 'snooze', promiseId: id, date }, at });
      showToast({ message: t('notifications.snoozedUntil', { time: formatTime(at) }) });
    },
  };
}
