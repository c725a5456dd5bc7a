import { buildPromise, buildPromiseCheck, NOW, TODAY } from '@test/builders';
import { buildFast } from '@test/cycleAndFastingBuilders';

import { getAlarmDate } from './alarms';
import type { NotificationData } from './notification';
import { canScheduleAlarm, planNotifications, type PlanInput } from './planNotifications';

/** Returns the triggers of one kind of notification. The default time is Sunday at 12:00 UTC. */
function planTriggers(kind: NotificationData['kind'], overrides: Partial<PlanInput>) {
  const plan = planNotifications({
    now: new Date(NOW),
    timezone: 'UTC',
    promises: [],
    checks: [],
    firstWeekday: 1,
    hasMissionFeature: true,
    activeFast: undefined,
    fastingStartTime: null,
    pendingAlerts: [],
    ...overrides,
  });
  return plan.filter(({ data }) => data.kind === kind).map(({ trigger }) => trigger);
}

function buildDatedTrigger(instant: string) {
  return { type: 'date', at: new Date(instant).toISOString() };
}

describe('first alerts', () => {
  test('a daily promise has one daily trigger', () => {
    expect(planTriggers('alarm', { promises: [buildPromise()] })).toEqual([
      { type: 'daily', time: '22:00' },
    ]);
  });

  test('a promise on some weekdays has a weekly trigger for each', () => {
    const triggers = planTriggers('alarm', { promises: [buildPromise({ repeatDays: [1, 3, 5] })] });

    expect(triggers).toEqual(
      [1, 3, 5].map((weekday) => ({ type: 'weekly', time: '22:00', weekday })),
    );
  });

  test.each([
    ['Asia/Seoul', '2027-01-12T09:00+09:00'],
    ['Europe/Madrid', '2027-01-12T09:00+01:00'],
  ])('a one-time promise rings at its wall time in %s', (timezone, expectedInstant) => {
    const promises = [buildPromise({ repeatDays: [], startDate: '2027-01-12', time: '09:00' })];

    expect(planTriggers('alarm', { promises, timezone })).toEqual([
      buildDatedTrigger(expectedInstant),
    ]);
  });

  test.each([{ active: false }, { alarm: false }])('a promise with %j has none', (overrides) => {
    expect(planTriggers('alarm', { promises: [buildPromise(overrides)] })).toEqual([]);
  });

  test("an early completion replaces only that weekday's trigger with eight dated ones", () => {
    const promise = buildPromise();
    const laterSundays = ['01-17', '01-24', '01-31', '02-07', '02-14', '02-21', '02-28', '03-07'];

    const triggers = planTriggers('alarm', {
      promises: [promise],
      checks: [buildPromiseCheck(promise)],
    });

    expect(triggers).toEqual([
      ...[1, 2, 3, 4, 5, 6].map((weekday) => ({ type: 'weekly', time: '22:00', weekday })),
      ...laterSundays.map((day) => buildDatedTrigger(`2027-${day}T22:00Z`)),
    ]);
  });

  test('a completion after the alarm keeps the daily trigger', () => {
    const promise = buildPromise({ time: '07:00' });

    const triggers = planTriggers('alarm', {
      promises: [promise],
      checks: [buildPromiseCheck(promise)],
    });

    expect(triggers).toEqual([{ type: 'daily', time: '07:00' }]);
  });

  test.each([
    ['02:30', '2027-03-13T12:00Z', '2027-03-14T03:00-04:00'],
    ['01:30', '2027-11-06T12:00Z', '2027-11-07T01:30-04:00'],
  ])('%s rings once on the Sunday of a DST transition', (time, now, expectedInstant) => {
    const promises = [buildPromise({ time })];

    const triggers = planTriggers('alarm', {
      promises,
      now: new Date(now),
      timezone: 'America/New_York',
    });

    expect(triggers.slice(0, 7)).toEqual([
      ...[1, 2, 3, 4, 5, 6].map((weekday) => ({ type: 'weekly', time, weekday })),
      buildDatedTrigger(expectedInstant),
    ]);
  });

  test('an alert that is delayed past midnight belongs to the day before', () => {
    const promise = buildPromise({ time: '23:58' });

    expect(getAlarmDate(promise, new Date('2027-01-11T00:03Z'), 'UTC')).toBe('2027-01-10');
  });
});

