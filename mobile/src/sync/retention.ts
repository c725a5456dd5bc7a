import type { RecordSet } from '@/api/types';
import { shiftDate, type LocalDate } from '@/domain/dates';
import { findLatestWeight } from '@/domain/entries';
import { listLiveRecords, type RecordTables } from '@/domain/records';

const RETAINED_DAY_COUNT = 30;
const RETAINED_MESSAGE_COUNT = 50;
export const RETAINED_REPORT_COUNT = 30;

/** Returns the first date for which the device holds every entry. */
export function getRetentionStart(today: LocalDate): LocalDate {
  return shiftDate(today, 1 - RETAINED_DAY_COUNT);
}

/** Returns the records to keep on the device, so that start-up work does not grow with history. */
export function selectRetainedRecords(tables: RecordTables, today: LocalDate): RecordSet {
  const startDate = getRetentionStart(today);
  const isRecentEntry = ({ localDate }: { localDate: LocalDate | null }) =>
    localDate === null || localDate >= startDate;
  const isRecentDay = ({ date }: { date: LocalDate }) => date >= startDate;
  const lastOlderWeight = findLatestWeight(
    listLiveRecords<'weights'>(tables.weights).filter((weight) => !isRecentEntry(weight)),
  );

  return {
    meals: Object.values(tables.meals).filter(isRecentEntry),
    workouts: Object.values(tables.workouts).filter(isRecentEntry),
    water: Object.values(tables.water).filter(isRecentEntry),
    weights: Object.values(tables.weights).filter(
      (weight) => isRecentEntry(weight) || weight === lastOlderWeight,
    ),
    fasts: Object.values(tables.fasts).filter(isRecentEntry),
    cycleDays: Object.values(tables.cycleDays),
    promises: Object.values(tables.promises),
    promiseChecks: Object.values(tables.promiseChecks).filter(isRecentDay),
    goals: Object.values(tables.goals),
    goalCheckIns: Object.values(tables.goalCheckIns).filter(isRecentDay),
    messages: Object.values(tables.messages)
      .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt))
      .slice(0, RETAINED_MESSAGE_COUNT),
    memories: Object.values(tables.memories),
    reports: Object.values(tables.reports)
      .sort((first, second) => Date.parse(second.date) - Date.parse(first.date))
      .slice(0, RETAINED_REPORT_COUNT),
    healthDays: Object.values(tables.healthDays).filter(isRecentDay),
  };
}
