import { PERIOD_REMINDER_TIME } from '../cycle/periodReminder';
import { shiftDate, type LocalDate } from '../dates';
import { getFastGoalTime, getFastOverdueTime, type Fast } from '../fasting/fasting';
import { isDateSettled } from '../promises/checks';
import type { DailyPromise } from '../promises/promises';
import { resolveWallTime, type WallTime } from '../wallTime';
import { EVERY_WEEKDAY } from '../weekdays';
import type { AlarmState } from './alarms';
import type { NotificationData } from './notification';
import { findNextDate, getNextAlertTime, type Recurrence } from './recurrence';

export interface AlertState extends AlarmState {
  activeFast: Fast | undefined;
  fastingStartTime: WallTime | null;
  periodReminderDate?: LocalDate;
}

/** The next notification of one promise or reminder. */
export interface Alert {
  data: NotificationData;
  at: Date;
  recurrence?: Recurrence;
}

/** Nearest first. */
export function listNextAlerts(state: AlertState): Alert[] {
  const promiseAlerts = state.promises.flatMap((promise) => findPromiseAlert(promise, state) ?? []);
  return [...promiseAlerts, ...listFastingAlerts(state), ...listPeriodAlerts(state)]
    .filter(({ at }) => at > state.now)
    .sort((first, second) => first.at.getTime() - second.at.getTime());
}

function findPromiseAlert(promise: DailyPromise, state: AlertState): Alert | null {
  if (!promise.active || !promise.alarm) return null;
  const { now, timezone } = state;
  const { id, time, startDate, repeatDays } = promise;
  const data = { kind: 'alarm', promiseId: id } as const;
  if (repeatDays.length === 0) {
    const isSettled = isDateSettled(promise, startDate, state);
    return isSettled ? null : { data, at: resolveWallTime(startDate, time, timezone) };
  }

  const nextDate = findNextDate(time, now, timezone);
  let firstDate = nextDate > startDate ? nextDate : startDate;
  while (isDateSettled(promise, firstDate, state)) firstDate = shiftDate(firstDate, 1);
  return toAlert({ data, time, timezone, weekdays: repeatDays, firstDate });
}

function listFastingAlerts({ activeFast, fastingStartTime, now, timezone }: AlertState): Alert[] {
  const alerts: Alert[] = [];
  if (activeFast) {
    alerts.push(
      { data: { kind: 'fast_goal' }, at: getFastGoalTime(activeFast) },
      { data: { kind: 'fast_overdue' }, at: getFastOverdueTime(activeFast) },
    );
  } else if (fastingStartTime) {
    alerts.push(
      toAlert({
        data: { kind: 'fast_start' },
        time: fastingStartTime,
        timezone,
        weekdays: EVERY_WEEKDAY,
        firstDate: findNextDate(fastingStartTime, now, timezone),
      }),
    );
  }
  return alerts;
}

function listPeriodAlerts({ periodReminderDate, timezone }: AlertState): Alert[] {
  if (!periodReminderDate) return [];
  const at = resolveWallTime(periodReminderDate, PERIOD_REMINDER_TIME, timezone);
  return [{ data: { kind: 'period_reminder' }, at }];
}

function toAlert(recurrence: Recurrence): Alert {
  return { data: recurrence.data, at: getNextAlertTime(recurrence), recurrence };
}