describe('mission repeats', () => {
  const oneTimeMission = { mission: 'math' as const, repeatDays: [], startDate: TODAY };

  test('they follow at minutes 1 to 9', () => {
    const triggers = planTriggers('mission_repeat', { promises: [buildPromise(oneTimeMission)] });

    expect(triggers).toEqual(
      [...'123456789'].map((minute) => buildDatedTrigger(`${TODAY}T22:0${minute}Z`)),
    );
  });

  test('a mission that is ringing across midnight keeps its remaining repeats', () => {
    const promises = [buildPromise({ ...oneTimeMission, time: '23:55' })];

    const triggers = planTriggers('mission_repeat', {
      promises,
      now: new Date('2027-01-11T00:02:30Z'),
    });

    expect(triggers).toEqual(['2027-01-11T00:03Z', '2027-01-11T00:04Z'].map(buildDatedTrigger));
  });

  test('a completed mission has none', () => {
    const promise = buildPromise({ ...oneTimeMission, time: '11:58' });

    expect(
      planTriggers('mission_repeat', { promises: [promise], checks: [buildPromiseCheck(promise)] }),
    ).toEqual([]);
  });

  test('after a downgrade the alarm rings without them', () => {
    const input = { promises: [buildPromise({ mission: 'math' })], hasMissionFeature: false };

    expect(planTriggers('alarm', input)).toHaveLength(1);
    expect(planTriggers('mission_repeat', input)).toEqual([]);
  });

  test('three daily missions get them for the six nearest occurrences', () => {
    const promises = ['13:00', '14:00', '15:00'].map((time) =>
      buildPromise({ time, mission: 'math' }),
    );

    const triggers = planTriggers('mission_repeat', { promises });

    expect(triggers).toHaveLength(54);
    expect(triggers.at(-1)).toEqual(buildDatedTrigger('2027-01-11T15:09Z'));
  });

  test("a daily mission does not displace a weekly mission's next repeats", () => {
    const promises = [
      buildPromise({ mission: 'math' }),
      buildPromise({ mission: 'math', repeatDays: [7], time: '07:00' }),
    ];

    expect(planTriggers('mission_repeat', { promises })).toContainEqual(
      buildDatedTrigger('2027-01-17T07:09Z'),
    );
  });
});

describe('pending notifications', () => {
  const promise = buildPromise({ time: '11:55', repeatDays: [], startDate: TODAY });
  const snooze = {
    data: { kind: 'snooze', promiseId: promise.id, date: TODAY },
    at: new Date(`${TODAY}T12:05Z`),
  } as const;

  test('a snooze is retained', () => {
    const triggers = planTriggers('snooze', { promises: [promise], pendingAlerts: [snooze] });

    expect(triggers).toEqual([buildDatedTrigger(`${TODAY}T12:05Z`)]);
  });

  test('completing the promise removes its snooze', () => {
    const checks = [buildPromiseCheck(promise)];

    expect(
      planTriggers('snooze', { promises: [promise], checks, pendingAlerts: [snooze] }),
    ).toEqual([]);
  });

  test('an alert that the system has not delivered on time is retained', () => {
    const lateAlert = {
      data: { kind: 'alarm', promiseId: promise.id },
      at: new Date(`${TODAY}T11:55Z`),
    } as const;

    expect(planTriggers('alarm', { promises: [promise], pendingAlerts: [lateAlert] })).toHaveLength(
      1,
    );
  });
});

describe('fasting reminders', () => {
  const activeFast = buildFast({ plan: '16:8', startHoursAgo: 1 });

  test('the planned start repeats daily', () => {
    expect(planTriggers('fast_start', { fastingStartTime: '20:00' })).toEqual([
      { type: 'daily', time: '20:00' },
    ]);
  });

  test.each([
    ['fast_goal', '2027-01-11T03:00Z'],
    ['fast_overdue', '2027-01-11T11:00Z'],
  ] as const)('%s follows the actual start', (kind, expectedInstant) => {
    expect(planTriggers(kind, { activeFast, fastingStartTime: '20:00' })).toEqual([
      buildDatedTrigger(expectedInstant),
    ]);
  });

  test('an active fast suppresses the start reminder', () => {
    expect(planTriggers('fast_start', { activeFast, fastingStartTime: '20:00' })).toEqual([]);
  });
});

describe('canScheduleAlarm', () => {
  const fullSchedule = Array.from({ length: 7 }, () =>
    buildPromise({ repeatDays: [1, 2, 3, 4, 5, 6] }),
  );

  test('rejects an alarm whose first alerts would not fit', () => {
    expect(canScheduleAlarm(buildPromise(), fullSchedule, TODAY)).toBe(false);
  });

  test('accepts a promise without an alarm', () => {
    expect(canScheduleAlarm(buildPromise({ alarm: false }), fullSchedule, TODAY)).toBe(true);
  });

  test('does not count an edited promise twice', () => {
    expect(fullSchedule.every((promise) => canScheduleAlarm(promise, fullSchedule, TODAY))).toBe(
      true,
    );
  });
});
