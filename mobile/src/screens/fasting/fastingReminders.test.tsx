import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, PRO_MAX_ENTITLEMENT } from '@test/builders';
import { buildFast } from '@test/cycleAndFastingBuilders';
import { advanceTime, pressControl, renderApp } from '@test/renderApp';

/** Starts on Habits, one hour before the goal. */
async function renderActiveFast() {
  const api = new InMemoryApi(buildAccount({ entitlement: PRO_MAX_ENTITLEMENT }));
  api.storeRecord('fasts', buildFast({ startHoursAgo: 15 }));
  api.setRoute('GET /entries/fasts', () => ({ records: {}, nextCursor: null }));
  const { services } = await renderApp(api);
  await pressControl('Habits', 'tab');
  return () => services.push.delivered.getState().map(({ notification }) => notification.data.kind);
}

async function advancePastGoal() {
  jest.setSystemTime(new Date('2027-01-10T13:01Z'));
  await advanceTime(1000);
}

test('no reminder is shown over the Fasting screen', async () => {
  const listDeliveredKinds = await renderActiveFast();
  await pressControl(/Fasting/);

  await advancePastGoal();

  expect(listDeliveredKinds()).toEqual([]);
});

test('a reminder is shown after leaving the Fasting screen', async () => {
  const listDeliveredKinds = await renderActiveFast();
  await pressControl(/Fasting/);
  await pressControl('Back');

  await advancePastGoal();

  expect(listDeliveredKinds()).toEqual(['fast_goal']);
});

test('ending the fast dismisses its delivered reminder', async () => {
  const listDeliveredKinds = await renderActiveFast();
  await advancePastGoal();
  await pressControl(/Fasting/);

  await pressControl('End fast');
  await pressControl('End fast');

  expect(listDeliveredKinds()).toEqual([]);
});
