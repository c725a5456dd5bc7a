import { screen } from '@testing-library/react-native';

import { buildAccount, buildMeal, buildMessage, buildProfile } from '@test/builders';
import { buildFast } from '@test/cycleAndFastingBuilders';
import { createFastingApi, openFasting } from '@test/fasting';
import { pickDateTime } from '@test/pickDateTime';
import { pressControl, renderApp } from '@test/renderApp';

describe('starting', () => {
  test('the chosen plan is stored with the fast', async () => {
    const { api } = await openFasting();

    await pressControl('12:12', 'radio');
    await pressControl('Start fast');
    await pressControl('Start fast');

    expect(api.listRecords('fasts')).toMatchObject([{ plan: '12:12', endAt: null }]);
  });

  test('the safety note comes before the first fast and is remembered', async () => {
    const { api } = await openFasting(createFastingApi([], { profile: buildProfile() }));

    await pressControl('Start fast');
    await pressControl('I understand');

    expect(api.account.profile?.fastingNoteAccepted).toBe(true);
    expect(screen.getByRole('button', { name: /^Start time/ })).toBeOnTheScreen();
  });

  test('a start inside an earlier fast is rejected in the form', async () => {
    const { services } = await openFasting(
      createFastingApi([buildFast({ startHoursAgo: 18, endHoursAgo: 2 })]),
    );

    await pressControl('Start fast');
    await pickDateTime(services, 'Start time', '2027-01-10T09:00Z');
    await pressControl('Start fast');

    expect(screen.getByText('That overlaps another fast.')).toBeOnTheScreen();
  });

  test('a start 45 minutes ahead is rejected', async () => {
    const { api, services } = await openFasting();
    await pressControl('Start fast');

    await pickDateTime(services, 'Start time', '2027-01-10T12:45Z');
    await pressControl('Start fast');

    expect(api.listRecords('fasts')).toEqual([]);
  });
});

describe('ending', () => {
  test('a forgotten fast ends at the stated time', async () => {
    const { services } = await openFasting(createFastingApi([buildFast({ startHoursAgo: 19 })]));

    await pressControl('End fast');
    await pickDateTime(services, 'End time', '2027-01-10T07:00Z');
    await pressControl('End fast');

    expect(screen.getByRole('button', { name: /14 h · Ended early/ })).toBeOnTheScreen();
  });

  test("the fast's own plan decides its state, not the profile's", async () => {
    const { api } = await openFasting(
      createFastingApi([buildFast({ startHoursAgo: 12, plan: '12:12' })]),
    );

    await pressControl('End fast');
    await pressControl('End fast');

    expect(api.listRecords('fasts')).toMatchObject([{ state: 'completed' }]);
  });

  test('an end before the start is rejected in the form', async () => {
    const { services } = await openFasting(createFastingApi([buildFast({ startHoursAgo: 2 })]));

    await pressControl('End fast');
    await pickDateTime(services, 'End time', '2027-01-10T09:00Z');
    await pressControl('End fast');

    expect(screen.getByText('The end must be after the start.')).toBeOnTheScreen();
  });

  test('Undo makes the fast active again', async () => {
    const { api } = await openFasting(createFastingApi([buildFast({ startHoursAgo: 2 })]));
    await pressControl('End fast');
    await pressControl('End fast');

    await pressControl('Undo');

    expect(api.listRecords('fasts')).toMatchObject([{ endAt: null }]);
  });

  test("a reply's chip ends the fast", async () => {
    const api = createFastingApi([buildFast({ startHoursAgo: 16 })]);
    api.storeRecord('messages', buildMessage({ actions: ['end_fast'] }));
    await renderApp(api);

    await pressControl('End my fast');
    await pressControl('End fast');

    expect(api.listRecords('fasts')).toMatchObject([{ state: 'completed' }]);
  });

  test('after a downgrade the fast can be ended, and then the screen locks', async () => {
    const { entitlement } = buildAccount();
    await openFasting(createFastingApi([buildFast({ startHoursAgo: 2 })], { entitlement }));

    await pressControl('End fast');
    await pressControl('End fast');

    expect(screen.getByText(/Your past fasts are kept/)).toBeOnTheScreen();
  });

  test('a meal logged during a fast offers to end it', async () => {
    const api = createFastingApi([buildFast({ startHoursAgo: 2 })]);
    api.storeRecord(
      'meals',
      buildMeal({ localDate: '2027-01-09', eatenAt: '2027-01-09T12:00:00.000Z' }),
    );
    await renderApp(api);
    await pressControl('Quick add');

    await pressControl(/Bibimbap/);

    expect(screen.getByText('End your fast?')).toBeOnTheScreen();
  });
});
