// The system's pickers return whole minutes, while a time from the clock has seconds.
import { act } from '@testing-library/react-native';

import type { Fast } from '@/domain/fasting/fasting';
import { NativeDateTimePicker } from '@/services/dateTimePicker/DateTimePicker';
import { createTestServices } from '@test/createTestServices';
import { buildFast } from '@test/cycleAndFastingBuilders';
import { pressControl } from '@test/renderApp';

import { createFastingApi, getWheel, openFasting } from './fastingWheel';

async function openWithNativePicker(fast: Fast) {
  const api = createFastingApi(fast);
  const services = Object.assign(createTestServices(api), { DateTimePicker: NativeDateTimePicker });
  await openFasting(api, services);
  return api;
}

async function pickTime(label: string, instant: string) {
  await pressControl(new RegExp(`^${label}, `));
  const nativeEvent = { timestamp: Date.parse(instant), utcOffset: 0 };
  await act(async () => getWheel().props.onChange({ nativeEvent }));
}

test('a fast that started at 19:00:40 is completed by a picked end of 11:00', async () => {
  const fast = { ...buildFast({ startHoursAgo: 17 }), startAt: '2027-01-09T19:00:40.500Z' };
  const api = await openWithNativePicker(fast);

  await pressControl('End fast');
  await pickTime('End time', '2027-01-10T11:00:00Z');
  await pressControl('End fast');

  expect(api.listRecords('fasts')).toMatchObject([
    { endAt: '2027-01-10T11:00:00.000Z', state: 'completed' },
  ]);
});

test('a picked start of 09:00 does not overlap a fast that ended at 09:00:40', async () => {
  const api = await openWithNativePicker({
    ...buildFast({ startHoursAgo: 19 }),
    endAt: '2027-01-10T09:00:40.500Z',
    localDate: '2027-01-10',
    state: 'completed',
  });
  api.storeRecord('fasts', buildFast({ startHoursAgo: 1 }));

  await pressControl(/^Edit start/);
  await pickTime('Start time', '2027-01-10T09:00:00Z');
  await pressControl('Save');

  expect(api.listRecords('fasts')[1]).toMatchObject({ startAt: '2027-01-10T09:00:00.000Z' });
});
