import { expect, test } from '../support/fixtures';

test('one message puts a water entry and a workout in Stats', async ({ phone }) => {
  await phone.signIn();

  await phone.sendMessage('two glasses of water and a 30-minute run');
  await phone.openTab('Stats');

  const rows = phone.getEntryRows();
  await expect(rows).toHaveCount(2);
  await expect(rows.filter({ hasText: 'Water' })).toHaveAccessibleName(/2 glasses$/);
  await expect(rows.filter({ hasText: 'Running' })).toHaveAccessibleName(
    /30\smin 280 kcal burned$/,
  );
});
