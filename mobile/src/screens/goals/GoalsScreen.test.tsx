import { screen } from '@testing-library/react-native';

import type { Account } from '@/api/types';
import type { Goal } from '@/domain/goals/goals';
import { buildErrorResponse, InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildMessage, buildWater, TODAY } from '@test/builders';
import { buildGoal, buildReachedProgress, GOAL_PROPOSALS } from '@test/goalBuilders';
import { advanceTime, pressControl, renderApp } from '@test/renderApp';

const DUE_GOAL = buildGoal({ startDate: '2027-01-04' });
const CLOSED_GOAL: Goal = { ...DUE_GOAL, state: 'closed', metDays: [1, 2, 5], revision: 100 };
const SPENT_AI_USAGE = { date: TODAY, limit: 15, remaining: 0 };

function createApi(goal: Goal, account: Partial<Account> = {}): InMemoryApi {
  const api = new InMemoryApi(buildAccount(account));
  api.storeRecord('goals', goal);
  api.setRoute('GET /goals/proposals', () => GOAL_PROPOSALS);
  api.setRoute('POST /goal-sets/{id}/close', () => [CLOSED_GOAL]);
  api.setRoute('POST /goal-sets/{id}/recap', () => ({
    records: {
      goals: [CLOSED_GOAL],
      messages: [buildMessage({ text: 'A good week.', actions: ['pick_next_goals'] })],
    },
    aiUsage: SPENT_AI_USAGE,
  }));
  return api;
}

async function openGoals(api: InMemoryApi) {
  const app = await renderApp(api);
  await pressControl('Habits', 'tab');
  await pressControl('7-day goals');
  return app;
}

test('the start date counts as day 1', async () => {
  await openGoals(createApi(buildGoal({ startDate: '2027-01-06' })));

  expect(screen.getByText('Day 5')).toBeOnTheScreen();
});

test('a target that the entries reached needs no check-in', async () => {
  const api = createApi(buildGoal());
  api.storeRecord('water', buildWater({ glasses: 8 }));

  await openGoals(api);

  expect(screen.getByRole('button', { name: 'Done for today' })).toBeOnTheScreen();
});

test('a reached target can be overridden', async () => {
  const api = createApi(buildGoal());
  api.storeRecord('water', buildWater({ glasses: 8 }));
  await openGoals(api);

  await pressControl('Edit days');
  await pressControl('Today', 'checkbox');

  expect(api.listRecords('goalCheckIns')).toMatchObject([{ date: TODAY, met: false }]);
});

test('"Done for today" does not turn a met day into a miss', async () => {
  const api = createApi(buildGoal());
  api.storeRecord('water', buildWater({ glasses: 8 }));
  await openGoals(api);

  await pressControl('Done for today');

  expect(api.listRecords('goalCheckIns')).toEqual([]);
});

test('an offline entry meets its goal at once', async () => {
  const api = createApi(buildGoal());
  api.storeRecord('water', buildWater({ glasses: 7 }));
  await renderApp(api);
  await pressControl('Habits', 'tab');
  api.isReachable = false;

  await pressControl('Quick add');
  await pressControl('+1 glass');

  expect(screen.getByText('1 of 1 kept today', { includeHiddenElements: true })).toBeOnTheScreen();
});

test("a week older than the device's records shows the server's metrics", async () => {
  const goal = buildGoal({ startDate: '2026-11-01' });
  const api = createApi(goal);
  api.setRoute('GET /goals/progress', () => buildReachedProgress(goal));

  await openGoals(api);

  expect(screen.getByText('1 of 7 days')).toBeOnTheScreen();
});

test('an offline check-in shows at once', async () => {
  const { api } = await openGoals(createApi(buildGoal()));
  api.isReachable = false;

  await pressControl('Check in for today');

  expect(screen.getByText('1 of 7 days')).toBeOnTheScreen();
});

test('undoing a check-in leaves no override behind', async () => {
  const { api } = await openGoals(createApi(buildGoal()));
  await pressControl('Check in for today');

  await pressControl('Done for today');

  expect(api.listRecords('goalCheckIns')).toEqual([]);
});

test('a step goal without imported steps offers the health connection', async () => {
  await openGoals(createApi(buildGoal({ metric: 'step_count', target: 7000 })));

  expect(screen.getByText('Connect to see steps and sleep')).toBeOnTheScreen();
});

test('an earlier day can be backfilled', async () => {
  const { api } = await openGoals(createApi(buildGoal({ startDate: '2027-01-06' })));

  await pressControl('Edit days');
  await pressControl('Yesterday', 'checkbox');

  expect(api.listRecords('goalCheckIns')).toMatchObject([{ date: '2027-01-09', met: true }]);
});

