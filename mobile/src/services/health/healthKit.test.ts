import { createHealthKit } from './healthKit';

const DAY = { start: new Date('2027-01-10T05:00:00Z'), end: new Date('2027-01-11T05:00:00Z') };

/** Every native method passes `error` and `result` to its callback. */
function createAdapter(result: unknown, error: unknown = null) {
  const createMethod = () => jest.fn().mockImplementation((...args) => args.at(-1)(error, result));
  const nativeModule = {
    isAvailable: createMethod(),
    initHealthKit: createMethod(),
    getDailyStepCountSamples: createMethod(),
    getSleepSamples: createMethod(),
  };
  return { nativeModule, health: createHealthKit(nativeModule) };
}

test('a device without HealthKit is unavailable', async () => {
  expect(await createAdapter(false).health.getAvailability()).toBe('unavailable');
});

test('the permission request covers only reading steps and sleep', async () => {
  const { health, nativeModule } = createAdapter(true);

  await health.requestPermission();

  const permissions = { read: ['StepCount', 'SleepAnalysis'], write: [] };
  expect(nativeModule.initHealthKit).toHaveBeenCalledWith({ permissions }, expect.any(Function));
});

test('query dates have the milliseconds that the native parser requires', async () => {
  const { health, nativeModule } = createAdapter([]);

  await health.readStepCount(DAY);

  const query = { startDate: '2027-01-10T05:00:00.000Z', endDate: '2027-01-11T05:00:00.000Z' };
  expect(nativeModule.getDailyStepCountSamples).toHaveBeenCalledWith(query, expect.any(Function));
});

test('steps that phone and watch both recorded count once', async () => {
  const metadata = [
    { sourceName: 'iPhone', quantity: 8000 },
    { sourceName: 'Watch', quantity: 8000 },
  ];
  const { health } = createAdapter([
    { startDate: '2027-01-10T09:00:00.000-0500', value: 8000, metadata },
  ]);

  expect(await health.readStepCount(DAY)).toBe(8000);
});

test("the day's hourly buckets are summed, without the next day's first", async () => {
  const { health } = createAdapter([
    { startDate: '2027-01-10T08:00:00.000-0500', value: 4000.2 },
    { startDate: '2027-01-10T23:00:00.000-0500', value: 5999.9 },
    { startDate: '2027-01-11T00:00:00.000-0500', value: 120 },
  ]);

  expect(await health.readStepCount(DAY)).toBe(10_000);
});

test('a day without samples has null steps', async () => {
  expect(await createAdapter([]).health.readStepCount(DAY)).toBeNull();
});

test.each([
  ['ASLEEP', true],
  ['CORE', true],
  ['DEEP', true],
  ['REM', true],
  ['INBED', false],
  ['AWAKE', false],
  ['UNKNOWN', false],
])('a %s sample counts as asleep: %s', async (value, isAsleep) => {
  const { health } = createAdapter([
    { value, startDate: '2027-01-10T01:00:00.000-0500', endDate: '2027-01-10T02:00:00.000-0500' },
  ]);

  const interval = { start: new Date('2027-01-10T06:00Z'), end: new Date('2027-01-10T07:00Z') };
  expect(await health.readAsleepIntervals(DAY)).toEqual(isAsleep ? [interval] : []);
});

test('a native error rejects', async () => {
  const { health } = createAdapter(undefined, { message: 'Protected health data is inaccessible' });

  await expect(health.readStepCount(DAY)).rejects.toThrow('HealthKit');
});
