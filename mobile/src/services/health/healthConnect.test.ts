import { Linking } from 'react-native';

import { healthConnect } from './healthConnect';

jest.mock('react-native-health-connect');
const sdk = jest.requireMock('react-native-health-connect');

const DAY = { start: new Date('2027-01-10T00:00:00Z'), end: new Date('2027-01-11T00:00:00Z') };
const READ_STEPS = { accessType: 'read', recordType: 'Steps' };
const READ_SLEEP = { accessType: 'read', recordType: 'SleepSession' };

function buildTimes(start: string, end: string) {
  return { startTime: `2027-01-10T${start}:00Z`, endTime: `2027-01-10T${end}:00Z` };
}

function buildInterval(start: string, end: string) {
  const { startTime, endTime } = buildTimes(start, end);
  return { start: new Date(startTime), end: new Date(endTime) };
}

beforeEach(() => {
  jest.clearAllMocks();
  sdk.getGrantedPermissions.mockResolvedValue([READ_STEPS, READ_SLEEP]);
});

test.each([
  [1, 'unavailable'],
  [2, 'updateRequired'],
  [3, 'available'],
])('SDK status %d is %s', async (sdkStatus, expected) => {
  sdk.getSdkStatus.mockResolvedValue(sdkStatus);

  expect(await healthConnect.getAvailability()).toBe(expected);
});

test('the permission request covers only reading steps and sleep', async () => {
  await healthConnect.requestPermission();

  expect(sdk.initialize).toHaveBeenCalled();
  expect(sdk.requestPermission).toHaveBeenCalledWith([READ_STEPS, READ_SLEEP]);
});

test.each([
  [[], false],
  [[READ_SLEEP], true],
])('with %j granted, hasPermission is %s', async (permissions, expected) => {
  sdk.getGrantedPermissions.mockResolvedValue(permissions);

  expect(await healthConnect.hasPermission()).toBe(expected);
});

test('steps come from the aggregate, which deduplicates sources', async () => {
  sdk.aggregateRecord.mockResolvedValue({ COUNT_TOTAL: 8000, dataOrigins: ['phone', 'watch'] });

  expect(await healthConnect.readStepCount(DAY)).toBe(8000);
  expect(sdk.aggregateRecord).toHaveBeenCalledWith({
    recordType: 'Steps',
    timeRangeFilter: {
      operator: 'between',
      startTime: '2027-01-10T00:00:00.000Z',
      endTime: '2027-01-11T00:00:00.000Z',
    },
  });
});

test('a day without records has null steps', async () => {
  sdk.aggregateRecord.mockResolvedValue({ COUNT_TOTAL: 0, dataOrigins: [] });

  expect(await healthConnect.readStepCount(DAY)).toBeNull();
});

test('a denied type is not queried', async () => {
  sdk.getGrantedPermissions.mockResolvedValue([READ_STEPS]);

  expect(await healthConnect.readAsleepIntervals(DAY)).toEqual([]);
  expect(sdk.readRecords).not.toHaveBeenCalled();
});

test('awake stages are left out', async () => {
  const stages = [
    { ...buildTimes('00:00', '03:00'), stage: sdk.SleepStageType.DEEP },
    { ...buildTimes('03:00', '03:30'), stage: sdk.SleepStageType.AWAKE },
  ];
  sdk.readRecords.mockResolvedValue({ records: [{ ...buildTimes('00:00', '03:30'), stages }] });

  expect(await healthConnect.readAsleepIntervals(DAY)).toEqual([buildInterval('00:00', '03:00')]);
});

test('a session without stages counts in full', async () => {
  sdk.readRecords.mockResolvedValue({ records: [{ ...buildTimes('00:00', '07:00'), stages: [] }] });

  expect(await healthConnect.readAsleepIntervals(DAY)).toEqual([buildInterval('00:00', '07:00')]);
});

test('every page of sleep sessions is read', async () => {
  sdk.readRecords.mockImplementation(
    async (_type: string, { pageToken }: { pageToken?: string }) =>
      pageToken === 'second'
        ? { records: [buildTimes('14:00', '14:30')] }
        : { records: [buildTimes('00:00', '07:00')], pageToken: 'second' },
  );

  expect(await healthConnect.readAsleepIntervals(DAY)).toHaveLength(2);
});

test('an outdated provider opens its store page', async () => {
  sdk.getSdkStatus.mockResolvedValue(
    sdk.SdkAvailabilityStatus.SDK_UNAVAILABLE_PROVIDER_UPDATE_REQUIRED,
  );

  await healthConnect.openProviderApp();

  expect(Linking.openURL).toHaveBeenCalledWith(
    'market://details?id=com.google.android.apps.healthdata',
  );
});

describe('weights and workouts', () => {
  function buildWeight(id: string) {
    return { metadata: { id }, time: '2027-01-10T07:00:00.123456Z', weight: { inKilograms: 70.2 } };
  }

  async function readSessions(exerciseType: number) {
    const session = { metadata: { id: 'session' }, ...buildTimes('07:00', '07:32'), exerciseType };
    sdk.readRecords.mockResolvedValue({ records: [session] });
    return healthConnect.readWorkouts(DAY);
  }

  test.each([
    ['weights', 'Weight'],
    ['workouts', 'ExerciseSession'],
  ] as const)('the request for %s covers only reading %s', async (type, recordType) => {
    await healthConnect.requestSamplePermission(type);

    expect(sdk.requestPermission).toHaveBeenCalledWith([{ accessType: 'read', recordType }]);
  });

  test.each([
    ['weights', true],
    ['workouts', false],
  ] as const)('with only Weight granted, the permission of %s is %s', async (type, expected) => {
    sdk.getGrantedPermissions.mockResolvedValue([{ accessType: 'read', recordType: 'Weight' }]);

    expect(await healthConnect.hasSamplePermission(type)).toBe(expected);
  });

  test('weights of every page are returned in kilograms', async () => {
    sdk.readRecords
      .mockResolvedValueOnce({ records: [buildWeight('first')], pageToken: 'next' })
      .mockResolvedValueOnce({ records: [buildWeight('second')] });

    expect(await healthConnect.readWeights(DAY)).toEqual(
      ['first', 'second'].map((id) => ({ id, at: '2027-01-10T07:00:00.123Z', kg: 70.2 })),
    );
  });

  test('a failing page rejects the read, as a partial list would imply deletions', async () => {
    sdk.readRecords
      .mockResolvedValueOnce({ records: [buildWeight('first')], pageToken: 'next' })
      .mockRejectedValueOnce(new Error('Rate limited'));

    await expect(healthConnect.readWeights(DAY)).rejects.toThrow('Rate limited');
  });

  test('a treadmill session becomes a run', async () => {
    expect(await readSessions(sdk.ExerciseType.RUNNING_TREADMILL)).toEqual([
      {
        id: 'session',
        at: '2027-01-10T07:00:00.000Z',
        endAt: '2027-01-10T07:32:00.000Z',
        durationMin: 32,
        activityId: 'running',
      },
    ]);
  });

  test('guided breathing is not a workout', async () => {
    expect(await readSessions(sdk.ExerciseType.GUIDED_BREATHING)).toEqual([]);
  });
});
