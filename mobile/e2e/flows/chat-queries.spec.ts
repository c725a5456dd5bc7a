import { expect } from '@playwright/test';

import { test } from '../support/fixtures';

test("a query card opens Stats at the query's period", async ({ phone }) => {
  await phone.signIn({ tier: 'promax' });
  const query = { action: 'query', metric: 'water', range: '2026-11' };
  await phone.arrangeExchange('How much did I drink in November?', query);

  await phone.getButton('Open in Stats').click();

  await expect(phone.page.getByText(/^Nov(ember)? 2026$/)).toBeVisible();
});

test('the card of a mission promise opens its mission', async ({ phone }) => {
  await phone.signIn({ tier: 'promax' });
  const promise = { name: 'Lights out', time: '23:30', repeat: ['daily'], mission: 'math' };
  await phone.arrangeExchange(
    'Lights are out',
    { action: 'promise', ...promise },
    { action: 'complete', name: 'Lights out' },
  );

  await phone.getButton('Start').click();

  await expect(phone.getButton('7')).toBeVisible();
});
