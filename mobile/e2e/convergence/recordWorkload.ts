import { expect } from '@playwright/test';

import { readData } from '@/api/client';
import type { RecordOf } from '@/api/types';
import { isLive } from '@/domain/records';
import { isWriteOfRecord, type EditableCollection } from '@/sync/writes/writes';

import type { Device } from './Device';
import { PARENT_GOAL, PARENT_PROMISE, RECORD_COUNT, type RecordDriver } from './records';
import type { Workload } from './simulation';

const DELETED = 'deleted';

/** A write that the app confirmed to its user. */
interface ConfirmedWrite {
  author: Device;
  recordId: string;
  value: unknown;
  version: string;
  /** The version that the author's device showed before, if any. */
  seenVersion: string | undefined;
}

/** Both devices save, delete and restore the same few records of `collection`. */
export function createRecordWorkload<C extends EditableCollection>(
  collection: C,
  driver: RecordDriver<C>,
): Workload {
  const writes: ConfirmedWrite[] = [];

  function readValue(record: RecordOf<C> | undefined): unknown {
    return record && isLive(record) ? driver.readValue(record) : DELETED;
  }

  function findRecord(device: Device, id: string): RecordOf<C> | undefined {
    return device.replica.store.getState().records[collection][id];
  }

  function listNotices(device: Device, id: string) {
    const { items } = device.replica.writeQueue.store.getState();
    return items.map(({ payload }) => payload).filter((write) => isWriteOfRecord(write, id));
  }

  async function logWrite(author: Device, recordId: string, write: () => Promise<void>) {
    const seenVersion = findRecord(author, recordId)?.updatedAt;
    await write();
    const record = findRecord(author, recordId)!;
    writes.push({
      author,
      recordId,
      seenVersion,
      value: readValue(record),
      version: record.updatedAt,
    });
  }

  /** True if the user knowingly replaced `write`, or if `later` says the same. */
  function isReplacedHarmlessly(write: ConfirmedWrite, later: ConfirmedWrite): boolean {
    const isRecreation = write.value === DELETED && later.seenVersion === undefined;
    return (
      later.author === write.author ||
      later.seenVersion === write.version ||
      later.value === write.value ||
      isRecreation
    );
  }

  function hasVanished(write: ConfirmedWrite, index: number): boolean {
    const laterWrites = writes
      .slice(index + 1)
      .filter(({ recordId }) => recordId === write.recordId);
    const hasNotice = listNotices(write.author, write.recordId).some(
      (notice) => notice.kind === 'record' && notice.record.updatedAt === write.version,
    );
    const isLast = laterWrites.length === 0;
    return (
      !isLast && !hasNotice && !laterWrites.some((later) => isReplacedHarmlessly(write, later))
    );
  }

  return {
    async prepareAccount(api) {
      const promiseParams = { path: { id: PARENT_PROMISE.id } };
      await readData(api.PUT('/promises/{id}', { params: promiseParams, body: PARENT_PROMISE }));
      const goalParams = { path: { id: PARENT_GOAL.id } };
      await readData(api.PUT('/goals/{id}', { params: goalParams, body: PARENT_GOAL }));
    },

    async runStep(device, { action, targetIndex }, stepIndex) {
      const { writer, replica } = device;
      const userId = replica.getServerAccount().id;
      const key = { userId, deviceId: device.id, recordIndex: targetIndex % RECORD_COUNT };
      const record = driver.buildRecord(key, stepIndex);
      const shown = findRecord(device, record.id);
      const rejected = replica.writeQueue.store
        .getState()
        .items.find((item) => item.rejection && isWriteOfRecord(item.payload, record.id));
      if (action === 'save') {
        await logWrite(device, record.id, () => writer.saveRecord(collection, record));
      } else if (action === 'delete' && shown && isLive(shown)) {
        await logWrite(device, record.id, () => writer.deleteRecord(collection, shown));
      } else if (action === 'restore' && rejected) {
        await logWrite(device, record.id, () => writer.repeatWrite(rejected.payload));
      }
    },

    checkResult(devices, server) {
      const lastValues = new Map(writes.map(({ recordId, value }) => [recordId, value]));
      const readValues = (find: (id: string) => RecordOf<C> | undefined) =>
        new Map([...lastValues.keys()].map((id) => [id, readValue(find(id))]));
      const stored: RecordOf<C>[] = server.records[collection];

      for (const device of devices) {
        const { items } = device.replica.writeQueue.store.getState();
        const failed = items.filter(({ rejection }) => rejection?.code !== 'write_conflict');
        expect(failed, 'unsent or rejected writes').toEqual([]);
        expect(
          readValues((id) => findRecord(device, id)),
          'a device',
        ).toEqual(lastValues);
      }
      expect(
        readValues((id) => stored.find((record) => record.id === id)),
        'the server',
      ).toEqual(lastValues);
      const vanishedValues = writes.filter(hasVanished).map(({ value }) => value);
      expect(vanishedValues, 'writes that vanished without a notice').toEqual([]);
    },
  };
}
