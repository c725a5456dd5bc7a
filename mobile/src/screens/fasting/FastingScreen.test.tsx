import { fireEvent, screen } from '@testing-library/react-native';

import type { Account } from '@/api/types';
import * as textModule from '@/components/ui/Text';
import type { Fast } from '@/domain/fasting/fasting';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import {
  buildAccount,
  buildMeal,
  buildMessage,
  buildProfile,
  PRO_MAX_ENTITLEMENT,
} from '@test/builders';
import { buildFast } from '@test/cycleAndFastingBuilders';
import { pickDateTime } from '@test/pickDateTime';
import { advanceTime, pressControl, renderApp } from '@test/renderApp';

function createApi(fasts: Fast[] = [], account: Partial<Account> = {}): InMemoryApi {
  const profile = buildProfile({ fastingNoteAccepted: true });
  const api = new InMemoryApi(
    buildAccount({ entitlement: PRO_MAX_ENTITLEMENT, profile, ...account }),
  );
  for (const fast of fasts) api.storeRecord('fasts', fast);
  api.setRoute('GET /entries/fasts', () => ({ records: {}, nextCursor: null }));
  return api;
}

async function openFasting(api = createApi()) {
  const app = await renderApp(api);
  await pressControl('Habits', 'tab');
  await pressControl(/Fasting/);
  return app;
}

test('the locked Habits tile opens the paywall', async () => {
  await openFasting(new InMemoryApi(buildAccount()));

  expect(screen.getByRole('heading', { name: /A coach who/ })).toBeOnTheScreen();
});

describe('starting', () => {
  test('the chosen plan is stored with the fast', async () => {
    const { api } = await openFasting();

    await pressControl('12:12', 'radio');
    await pressControl('Start fast');
    await pressControl('Start fast');

    expect(api.listRecords('fasts')).toMatchObject([{ plan: '12:12', endAt: null }]);
  });

  test('the safety note comes before the first fast and is remembered', async () => {
    const { api } = await openFasting(createApi([], { profile: buildProfile() }));

    await pressControl('Start fast');
    await pressControl('I understand');

    expect(api.account.profile?.fastingNoteAccepted).toBe(true);
    expect(screen.getByRole('button', { name: /^Start time/ })).toBeOnTheScreen();
  });

  test('a start inside an earlier fast is rejected in the form', async () => {
    const { services } = await openFasting(
      createApi([buildFast({ startHoursAgo: 18, endHoursAgo: 2 })]),
    );

    await pressControl('Start fast');
    await pickDateTime(services, 'Start time', '2027-01-10T09:00Z');
    await pressControl('Start fast');

    expect(screen.getByText('That overlaps another fast.')).toBeOnTheScreen();
  });

  test('a daily schedule is saved and starts no fast', async () => {
    const { api, services } = await openFasting();

    await pressControl(/Get a reminder/);
    fireEvent(screen.getByLabelText('Remind me to start'), 'valueChange', true);
    await pickDateTime(services, 'Start time', '2027-01-10T19:30Z');
    await pressControl('Save');

    expect(screen.getByText(/Every day, 7:30\sPM to 11:30\sAM/)).toBeOnTheScreen();
    expect(api.account.profile?.fastingStartTime).toBe('19:30');
    expect(api.listRecords('fasts')).toEqual([]);
  });
});

describe('an active fast', () => {
  test('a tick re-renders only the timer', async () => {
    const renderText = jest.spyOn(textModule, 'Text');
    await openFasting(createApi([buildFast({ startHoursAgo: 4 })]));
    await advanceTime(2000);
    renderText.mockClear();

    await advanceTime(1000);

    const renderedTexts = renderText.mock.calls.map(([props]) => props.children);
    expect(renderedTexts).toEqual(['Time left', expect.stringMatching(/^11:59:/), '25% · 4 h in']);
  });

  test('the timer includes the time that the app was suspended', async () => {
    await openFasting(createApi([buildFast({ startHoursAgo: 5 })]));

    jest.setSystemTime(new Date('2027-01-10T15:00Z'));
    await advanceTime(1000);

    expect(screen.getByText('50% · 8 h in')).toBeOnTheScreen();
  });

  test('moving the start from 22:00 to 20:00 moves the goal to 12:00', async () => {
    const { services } = await openFasting(createApi([buildFast({ startHoursAgo: 14 })]));

    await pressControl(/^Edit start/);
    await pickDateTime(services, 'Start time', '2027-01-09T20:00Z');
    await pressControl('Save');

    expect(screen.getByText(/^Today 12:00\sPM/)).toBeOnTheScreen();
  });

  test('at 24 hours a prompt replaces the praise', async () => {
    await openFasting(createApi([buildFast({ startHoursAgo: 24 })]));

    expect(screen.getByRole('button', { name: 'Set the end time' })).toBeOnTheScreen();
    expect(screen.queryByText('Goal reached')).not.toBeOnTheScreen();
  });

  test('Chat shows the time left', async () => {
    await renderApp(createApi([buildFast({ startHoursAgo: 14 })]));

    expect(screen.getByText('2 h left')).toBeOnTheScreen();
  });
});

