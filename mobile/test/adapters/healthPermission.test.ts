// An account's session and the production health adapters, with only some types allowed.
import type { Health } from '@/services/health/health';
import { healthConnect } from '@/services/health/healthConnect';
import { createHealthKit } from '@/services/health/healthKit';
import { openAccountSession, type AccountSession } from '@/stores/accountSession';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, TODAY } from '@test/builders';
import { createTestServices } from '@test/createTestServices';

jest.mock('react-native-health-connect');
const healthConnectSdk = jest.requireMock('react-native-health-connect');

type RecordType = 'Steps' | 'SleepSession';

const DAY_START = `${TODAY}T00:00:00.000Z`;
const WAKE_TIME = `${TODAY}T07:00:00.000Z`;

/** HealthKit reports success for every request, and returns no samples of a denied type. */
function createIosAdapter(grantedTypes: RecordType[]): Health {
  const createMethod = (getResult: (query: { startDate: string }) => unknown) =>
    jest.fn().mockImplementation((...args) => args.at(-1)(null, getResult(args[0])));
  return createHealthKit({
    isAvailable: createMethod(() => true),
    initHealthKit: createMethod(() => true),
    getDailyStepCountSamples: createMethod(({ startDate }) =>
      grantedTypes.includes('Steps') && startDate === DAY_START ? [{ startDate, value: 8000 }] : [],
    ),
    getWeightSamples: jest.fn(),
    getSamples: jest.fn(),
    getAnchoredWorkouts: jest.fn(),
    getSleepSamples: createMethod(() =>
      grantedTypes.includes('SleepSession')
        ? [{ value: 'CORE', startDate: DAY_START, endDate: WAKE_TIME }]
        : [],
    ),
  });
}

/** Health Connect lists the granted types, and rejects a query for any other. */
function createAndroidAdapter(grantedTypes: RecordType[]): Health {
  function assertGranted(recordType: RecordType) {
    if (!grantedTypes.includes(recordType)) throw new Error(`SecurityException: ${recordType}`);
  }
  healthConnectSdk.getGrantedPermissions.mockImplementation(async () =>
    grantedTypes.map((recordType) => ({ accessType: 'read', recordType })),
  );
  healthConnectSdk.aggregateRecord.mockImplementation(
    async ({ timeRangeFilter }: { timeRangeFilter: { startTime: string } }) => {
      assertGranted('Steps');
      return { COUNT_TOTAL: timeRangeFilter.startTime === DAY_START ? 8000 : 0 };
    },
  );
  healthConnectSdk.readRecords.mockImplementation(async () => {
    assertGranted('SleepSession');
    return { records: [{ startTime: DAY_START, endTime: WAKE_TIME }] };
  });
  return healthConnect;
}

let api: InMemoryApi;
let session: AccountSession;

async function connectHealth(health: Health) {
  const account = buildAccount();
  api = new InMemoryApi(account);
  const options = { userId: account.id, token: 'token', account, onUnauthenticated() {} };
  session = await openAccountSession({ ...createTestServices(api), health }, options);
  await session.healthConnection.connect();
  await jest.advanceTimersByTimeAsync(100);
}

afterEach(() => session.close());

describe.each([
  { platform: 'iOS', createAdapter: createIosAdapter, deniedStatus: 'noData' },
  { platform: 'Android', createAdapter: createAndroidAdapter, deniedStatus: 'denied' },
])('on $platform', ({ createAdapter, deniedStatus }) => {
  test.each([
    ['Steps', { steps: 8000, sleepMin: null }],
    ['SleepSession', { steps: null, sleepMin: 420 }],
  ] as const)('allowing only %s imports %j', async (recordType, expectedReading) => {
    await connectHealth(createAdapter([recordType]));

    expect(api.listRecords('healthDays')).toMatchObject([{ date: TODAY, ...expectedReading }]);
  });

  test(`allowing no type gives the status ${deniedStatus}`, async () => {
    await connectHealth(createAdapter([]));

    expect(session.healthConnection.store.getState().status).toBe(deniedStatus);
  });

  describe('after steps are withdrawn', () => {
    beforeEach(async () => {
      const grantedTypes: RecordType[] = ['SleepSession', 'Steps'];
      await connectHealth(createAdapter(grantedTypes));
      grantedTypes.pop();
      await session.healthConnection.synchronize();
      await jest.advanceTimersByTimeAsync(100);
    });

    test('the imported steps are kept', () => {
      expect(api.listRecords('healthDays')).toMatchObject([{ steps: 8000, sleepMin: 420 }]);
    });

    test('steps are reported as missing', () => {
      expect(session.healthConnection.store.getState().missingMetric).toBe('steps');
    });
  });
});
