import { NOW } from '@test/builders';
import { MemoryStorage } from '@test/memoryStorage';

import { openServerClock } from './serverClock';

const HOUR_MS = 3_600_000;

/** The system time is the server's. Each response takes `latencyMs` to return. */
function openClock(skewMs: number, { storage = new MemoryStorage(), latencyMs = 0 } = {}) {
  async function fetch() {
    const headers = { 'X-Server-Time': new Date().toISOString() };
    jest.setSystemTime(Date.now() + latencyMs);
    return new Response(null, { headers });
  }
  return openServerClock({ getTime: () => new Date(Date.now() + skewMs) }, { fetch }, storage);
}

async function openMeasuredClock(...options: Parameters<typeof openClock>) {
  const clock = await openClock(...options);
  await clock.fetch(new Request('http://api.test/sync'), {});
  return clock;
}

test.each([HOUR_MS, -24 * HOUR_MS])('a response corrects a skew of %i ms', async (skewMs) => {
  expect((await openMeasuredClock(skewMs)).getTime().toISOString()).toBe(NOW);
});

test('the offset applies after an offline restart', async () => {
  const storage = new MemoryStorage();
  await openMeasuredClock(HOUR_MS, { storage });

  expect((await openClock(HOUR_MS, { storage })).getTime().toISOString()).toBe(NOW);
});

test('the offset is dropped once the device clock is right', async () => {
  const storage = new MemoryStorage();
  await openMeasuredClock(HOUR_MS, { storage });

  expect((await openMeasuredClock(0, { storage })).getTime().toISOString()).toBe(NOW);
});

test('a slow response does not move a correct clock', async () => {
  const clock = await openMeasuredClock(0, { latencyMs: 10_000 });

  expect(clock.getTime().getTime()).toBe(Date.now());
});
