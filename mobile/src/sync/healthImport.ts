import { getLocalDate, shiftDate, type LocalDate } from '@/domain/dates';
import { sumSleepByWakeDate, type TimeInterval } from '@/domain/health/sleep';
import { deriveDailyId, type RecordFields } from '@/domain/records';
import { listDates, type DateRange } from '@/domain/stats/periods';
import { resolveWallTime } from '@/domain/wallTime';
import type { Health } from '@/services/health/health';

import type { RecordWriter } from './recordWriter';
import type { Replica } from './replica';
import { getRetentionStart } from './retention';

type HealthReading = Omit<RecordFields<'healthDays'>, 'id'>;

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
): Promise<HealthReading[]> {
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

export function hasHealthData({ steps, sleepMin }: Omit<HealthReading, 'date'>): boolean {
  return steps !== null || sleepMin !== null;
}

export async function saveChangedDays(
  readings: readonly HealthReading[],
  replica: Replica,
  writer: RecordWriter,
): Promise<void> {
  for (const reading of readings) {
    const { account, records } = replica.store.getState();
    const id = deriveDailyId(account.id, 'healthDays', reading.date);
    const stored = records.healthDays[id];
    const isChanged =
      stored?.deletedAt === null
        ? stored.steps !== reading.steps || stored.sleepMin !== reading.sleepMin
        : hasHealthData(reading);
    if (isChanged) await writer.saveRecord('healthDays', { id, ...reading });
  }
}
