import { subMinutes } from 'date-fns/subMinutes';
import { randomUUID } from 'node:crypto';

import { readData, type ApiClient } from '@/api/client';
import { shiftDate, type LocalDate } from '@/domain/dates';

import { START_TIME } from './fixtures';

/** Switches cycle tracking on, and logs `dayCount` days from each start date. */
export async function logPeriods(
  api: ApiClient,
  startDates: LocalDate[],
  dayCount = 5,
): Promise<void> {
  await readData(api.PATCH('/profile', { body: { cycleTracking: true } }));
  for (const startDate of startDates) {
    for (let offset = 0; offset < dayCount; offset++) {
      const params = { path: { id: randomUUID() } };
      const body = {
        date: shiftDate(startDate, offset),
        flow: 'medium',
        updatedAt: START_TIME,
      } as const;
      await readData(api.PUT('/entries/cycle-days/{id}', { params, body }));
    }
  }
}

/** Logs a 16:8 fast. Both offsets count back from `START_TIME`; without the second it is active. */
export async function logFast(
  api: ApiClient,
  startHoursAgo: number,
  endHoursAgo?: number,
): Promise<void> {
  const toInstant = (hoursAgo: number) => subMinutes(START_TIME, hoursAgo * 60).toISOString();
  const body = {
    plan: '16:8',
    startAt: toInstant(startHoursAgo),
    endAt: endHoursAgo === undefined ? null : toInstant(endHoursAgo),
    timezone: 'UTC',
    updatedAt: START_TIME,
  } as const;
  await readData(api.PUT('/entries/fasts/{id}', { params: { path: { id: randomUUID() } }, body }));
}
