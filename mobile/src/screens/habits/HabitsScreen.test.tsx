import { screen } from '@testing-library/react-native';

import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import {
  buildAccount,
  buildProfile,
  buildPromise,
  buildPromiseCheck,
  buildWater,
  TODAY,
} from '@test/builders';
import { buildCycleDay } from '@test/cycleAndFastingBuilders';
import { buildGoal } from '@test/goalBuilders';
import { createPromiseApi } from '@test/promises';
import { advanceTime, pressControl, renderApp } from '@test/renderApp';

const EARLIER = '2027-01-10T08:00:00.000Z';

async function openHabits(api: InMemoryApi): Promise<void> {
  await renderApp(api);
  await pressControl('Habits', 'tab');
}

test('promises and goals count together', async () => {
  const api = createPromiseApi(buildPromise());
  api.storeRecord('goals', buildGoal());
  await openHabits(api);

  await pressControl('Stretch', 'checkbox');

  expect(screen.getByText('1 of 2 kept today')).toBeOnTheScreen();
});

test('a rest day and an open weekly promise do not hold the sun back', async () => {
  const resting = buildPromise({ title: 'Run' });
  const weekly = buildPromise({ title: 'Swim', timesPerWeek: 3 });
  const api = createPromiseApi(buildPromise(), resting, weekly);
  api.storeRecord('promiseChecks', buildPromiseCheck(resting, { doneAt: null, isRest: true }));
  await openHabits(api);

  await pressControl('Stretch', 'checkbox');

  expect(screen.getByText("The sun's up")).toBeOnTheScreen();
});

test.each([
  [7, /Sunday, January 10/],
  [1, /Monday, January 4/],
  [6, /Saturday, January 9/],
])('with firstWeekday %i, the first ring is %s', async (firstWeekday, expectedName) => {
  await openHabits(new InMemoryApi(buildAccount({ firstWeekday })));

  expect(screen.getAllByRole('radio')[0]).toHaveAccessibleName(expectedName);
});

test('the ring of a future day is disabled', async () => {
  await openHabits(createPromiseApi(buildPromise()));

  expect(screen.getByRole('radio', { name: /January 11/ })).toBeDisabled();
});

test("last week is not offered after the week's first day", async () => {
  const api = new InMemoryApi(buildAccount({ firstWeekday: 6 }));
  api.storeRecord('promises', buildPromise());

  await openHabits(api);

  expect(screen.queryByRole('button', { name: 'Last week' })).toBeNull();
});

test('last week is not offered if it had no habits', async () => {
  await openHabits(createPromiseApi(buildPromise({ startDate: TODAY })));

  expect(screen.queryByRole('button', { name: 'Last week' })).toBeNull();
});

test("a weekly promise names last week's progress as last week's", async () => {
  await openHabits(createPromiseApi(buildPromise({ timesPerWeek: 3 })));

  await pressControl('Last week');

  expect(screen.getByText(/0 of 3 last week/)).toBeOnTheScreen();
});

test('midnight replaces a selected earlier day with the new day', async () => {
  const api = new InMemoryApi(buildAccount({ firstWeekday: 6 }));
  api.storeRecord('promises', buildPromise());
  const { services } = await renderApp(api);
  await pressControl('Habits', 'tab');
  await pressControl(/January 9/, 'radio');

  services.clock.setTime('2027-01-11T07:00:00Z');
  await advanceTime(60_000);

  expect(screen.getByRole('radio', { name: /January 11/ })).toBeChecked();
});

test('Habits and Goals list the goals in the same order', async () => {
  const api = createPromiseApi();
  api.storeRecord('goals', buildGoal({ metric: 'manual', title: 'Read a page a day', target: 1 }));
  api.storeRecord('goals', buildGoal());
  const expectedTitles = ['Drink 8 glasses a day', 'Read a page a day'];
  const listTitles = () => screen.getAllByText(/ a day$/).map(({ children }) => children.join(''));

  await openHabits(api);
  expect(listTitles()).toEqual(expectedTitles);

  await pressControl('7-day goals');
  expect(listTitles()).toEqual(expectedTitles);
});

test('an offline backfill joins the streak', async () => {
  const promise = buildPromise();
  const api = createPromiseApi(promise);
  api.storeRecord('promiseChecks', buildPromiseCheck(promise, { date: '2027-01-08', streak: 40 }));
  api.storeRecord('promiseChecks', buildPromiseCheck(promise, { updatedAt: EARLIER }));
  await openHabits(api);
  api.isReachable = false;

  await pressControl('Last week');
  await pressControl('Stretch', 'checkbox');
  await pressControl('This week');

  expect(screen.getByLabelText('42 days in a row')).toBeOnTheScreen();
});

test("yesterday's mission cannot be backfilled", async () => {
  const api = createPromiseApi(buildPromise({ mission: 'math' }));
  await openHabits(api);
  await pressControl('Last week');

  await pressControl('Stretch', 'checkbox');

  expect(screen.getByText('A mission counts only on its own day.')).toBeOnTheScreen();
  expect(api.listRecords('promiseChecks')).toEqual([]);
});

test("a goal's earlier day is checked in from its ring", async () => {
  const api = createPromiseApi();
  api.storeRecord('goals', buildGoal({ startDate: '2027-01-08' }));
  await openHabits(api);

  await pressControl('Last week');
  await pressControl(/January 8/, 'radio');
  await pressControl('Drink 8 glasses a day', 'checkbox');

  expect(api.listRecords('goalCheckIns')).toMatchObject([{ date: '2027-01-08', met: true }]);
});

test('a tap on a goal that the entries met writes no miss', async () => {
  const api = createPromiseApi();
  api.storeRecord('goals', buildGoal());
  api.storeRecord('water', buildWater({ glasses: 8 }));
  await openHabits(api);

  await pressControl('Drink 8 glasses a day', 'checkbox');

  expect(api.listRecords('goalCheckIns')).toEqual([]);
});

test("a goal's row also keeps its reminder", async () => {
  const goal = buildGoal();
  const api = createPromiseApi(buildPromise({ title: 'Drink 8 glasses a day', goalId: goal.id }));
  api.storeRecord('goals', goal);
  await openHabits(api);

  await pressControl('Drink 8 glasses a day', 'checkbox');

  expect(api.listRecords('promiseChecks')).toMatchObject([{ date: TODAY, streak: 1 }]);
});

test('an idea of the first visit becomes a promise in two taps', async () => {
  const api = createPromiseApi();
  await openHabits(api);

  await pressControl(/Go for a walk/);
  await pressControl('Save');

  expect(api.listRecords('promises')).toMatchObject([{ title: 'Go for a walk', timesPerWeek: 3 }]);
});

test('a topic that is not tracked has no tile', async () => {
  await openHabits(new InMemoryApi(buildAccount({ fastingTracking: false })));

  expect(screen.queryByText(/^(Fasting|Cycle)$/)).toBeNull();
});

test.each([
  [false, 1],
  [true, 0],
])(
  'with a cycle day and cycleHidden %s, there are %i Cycle tiles',
  async (cycleHidden, tileCount) => {
    const api = new InMemoryApi(buildAccount({ profile: buildProfile({ cycleHidden }) }));
    api.storeRecord('cycleDays', buildCycleDay(api.account.id, { date: TODAY }));

    await openHabits(api);

    expect(screen.queryAllByText('Cycle')).toHaveLength(tileCount);
  },
);
