import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { Collection, RecordOf } from '@/api/types';
import { ENTRY_COLLECTIONS, mapCollections } from '@/domain/collections';
import type { LocalDate } from '@/domain/dates';
import { sumDayTotals, type DayTotals, type EntryLists } from '@/domain/entries/entries';
import { listEndedFasts } from '@/domain/fasting/fasting';
import { isTypedReading, mergeHealthReadings, type HealthDay } from '@/domain/health/healthDays';
import { listLiveRecords, type RecordTables } from '@/domain/records';
import type { StatsRecords } from '@/domain/stats/statsDays';

import { useAccountSession } from './useAuth';

/** Returns the device's records that are not deleted, with queued writes applied. */
export function useRecords<C extends Collection>(collection: C): RecordOf<C>[] {
  const table = useStore(useAccountSession().replica.store, (state) => state.records[collection]);
  return useMemo(() => listLiveRecords<C>(table), [table]);
}

/** Returns one record, even if it is deleted. */
export function useRecord<C extends Collection>(
  collection: C,
  id: string,
): RecordOf<C> | undefined {
  return useStore(useAccountSession().replica.store, (state) => state.records[collection][id]);
}

/** Returns the tables of `collections`. The result keeps its identity until one of them changes. */
export function useRecordTables<C extends Collection>(
  collections: readonly C[],
): Pick<RecordTables, C> {
  const { store } = useAccountSession().replica;
  return useStore(
    store,
    useShallow(
      ({ records }) =>
        mapCollections(collections, (name) => records[name]) as Pick<RecordTables, C>,
    ),
  );
}

export function useEntryLists(): EntryLists {
  const tables = useRecordTables(ENTRY_COLLECTIONS);
  return useMemo(
    () =>
      mapCollections(ENTRY_COLLECTIONS, (name) =>
        listLiveRecords<Collection>(tables[name]),
      ) as EntryLists,
    [tables],
  );
}

/** Returns one day per date, whichever devices read it. */
export function useHealthDays(): HealthDay[] {
  const readings = useRecords('healthDays');
  return useMemo(() => mergeHealthReadings(readings), [readings]);
}

/** Returns one day per date of the health apps' readings, without typed values. */
export function useImportedHealthDays(): HealthDay[] {
  const readings = useRecords('healthDays');
  return useMemo(
    () => mergeHealthReadings(readings.filter((reading) => !isTypedReading(reading))),
    [readings],
  );
}

/** Returns every record that counts toward a day's metrics. */
export function useStatsRecords(): StatsRecords {
  const entryLists = useEntryLists();
  const fasts = useRecords('fasts');
  const healthDays = useHealthDays();
  return useMemo(
    () => ({ ...entryLists, fasts: listEndedFasts(fasts), healthDays }),
    [entryLists, fasts, healthDays],
  );
}

export function useDayTotals(date: LocalDate): DayTotals {
  const lists = useEntryLists();
  return useMemo(() => sumDayTotals(lists, date), [lists, date]);
}
