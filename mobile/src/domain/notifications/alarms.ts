import { addMinutes } from 'date-fns/addMinutes';

import { getLocalDate, shiftDate, type LocalDate } from '../dates';
import { isDateSettled } from '../promises/checks';
import { getActiveMission, type DailyPromise, type PromiseCheck } from '../promises/promises';
import { isPromiseDue } from '../promises/schedules';
import { resolveWallTime } from '../wallTime';

/** A mission alarm rings at minutes 0 to 9. */
const MISSION_RING_COUNT = 10;
export const SNOOZE_MINUTES = 10;
/** Without the exact-alarm permission, Android can deliver a notification this late. */
export const MAX_DELIVERY_DELAY_MINUTES = 60;

export interface AlarmState {
  now: Date;
  /** The device's time zone, which the system's repeating triggers follow. */
  timezone: string;
  promises: readonly DailyPromise[];
  checks: readonly PromiseCheck[];
  firstWeekday: number;
  hasMissionFeature: boolean;
}

export interface Occurrence {
  promiseId: string;
  date: LocalDate;
  at: Date;
}

/** Returns the pending mission alarms that are ringing or due within `dayCount` days, nearest first. */
export function listMissionOccurrences(state: AlarmState, dayCount: number): Occurrence[] {
  const { now, timezone } = state;
  const ringingSince = addMinutes(now, -MISSION_RING_COUNT);
  const firstDate = getLocalDate(ringingSince, timezone);
  const dates = Array.from({ length: dayCount + 1 }, (_, index) => shiftDate(firstDate, index));
  return state.promises
    .filter((promise) => getActiveMission(promise, state.hasMissionFeature) !== 'none')
    .flatMap((promise) =>
      dates
        .filter((date) => isPromiseDue(promise, date) && !isDateSettled(promise, date, state))
        .map((date) => ({
          promiseId: promise.id,
          date,
          at: resolveWallTime(date, promise.time, timezone),
        }))
        .filter(({ at }) => isAlarmSet(promise, at)),
    )
    .filter(({ at }) => at > ringingSince)
    .sort((first, second) => first.at.getTime() - second.at.getTime());
}

export function findRingingMission(state: AlarmState): Occurrence | undefined {
  return listMissionOccurrences(state, 1).find(({ at }) => at <= state.now);
}

/** True during the minutes in which the mission alarm of `promise` rings on `date`. */
export function isMissionRinging(
  promise: DailyPromise,
  date: LocalDate,
  { now, timezone }: Pick<AlarmState, 'now' | 'timezone'>,
): boolean {
  const at = resolveWallTime(date, promise.time, timezone);
  return isAlarmSet(promise, at) && at <= now && now < addMinutes(at, MISSION_RING_COUNT);
}

/** False if the alarm was created, moved or resumed in the minutes in which it would have rung. */
function isAlarmSet({ alarmChangedAt }: DailyPromise, alarmTime: Date): boolean {
  if (!alarmChangedAt) return true;
  const changedAt = new Date(alarmChangedAt);
  return changedAt <= alarmTime || changedAt >= addMinutes(alarmTime, MISSION_RING_COUNT);
}

/** Returns the instants 1 to 9 minutes after `alarmTime` that are later than `now`. */
export function listRepeatTimes(alarmTime: Date, now: Date): Date[] {
  return Array.from({ length: MISSION_RING_COUNT - 1 }, (_, index) =>
    addMinutes(alarmTime, index + 1),
  ).filter((repeatTime) => repeatTime > now);
}

/** Returns the date that a first alert was for, which is the day before if a delay passed midnight. */
export function getAlarmDate(
  promise: DailyPromise,
  deliveredAt: Date,
  timezone: string,
): LocalDate {
  const deliveryDate = getLocalDate(deliveredAt, timezone);
  const previousDate = shiftDate(deliveryDate, -1);
  const previousAlarmTime = resolveWallTime(previousDate, promise.time, timezone);
  const isDelayed = deliveredAt < addMinutes(previousAlarmTime, MAX_DELIVERY_DELAY_MINUTES);
  return isDelayed ? previousDate : deliveryDate;
}
