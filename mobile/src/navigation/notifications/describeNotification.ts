import type { TFunction } from 'i18next';

import type { AlarmState } from '@/domain/notifications/alarms';
import type { PlannedNotification } from '@/domain/notifications/notification';
import { getActiveMission } from '@/domain/promises/promises';
import type { LocalNotification, PushLabels } from '@/services/push/push';

export function getPushLabels(t: TFunction): PushLabels {
  return {
    channels: t('notifications.channels', { returnObjects: true }),
    actions: { done: t('common.done'), snooze: t('notifications.snooze') },
  };
}

/** Adds the text, channel and actions to a planned notification. */
export function describeNotification(
  t: TFunction,
  planned: PlannedNotification,
  { promises, hasMissionFeature }: AlarmState,
): LocalNotification {
  const { data } = planned;
  if (!('promiseId' in data)) {
    return {
      ...planned,
      title: t(`notifications.content.${data.kind}.title`),
      body: t(`notifications.content.${data.kind}.body`),
      channel: data.kind === 'test_alarm' ? 'alarms' : 'reminders',
      hasAlarmActions: false,
    };
  }

  const promise = promises.find(({ id }) => id === data.promiseId);
  if (!promise) throw new Error(`The plan has no promise with id ${data.promiseId}.`);
  const mission = getActiveMission(promise, hasMissionFeature);
  return {
    ...planned,
    title: promise.title,
    body: t(`notifications.alarmBodies.${mission}`),
    channel: 'alarms',
    hasAlarmActions: mission === 'none',
  };
}
