import { fireEvent, screen } from '@testing-library/react-native';

import * as textModule from '@/components/ui/Text';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount } from '@test/builders';
import { buildFast } from '@test/cycleAndFastingBuilders';
import { createFastingApi, openFasting } from '@test/fasting';
import { pickDateTime } from '@test/pickDateTime';
import { advanceTime, pressControl, renderApp } from '@test/renderApp';

test('the locked Habits tile opens the paywall', async () => {
  await openFasting(new InMemoryApi(buildAccount()));

  expect(screen.getByRole('heading', { name: /A coach who/ })).toBeOnTheScreen();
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

describe('an active fast', () => {
  test('a tick re-renders only the timer', async () => {
    const renderText = jest.spyOn(textModule, 'Text');
    await openFasting(createFastingApi([buildFast({ startHoursAgo: 4 })]));
    await advanceTime(2000);
    renderText.mockClear();

    await advanceTime(1000);

    const renderedTexts = renderText.mock.calls.map(([props]) => props.children);
    expect(renderedTexts).toEqual(['Time left', expect.stringMatching(/^11:59:/), '25% · 4 h in']);
  });

  test('the timer includes the time that the app was suspended', async () => {
    await openFasting(createFastingApi([buildFast({ startHoursAgo: 5 })]));

    jest.setSystemTime(new Date('2027-01-10T15:00Z'));
    await advanceTime(1000);

    expect(screen.getByText('50% · 8 h in')).toBeOnTheScreen();
  });

  test('moving the start from 22:00 to 20:00 moves the goal to 12:00', async () => {
    const { services } = await openFasting(createFastingApi([buildFast({ startHoursAgo: 14 })]));

    await pressControl(/^Edit start/);
    await pickDateTime(services, 'Start time', '2027-01-09T20:00Z');
    await pressControl('Save');

    expect(screen.getByText(/^Today 12:00\sPM/)).toBeOnTheScreen();
  });

  test('at 24 hours a prompt replaces "Goal reached"', async () => {
    await openFasting(createFastingApi([buildFast({ startHoursAgo: 24 })]));

    expect(screen.getByRole('button', { name: 'Set the end time' })).toBeOnTheScreen();
    expect(screen.queryByText('Goal reached')).not.toBeOnTheScreen();
  });

  test('Chat shows the time left', async () => {
    await renderApp(createFastingApi([buildFast({ startHoursAgo: 14 })]));

    expect(screen.getByText('2 h left')).toBeOnTheScreen();
  });
});

describe('history', () => {
  const endedFast = buildFast({ startHoursAgo: 40, endHoursAgo: 24 });

  test('a fast can be deleted from its form', async () => {
    const { api } = await openFasting(createFastingApi([endedFast]));

    await pressControl(/16 h · Completed/);
    await pressControl('Delete');

    expect(api.listRecords('fasts')).toEqual([]);
  });

  test('without older fasts, none are offered', async () => {
    await openFasting(createFastingApi([endedFast]));

    expect(screen.queryByRole('button', { name: 'Show older fasts' })).toBeNull();
  });

  describe('with a second page', () => {
    async function openFirstPage() {
      const api = createFastingApi([endedFast]);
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

describe('a fast that an earlier one displaced', () => {
  const earlier = buildFast({ startHoursAgo: 4 });
  const later = buildFast({ startHoursAgo: 3 });

  async function openDisplacedFast() {
    const app = await openFasting(createFastingApi([earlier]));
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