test('a met goal is celebrated once', async () => {
  const { services } = await openGoals(createApi(buildGoal()));
  const playSuccess = jest.spyOn(services.haptics, 'playSuccess');

  await pressControl('Check in for today');
  await pressControl('Done for today');
  await pressControl('Check in for today');
  await pressControl('Back');

  expect(playSuccess).toHaveBeenCalledTimes(1);
});

test('a reminder is a daily promise that belongs to the goal', async () => {
  const goal = buildGoal();
  const { api } = await openGoals(createApi(goal));

  await pressControl('Remind me');
  await pressControl('Save');

  expect(api.listRecords('promises')).toMatchObject([
    { goalId: goal.id, title: goal.title, repeatDays: [1, 2, 3, 4, 5, 6, 7] },
  ]);
});

test('starting over deletes the open goals', async () => {
  const { api } = await openGoals(createApi(buildGoal()));

  await pressControl('Start over with other goals');
  await pressControl('Start over');

  expect(api.listRecords('goals')).toEqual([]);
});

test('a recap that takes the last AI use still leads to the next goals', async () => {
  await openGoals(createApi(DUE_GOAL));

  await pressControl('Recap with Haru');
  await screen.findByText('A good week.');
  await pressControl('Pick next 7 days');

  expect(screen.getByText('Your next 7 days')).toBeOnTheScreen();
});

test('consent reaches the server before the recap is requested', async () => {
  const { api } = await openGoals(createApi(DUE_GOAL, { hasAiConsent: false }));

  await pressControl('Recap with Haru');
  await pressControl('Agree and continue');
  await advanceTime(100);

  const routeNames = api.requests.flatMap(({ url }) => url.match(/consent$|recap$/) ?? []);
  expect(routeNames).toEqual(['consent', 'recap']);
});

test('the week can be closed at the AI limit', async () => {
  await openGoals(createApi(DUE_GOAL, { aiUsage: SPENT_AI_USAGE }));

  await pressControl('Close the week without AI');

  expect(screen.getByText('Your next 7 days')).toBeOnTheScreen();
});

test('a model outage names the alternative to the recap', async () => {
  const api = createApi(DUE_GOAL);
  api.setRoute('POST /goal-sets/{id}/recap', () => buildErrorResponse(503, 'model_unavailable'));
  await openGoals(api);

  await pressControl('Recap with Haru');

  expect(screen.getByText(/close the week without it/)).toBeOnTheScreen();
});

test('a closed goal is listed with its result', async () => {
  await openGoals(createApi(CLOSED_GOAL));

  expect(screen.getByText('3 of 7 days')).toBeOnTheScreen();
});

test('a water goal of 1 is in the singular', async () => {
  await openGoals(createApi(buildGoal({ target: 1 })));

  expect(screen.getByText('Drink 1 glass a day')).toBeOnTheScreen();
});

test("a measurable goal's title comes from its target", async () => {
  await openGoals(createApi(buildGoal({ title: 'Beber 8 vasos al día', target: 10 })));

  expect(screen.getByText('Drink 10 glasses a day')).toBeOnTheScreen();
});

test('a past day keeps the target that it had', async () => {
  const pastTargets = [{ target: 6, endDate: '2027-01-09' }];
  const api = createApi(buildGoal({ startDate: '2027-01-09', pastTargets }));
  api.storeRecord('water', buildWater({ glasses: 6, localDate: '2027-01-09' }));

  await openGoals(api);

  expect(screen.getByText('1 of 7 days')).toBeOnTheScreen();
});

test('day 7 still counts after the week is closed', async () => {
  const api = createApi({ ...CLOSED_GOAL, metDays: [], isProvisional: true });
  api.storeRecord('water', buildWater({ glasses: 8 }));

  await openGoals(api);

  expect(screen.getByText('1 of 7 days')).toBeOnTheScreen();
});

test('a set picked on day 7 starts tomorrow', async () => {
  const api = createApi(CLOSED_GOAL);
  await openGoals(api);
  await pressControl('Pick next 7 days');

  await pressControl('Accept');

  expect(screen.getByText('Starts tomorrow')).toBeOnTheScreen();
});

test("the recap's connection error disappears once the connection is back", async () => {
  const api = createApi(DUE_GOAL);
  await openGoals(api);
  api.isReachable = false;
  await pressControl('Recap with Haru');

  api.isReachable = true;
  await advanceTime(60_000);

  expect(await screen.findByText('Uses 1 AI message')).toBeOnTheScreen();
});
