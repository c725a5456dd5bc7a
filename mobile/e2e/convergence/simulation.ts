import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import fc from 'fast-check';
import { randomUUID } from 'node:crypto';

import { createApiClient, readData, type ApiClient } from '@/api/client';
import type { Schemas } from '@/api/types';
import { createDevApi } from '@dev/devApi';
import { NOW } from '@test/builders';

import { NETWORK_STATES, signInDevice, type Device } from './Device';

const SEED = 20270110;
const STEP_COUNT = 24;
const CLOCK_SKEWS_MS = [0, millisecondsInHour, 61 * millisecondsInMinute, -millisecondsInDay];
/** Keeps a run's records within the 30 days that a device retains. */
const MAX_ELAPSED_MS = 24 * millisecondsInDay;

const stepArbitrary = fc.record({
  deviceIndex: fc.constantFrom(0, 1),
  // Most steps are offline, so that writes accumulate on both devices.
  network: fc.oneof(fc.constant('offline' as const), fc.constantFrom(...NETWORK_STATES)),
  action: fc.constantFrom('save', 'save', 'save', 'delete', 'restore', 'restart', 'wait'),
  targetIndex: fc.nat({ max: 1000 }),
  delayMs: fc.constantFrom(...Array<number>(7).fill(millisecondsInMinute), 6 * millisecondsInDay),
});

const scenarioArbitrary = fc.record({
  skewsMs: fc.tuple(fc.constantFrom(...CLOCK_SKEWS_MS), fc.constantFrom(...CLOCK_SKEWS_MS)),
  steps: fc.array(stepArbitrary, { minLength: STEP_COUNT, maxLength: STEP_COUNT }),
});

type Scenario = typeof scenarioArbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Step = Scenario['steps'][number];

/** What a test does in one run, and what it then expects. */
export interface Workload {
  prepareAccount?(api: ApiClient): Promise<void>;
  /** Runs while `device` is offline. `stepIndex` is unique, and so identifies a write. */
  runStep(device: Device, step: Step, stepIndex: number): Promise<void>;
  /** `server` has every change since the sign-in. */
  checkResult(devices: Device[], server: Schemas['SyncPage']): void;
}

/** Runs seeded scenarios of two devices with skewed clocks, each on a new account. */
export function runScenarios(
  apiUrl: string,
  runCount: number,
  createWorkload: () => Workload,
): Promise<void> {
  const property = fc.asyncProperty(scenarioArbitrary, (scenario) =>
    runScenario(apiUrl, scenario, createWorkload()),
  );
  // Shrinking would replay hundreds of runs against the database.
  return fc.assert(property, { seed: SEED, numRuns: runCount, endOnFailure: true, unbiased: true });
}

async function runScenario(apiUrl: string, scenario: Scenario, workload: Workload): Promise<void> {
  const devApi = createDevApi(apiUrl);
  const login = { email: `${randomUUID()}@example.com`, tier: 'promax' as const };
  const startMs = Date.parse(NOW);
  let nowMs = startMs;
  await devApi.setClock(NOW);
  const { token, account } = await devApi.createSession(login);
  const api = createApiClient({ baseUrl: apiUrl, fetch, getToken: () => token });
  await workload.prepareAccount?.(api);

  const devices: Device[] = [];
  try {
    for (const skewMs of scenario.skewsMs) {
      devices.push(await signInDevice(apiUrl, login, { getTime: () => new Date(nowMs + skewMs) }));
    }
    for (const [stepIndex, step] of scenario.steps.entries()) {
      const isTooLate = nowMs + step.delayMs > startMs + MAX_ELAPSED_MS;
      nowMs += isTooLate ? millisecondsInMinute : step.delayMs;
      const device = devices[step.deviceIndex]!;
      if (step.action === 'restart') await device.restartApp();
      else await workload.runStep(device, step, stepIndex);
      if (step.network !== 'offline') await devApi.setClock(new Date(nowMs).toISOString());
      await device.synchronize(step.network);
    }
    await devApi.setClock(new Date(nowMs).toISOString());
    for (const device of [...devices, ...devices]) await device.synchronize();
    const query = { cursor: account.revision };
    workload.checkResult(devices, await readData(api.GET('/sync', { params: { query } })));
  } finally {
    await Promise.all(devices.map((device) => device.replica.stop()));
  }
}
