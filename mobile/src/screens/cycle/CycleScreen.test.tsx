import { fireEvent, screen } from '@testing-library/react-native';

import type { Account } from '@/api/types';
import type { CycleDay, CyclePrediction } from '@/domain/cycle/cycle';
import { buildErrorResponse, InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildProfile } from '@test/builders';
import { buildCycleDay, buildPrediction } from '@test/cycleAndFastingBuilders';
import { setSwitch } from '@test/openSettings';
import { pickDateTime } from '@test/pickDateTime';
import { advanceTime, fillField, pressControl, renderApp } from '@test/renderApp';

function createApi(
  prediction: CyclePrediction | null = buildPrediction(),
  account: Partial<Account> = {},
) {
  const api = new InMemoryApi(
    buildAccount({ profile: buildProfile({ cycleTracking: true }), ...account }),
  );
  api.setRoute('GET /cycle/prediction', () => prediction);
  return api;
}

function storeDay(api: InMemoryApi, date: string, fields: Partial<CycleDay> = {}): InMemoryApi {
  api.storeRecord('cycleDays', buildCycleDay(api.account.id, { ...fields, date }));
  return api;
}

async function openCycle(...parameters: Parameters<typeof renderApp>) {
  const app = await renderApp(...parameters);
  await pressControl('Habits', 'tab');
  await pressControl(/Cycle/);
  return app;
}

describe('the outlook', () => {
  test('a passed prediction says how late the period is', async () => {
    jest.setSystemTime(new Date('2027-02-02T12:00Z'));

    await openCycle(createApi());

    expect(screen.getByText('4 days later than estimated')).toBeOnTheScreen();
  });

  test('one logged period shows the cycle day without a late warning', async () => {
    jest.setSystemTime(new Date('2027-01-30T12:00Z'));

    await openCycle(createApi(buildPrediction({ cycles: [] })));

    expect(screen.getByText('Day 30')).toBeOnTheScreen();
    expect(screen.queryByText(/later than estimated/)).not.toBeOnTheScreen();
  });

  test('a stale prediction prompts to log in place of the phase', async () => {
    jest.setSystemTime(new Date('2027-07-01T12:00Z'));

    await openCycle(createApi());

    expect(screen.getByText('Had a period lately?')).toBeOnTheScreen();
    expect(
      screen.queryByText(/^(Menstrual|Follicular|Ovulatory|Luteal) phase$/),
    ).not.toBeOnTheScreen();
  });

  test('the last prediction advances offline after a restart', async () => {
    const { api, services } = await openCycle(createApi());
    await advanceTime(2000);
    screen.unmount();
    api.isReachable = false;
    jest.setSystemTime(new Date('2027-01-15T12:00Z'));

    await openCycle(api, services);

    expect(screen.getByText('Period in about 14 days')).toBeOnTheScreen();
  });

  test('a failed request can be retried', async () => {
    const api = createApi();
    api.setRoute('GET /cycle/prediction', () => buildErrorResponse(500, 'internal_error'));
    await openCycle(api);
    api.setRoute('GET /cycle/prediction', () => buildPrediction());

    await pressControl('Try again');

    expect(screen.getByText('Period in about 19 days')).toBeOnTheScreen();
  });

  test('pausing hides the estimates', async () => {
    await openCycle(createApi());

    fireEvent(screen.getByLabelText('Pause predictions'), 'valueChange', true);
    await advanceTime(100);

    expect(screen.getByText('Predictions are paused')).toBeOnTheScreen();
    expect(screen.queryByLabelText(/Ovulation/)).not.toBeOnTheScreen();
  });

  test('tracking can be switched on from the screen', async () => {
    const { api } = await openCycle(createApi(null));
    api.updateAccount({ profile: buildProfile() });
    await advanceTime(1000);

    await pressControl('Turn on cycle tracking');

    expect(screen.getByText('When was your last period?')).toBeOnTheScreen();
  });
});

test.each([
  [7, 'SMTWTFS'],
  [1, 'MTWTFSS'],
])("the calendar starts on the region's first weekday, %i", async (firstWeekday, expected) => {
  await openCycle(createApi(null, { firstWeekday }));

  // The earlier matches are the week rings of Habits, which stays mounted below.
  const initials = screen.getAllByText(/^[MTWFS]$/, { includeHiddenElements: true }).slice(-7);
  expect(initials.map((initial) => initial.props.children).join('')).toBe(expected);
});

