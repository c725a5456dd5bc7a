import { getLocalDate, shiftDate, type LocalDate } from '@/domain/dates';
import type { HealthDay } from '@/domain/health/healthDays';
import { sumSleepByWakeDate, type TimeInterval } from '@/domain/health/sleep';
import { deriveDailyId, isLive, listLiveRecords } from '@/domain/records';
import { listDates, type DateRange } from '@/domain/stats/periods';
import { resolveWallTime } from '@/domain/wallTime';
import type { Health } from '@/services/health/health';

import type { Replica } from '../replica/replica';
import { getRetentionStart } from '../replica/retention';
import type { RecordWriter } from '../writes/recordWriter';

/** A watch can deliver its data days late, so each import rereads this many days. */
const REIMPORTED_DAY_COUNT = 7;

/** Returns 30 days at first, then the last 7, or every day since `lastImportAt` up to 30. */
export function getImportRange(now: Date, timezone: string, lastImportAt?: string): DateRange {
  const end = getLocalDate(now, timezone);
  const earliestStart = getRetentionStart(end);
  const usualStart = shiftDate(end, 1 - REIMPORTED_DAY_COUNT);
  const lastDate = lastImportAt ? getLocalDate(lastImportAt, timezone) : earliestStart;
  if (lastDate >= usualStart) return { start: usualStart, end };
  return { start: lastDate > earliestStart ? lastDate : earliestStart, end };
}

/** Queries cover whole local days, so a reading can always replace the stored day. */
export async function readHealthDays(
  health: Health,
  range: DateRange,
  timezone: string,
): Promise<HealthDay[]> {
  const buildInterval = (firstDate: LocalDate, lastDate: LocalDate): TimeInterval => ({
    start: resolveWallTime(firstDate, '00:00', timezone),
    end: resolveWallTime(shiftDate(lastDate, 1), '00:00', timezone),
  });
  // The first day's night starts on the day before.
  const sleepInterval = buildInterval(shiftDate(range.start, -1), range.end);
  const sleepByDate = sumSleepByWakeDate(await health.readAsleepIntervals(sleepInterval), timezone);
  return Promise.all(
    listDates(range).map(async (date) => ({
      date,
      steps: await health.readStepCount(buildInterval(date, date)),
      sleepMin: sleepByDate.get(date) ?? null,
    })),
  );
}

export function hasHealthData({ steps, sleepMin }: Omit<HealthDay, 'date'>): boolean {
  return steps !== null || sleepMin !== null;
}

export function listDeviceReadings(replica: Replica, deviceIds: readonly string[]): HealthDay[] {
  const { account, records } = replica.store.getState();
  // A record that the first release stored on the device has no `deviceId`.
  return listLiveRecords<'healthDays'>(records.healthDays).filter(({ deviceId = account.id }) =>
    deviceIds.includes(deviceId),
  );
}

/** A null metric keeps the value that `deviceId` stored before. */
export async function saveChangedDays(
  readings: readonly HealthDay[],
  deviceId: string,
  { replica, writer }: { replica: Replica; writer: RecordWriter },
): Promise<void> {
  for (const { date, ...reading } of readings) {
    const id = deriveDailyId(deviceId, 'healthDays', date);
    const record = replica.store.getState().records.healthDays[id];
    const stored = record && isLive(record) ? record : { steps: null, sleepMin: null };
    const steps = reading.steps ?? stored.steps;
    const sleepMin = reading.sleepMin ?? stored.sleepMin;
    if (steps !== stored.steps || sleepMin !== stored.sleepMin) {
      await writer.saveRecord('healthDays', {
        id,
        deviceId,
        date,
        steps,
        sleepMin,
        isStepMinimum: null,
      });
    }
  }
}