describe('ending', () => {
  test('a forgotten fast ends at the stated time', async () => {
    const { services } = await openFasting(createApi([buildFast({ startHoursAgo: 19 })]));

    await pressControl('End fast');
    await pickDateTime(services, 'End time', '2027-01-10T07:00Z');
    await pressControl('End fast');

    expect(screen.getByRole('button', { name: /14 h · Ended early/ })).toBeOnTheScreen();
  });

  test("the fast's own plan decides its state, not the profile's", async () => {
    const { api } = await openFasting(createApi([buildFast({ startHoursAgo: 12, plan: '12:12' })]));

    await pressControl('End fast');
    await pressControl('End fast');

    expect(api.listRecords('fasts')).toMatchObject([{ state: 'completed' }]);
  });

  test('an end before the start is rejected in the form', async () => {
    const { services } = await openFasting(createApi([buildFast({ startHoursAgo: 2 })]));

    await pressControl('End fast');
    await pickDateTime(services, 'End time', '2027-01-10T09:00Z');
    await pressControl('End fast');

    expect(screen.getByText('The end must be after the start.')).toBeOnTheScreen();
  });

  test('Undo makes the fast active again', async () => {
    const { api } = await openFasting(createApi([buildFast({ startHoursAgo: 2 })]));
    await pressControl('End fast');
    await pressControl('End fast');

    await pressControl('Undo');

    expect(api.listRecords('fasts')).toMatchObject([{ endAt: null }]);
  });

  test("a reply's chip ends the fast", async () => {
    const api = createApi([buildFast({ startHoursAgo: 16 })]);
    api.storeRecord('messages', buildMessage({ actions: ['end_fast'] }));
    await renderApp(api);

    await pressControl('End my fast');
    await pressControl('End fast');

    expect(api.listRecords('fasts')).toMatchObject([{ state: 'completed' }]);
  });

  test('after a downgrade the fast can be ended, and then the screen locks', async () => {
    const { entitlement } = buildAccount();
    await openFasting(createApi([buildFast({ startHoursAgo: 2 })], { entitlement }));

    await pressControl('End fast');
    await pressControl('End fast');

    expect(screen.getByText(/Your past fasts are kept/)).toBeOnTheScreen();
  });
});

describe('history', () => {
  const endedFast = buildFast({ startHoursAgo: 40, endHoursAgo: 24 });

  test('a fast can be deleted from its form', async () => {
    const { api } = await openFasting(createApi([endedFast]));

    await pressControl(/16 h · Completed/);
    await pressControl('Delete');

    expect(api.listRecords('fasts')).toEqual([]);
  });

  test('without older fasts, none are offered', async () => {
    await openFasting(createApi([endedFast]));

    expect(screen.queryByRole('button', { name: 'Show older fasts' })).toBeNull();
  });

  describe('with a second page', () => {
    async function openFirstPage() {
      const api = createApi([endedFast]);
      api.setRoute('GET /entries/fasts', () => ({ records: {}, nextCursor: endedFast.id }));
      return openFasting(api);
    }

    test('older fasts load on demand', async () => {
      const { api } = await openFirstPage();
      const fasts = [buildFast({ startHoursAgo: 1009, endHoursAgo: 1000 })];
      api.setRoute('GET /entries/fasts', () => ({ records: { fasts }, nextCursor: null }));

      await pressControl('Show older fasts');

      expect(screen.getByText('9 h · Ended early')).toBeOnTheScreen();
    });

    test('older fasts offer a retry while offline', async () => {
      const { api } = await openFirstPage();
      api.isReachable = false;

      await pressControl('Show older fasts');

      expect(screen.getByRole('button', { name: 'Try again' })).toBeOnTheScreen();
    });
  });
});

test('a meal logged during a fast offers to end it', async () => {
  const api = createApi([buildFast({ startHoursAgo: 2 })]);
  api.storeRecord(
    'meals',
    buildMeal({ localDate: '2027-01-09', eatenAt: '2027-01-09T12:00:00.000Z' }),
  );
  await renderApp(api);
  await pressControl('Quick add');

  await pressControl(/Bibimbap/);

  expect(screen.getByText('End your fast?')).toBeOnTheScreen();
});

test('a start 45 minutes ahead is refused', async () => {
  const { api, services } = await openFasting();
  await pressControl('Start fast');

  await pickDateTime(services, 'Start time', '2027-01-10T12:45Z');
  await pressControl('Start fast');

  expect(api.listRecords('fasts')).toEqual([]);
});

describe('a fast that an earlier one displaced', () => {
  const earlier = buildFast({ startHoursAgo: 4 });
  const later = buildFast({ startHoursAgo: 3 });

  async function openDisplacedFast() {
    const app = await openFasting(createApi([earlier]));
    app.api.storeRecord('fasts', {
      ...later,
      deletedAt: later.updatedAt,
      displacedById: earlier.id,
    });
    await advanceTime(1000);
    return app;
  }

  test('is named in a notice', async () => {
    await openDisplacedFast();

    expect(screen.getByText(/not the later one \(Today 9:00\sAM\)/)).toBeOnTheScreen();
  });

  test('can give its start to the active fast', async () => {
    const { api } = await openDisplacedFast();

    await pressControl('Use the later');

    expect(api.listRecords('fasts')).toMatchObject([{ startAt: later.startAt }]);
  });

  test('has no notice after Keep', async () => {
    const { api } = await openDisplacedFast();
    api.isReachable = false;

    await pressControl('Keep');

    expect(screen.queryByText('Two devices started a fast')).not.toBeOnTheScreen();
  });
});