describe('a long cycle', () => {
  const longCycle = { start: '2026-11-06', length: 56, status: 'counted' } as const;
  const prediction = buildPrediction({ longCycle, cycles: [longCycle] });

  test('it can be excluded', async () => {
    const { api } = await openCycle(storeDay(createApi(prediction), '2026-11-06'));

    await pressControl('Exclude this cycle');

    expect(api.listRecords('cycleDays')).toMatchObject([{ isCycleExcluded: true }]);
  });

  test('an exclusion can be reverted', async () => {
    const { api } = await openCycle(
      storeDay(createApi(prediction), '2026-11-06', { isCycleExcluded: true }),
    );

    fireEvent(screen.getByLabelText('From Nov 6, 2026'), 'valueChange', true);
    await advanceTime(100);

    expect(api.listRecords('cycleDays')).toMatchObject([{ isCycleExcluded: false }]);
  });

  test('the missed period is proposed halfway through it', async () => {
    const { api } = await openCycle(createApi(prediction));

    await pressControl('Add the period');
    await pressControl('Save');

    const dates = api.listRecords('cycleDays').map((day) => day.date);
    expect(dates).toEqual(['2026-12-04', '2026-12-05', '2026-12-06', '2026-12-07', '2026-12-08']);
  });
});

describe('logging', () => {
  test.each(['America/Mexico_City', 'Europe/Berlin'])(
    'a day keeps its date in %s',
    async (timezone) => {
      await openCycle(storeDay(createApi(null, { timezone }), '2027-01-08'));

      expect(screen.getByLabelText('Friday, January 8, Period, Medium')).toBeOnTheScreen();
    },
  );

  test('a calendar day takes a flow and a note', async () => {
    const { api } = await openCycle(createApi());

    await pressControl('Friday, January 8');
    await pressControl('Heavy', 'radio');
    await fillField('Note', ' Cramps ');
    await pressControl('Save');

    expect(api.listRecords('cycleDays')).toMatchObject([
      { date: '2027-01-08', flow: 'heavy', note: 'Cramps' },
    ]);
  });

  test('the + sheet rejects a future date', async () => {
    const { services } = await renderApp(createApi());

    await pressControl('Quick add');
    await pressControl(/Cycle$/);
    await pressControl('Today');
    await pickDateTime(services, 'Date', '2027-01-11');
    await pressControl('Save');

    expect(screen.getByText("That day hasn't come yet.")).toBeOnTheScreen();
  });

  test('the main button edits today once it is logged', async () => {
    await openCycle(storeDay(createApi(), '2027-01-10', { note: 'Tired' }));

    await pressControl("Edit today's log");

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Tired');
  });

  test("picking a logged date keeps that day's note", async () => {
    const { api, services } = await openCycle(
      storeDay(createApi(), '2027-01-08', { note: 'Tired' }),
    );

    await pressControl('Log period');
    await pressControl('Light', 'radio');
    await pressControl('Today');
    await pickDateTime(services, 'Date', '2027-01-08');
    await pressControl('Save');

    expect(api.listRecords('cycleDays')).toMatchObject([{ flow: 'light', note: 'Tired' }]);
  });

  test('undoing a range leaves the day that was logged before', async () => {
    const { api } = await openCycle(storeDay(createApi(), '2027-01-08', { flow: 'heavy' }));
    await pressControl('Add a past period');
    await pressControl('Save');

    await pressControl('Undo');

    expect(api.listRecords('cycleDays')).toMatchObject([{ date: '2027-01-08', flow: 'heavy' }]);
  });

  test.each([
    ['2026-12-01', 'Add up to 14 days at a time.'],
    ['2027-01-10', "The last day can't be before the first."],
  ])('a range from %s to January 9 is rejected', async (firstDate, expected) => {
    const { services } = await openCycle(createApi());

    await pressControl('Add a past period');
    await pickDateTime(services, 'First day', firstDate);
    await pickDateTime(services, 'Last day', '2027-01-09');
    await pressControl('Save');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});

test('confirming early flow marks its day as the start of a period', async () => {
  const api = createApi(buildPrediction({ unconfirmedStart: '2027-01-09' }));
  await openCycle(storeDay(api, '2027-01-09'));

  await pressControl('Yes, a new period');

  expect(api.listRecords('cycleDays')).toMatchObject([{ isPeriodStart: true }]);
});

test('hiding the fertile window removes it and its phases at once, also offline', async () => {
  const { api } = await openCycle(createApi());
  api.isReachable = false;

  await setSwitch('Hide fertile window', true);

  const pattern = /Fertile|Ovulation$|Ovulatory|Follicular|Luteal/;
  expect(screen.queryAllByText(pattern, { includeHiddenElements: true }).length).toBe(0);
  expect(screen.queryAllByLabelText(pattern).length).toBe(0);
});
