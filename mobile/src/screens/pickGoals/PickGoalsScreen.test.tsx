import { fireEvent, screen } from '@testing-library/react-native';

import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, TODAY } from '@test/builders';
import { GOAL_PROPOSALS } from '@test/goalBuilders';
import { advanceTime, fillField, pressControl, renderApp } from '@test/renderApp';

async function openProposals(isReachable = true) {
  const api = new InMemoryApi(buildAccount());
  api.setRoute('GET /goals/proposals', () => GOAL_PROPOSALS);
  await renderApp(api);
  await pressControl('Habits', 'tab');
  api.isReachable = isReachable;
  await pressControl('Pick your first goals');
  return api;
}

test('the first set is not called the next one', async () => {
  await openProposals();

  expect(screen.getByText('Your first 7 days')).toBeOnTheScreen();
});

test('a double tap on Accept stores one set', async () => {
  const api = await openProposals();
  const acceptButton = screen.getByRole('button', { name: 'Accept' });

  fireEvent.press(acceptButton);
  fireEvent.press(acceptButton);
  await advanceTime(400);

  expect(api.listRecords('goals')).toMatchObject([
    { metric: 'water_glasses', startDate: TODAY },
    { metric: 'sleep_minutes', startDate: TODAY },
  ]);
});

test('a target typed in hours updates the title and is stored in minutes', async () => {
  const api = await openProposals();
  await pressControl('Edit Sleep 7 hours a night');

  await fillField('Daily target', '7,5');
  await pressControl('Save');
  await pressControl('Accept');

  expect(api.listRecords('goals')[1]).toMatchObject({
    title: 'Sleep 7.5 hours a night',
    target: 450,
  });
});

test('a measurable goal has no name to edit', async () => {
  await openProposals();

  await pressControl('Edit Drink 8 glasses a day');

  expect(screen.queryByLabelText('Name')).toBeNull();
});

test('a water goal sets the water target', async () => {
  const api = await openProposals();
  await pressControl('Edit Drink 8 glasses a day');
  await fillField('Daily target', '10');
  await pressControl('Save');

  await pressControl('Accept');

  expect(api.account.targets.waterTargetGlasses).toBe(10);
});

test('a goal that the user writes is stored as manual', async () => {
  const api = await openProposals();
  await pressControl('Add a goal');
  await pressControl(/Write my own/);

  await fillField('Name', 'Call my sister');
  await pressControl('Save');
  await pressControl('Accept');

  expect(api.listRecords('goals')[2]).toMatchObject({ title: 'Call my sister', metric: 'manual' });
});

test('a goal can be written while the proposals cannot be loaded', async () => {
  await openProposals(false);
  await screen.findByText("Suggestions didn't load");
  await pressControl('Add a goal');
  await pressControl(/Write my own/);

  await fillField('Name', 'Call my sister');
  await pressControl('Save');

  expect(screen.getByRole('button', { name: 'Accept' })).toBeEnabled();
});

test('the last goal of a set cannot be removed', async () => {
  await openProposals();
  await pressControl('Edit Drink 8 glasses a day');
  await pressControl('Delete');

  await pressControl('Edit Sleep 7 hours a night');

  expect(screen.queryByRole('button', { name: 'Delete' })).toBeNull();
});

test('proposals that failed to load can be requested again', async () => {
  const api = await openProposals(false);

  api.isReachable = true;
  await pressControl('Try again');

  expect(screen.getByText('Drink 8 glasses a day')).toBeOnTheScreen();
});
