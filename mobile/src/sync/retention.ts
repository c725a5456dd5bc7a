import {
  RETAINED_DAY_COUNT,
  RETAINED_GOAL_COUNT,
  RETAINED_MESSAGE_COUNT,
  RETAINED_REPORT_COUNT,
} from '@/api/generated/constants';
import type { RecordSet } from '@/api/types';
import { shiftDate, type LocalDate } from '@/domain/dates';
import { findLatestWeight } from '@/domain/entries/entries';
import { listLiveRecords, selectNewest, type RecordTables } from '@/domain/records';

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
  const isLiveOrRecentlyDeleted = ({ deletedAt }: { deletedAt: string | null }) =>
    deletedAt === null || deletedAt >= startDate;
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
    fasts: Object.values(tables.fasts).filter(isRecentEntry).filter(isLiveOrRecentlyDeleted),
    cycleDays: Object.values(tables.cycleDays),
    promises: Object.values(tables.promises).filter(isLiveOrRecentlyDeleted),
    promiseChecks: Object.values(tables.promiseChecks).filter(isRecentDay),
    goals: selectNewest(listLiveRecords<'goals'>(tables.goals), 'startDate', RETAINED_GOAL_COUNT),
    goalCheckIns: Object.values(tables.goalCheckIns).filter(isRecentDay),
    messages: selectNewest(Object.values(tables.messages), 'createdAt', RETAINED_MESSAGE_COUNT),
    memories: Object.values(tables.memories).filter(isLiveOrRecentlyDeleted),
    reports: selectNewest(Object.values(tables.reports), 'date', RETAINED_REPORT_COUNT),
    healthDays: Object.values(tables.healthDays).filter(isRecentDay),
  };
}
