import { createHealthKit } from './healthKit';

const DAY = { start: new Date('2027-01-10T05:00:00Z'), end: new Date('2027-01-11T05:00:00Z') };

/** Every native method passes `error` and `result` to its callback. */
function createAdapter(result: unknown, error: unknown = null) {
  const createMethod = (value = result) =>
    jest.fn().mockImplementation((...args) => args.at(-1)(error, value));
  const nativeModule = {
    isAvailable: createMethod(),
    initHealthKit: createMethod(),
    getDailyStepCountSamples: createMethod(),
    getSleepSamples: createMethod(),
    getWeightSamples: createMethod(),
    getSamples: createMethod(),
    getAnchoredWorkouts: createMethod({ anchor: '', data: [{ id: 'PAUSED', duration: 1500.4 }] }),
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

describe('weights and workouts', () => {
  const NATIVE_RUN = {
    id: 'RUN',
    activityName: 'Running',
    start: '2027-01-10T07:00:00.000-0500',
    end: '2027-01-10T07:32:00.000-0500',
    distance: 3,
    calories: 340.6,
    metadata: null,
  };

  async function readWorkout(changes: object) {
    return (await createAdapter([{ ...NATIVE_RUN, ...changes }]).health.readWorkouts(DAY))[0];
  }

  test.each([
    ['weights', 'Weight'],
    ['workouts', 'Workout'],
  ] as const)('the request for %s covers only reading %s', async (type, permission) => {
    const { health, nativeModule } = createAdapter(true);

    await health.requestSamplePermission(type);

    expect(nativeModule.initHealthKit.mock.calls[0][0]).toEqual({
      permissions: { read: [permission], write: [] },
    });
  });

  test('weights are requested in kilograms', async () => {
    const { health, nativeModule } = createAdapter([]);

    await health.readWeights(DAY);

    expect(nativeModule.getWeightSamples.mock.calls[0][0].unit).toBe('kg');
  });

  test("a weight has HealthKit's id and a UTC time", async () => {
    const { health } = createAdapter([{ id: 'WEIGHT', startDate: NATIVE_RUN.start, value: 70.2 }]);

    expect(await health.readWeights(DAY)).toEqual([
      { id: 'WEIGHT', at: '2027-01-10T12:00:00.000Z', kg: 70.2 },
    ]);
  });

  test('a workout that only getSamples returns is converted from miles', async () => {
    expect(await readWorkout({})).toEqual({
      id: 'RUN',
      at: '2027-01-10T12:00:00.000Z',
      endAt: '2027-01-10T12:32:00.000Z',
      durationMin: 32,
      activityId: 'running',
      distanceKm: expect.closeTo(4.828, 3),
      kcal: 341,
    });
  });

  test('the duration excludes pauses', async () => {
    expect(await readWorkout({ id: 'PAUSED' })).toMatchObject({ durationMin: 25 });
  });

  test('a distance and an energy of 0 are missing values', async () => {
    expect(await readWorkout({ distance: 0, calories: 0 })).toMatchObject({
      distanceKm: null,
      kcal: null,
    });
  });

  test('an activity outside the table has no id', async () => {
    expect((await readWorkout({ activityName: 'Other' }))?.activityId).toBeUndefined();
  });

  test.each(['readWeights', 'readWorkouts'] as const)(
    '%s rejects on a native error',
    async (method) => {
      const { health } = createAdapter(undefined, {
        message: 'Protected health data is inaccessible',
      });

      await expect(health[method](DAY)).rejects.toThrow('A HealthKit call failed.');
    },
  );
});
