import { MAX_HEALTH_SAMPLES } from '@/api/generated/constants';

import { limitSamples } from './samples';

test('startAt moves past the samples that exceed MAX_HEALTH_SAMPLES', () => {
  const samples = Array.from({ length: MAX_HEALTH_SAMPLES + 1 }, (_, minute) => ({
    at: new Date(Date.UTC(2027, 0, 10, 0, minute)).toISOString(),
  }));

  expect(limitSamples(samples, '2027-01-01T00:00:00.000Z')).toEqual({
    samples: samples.slice(1).reverse(),
    startAt: '2027-01-10T00:00:00.001Z',
  });
});
