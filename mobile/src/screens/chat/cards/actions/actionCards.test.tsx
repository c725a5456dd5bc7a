import { screen } from '@testing-library/react-native';

import type { Schemas } from '@/api/types';
import type { AnyCard } from '@/domain/chat/cards';
import { deriveDailyId } from '@/domain/records';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import {
  buildAccount,
  buildMessage,
  buildPromise,
  buildSyncColumns,
  NOW,
  TODAY,
} from '@test/builders';
import { buildGoal } from '@test/goalBuilders';
import { pressControl, renderApp } from '@test/renderApp';

let api: InMemoryApi;

beforeEach(() => {
  api = new InMemoryApi(buildAccount());
});

function renderCard(card: AnyCard) {
  api.storeRecord('messages', buildMessage({ cards: [card] }));
  return renderApp(api);
}

function renderSettingCard(fields: Partial<Schemas['SettingCard']>) {
  const { calorieTarget } = api.account.targets;
  return renderCard({
    kind: 'setting',
    outcome: 'changed',
    setting: 'calorieTarget',
    previousValue: calorieTarget,
    wasDefault: false,
    value: calorieTarget,
    caution: null,
    ...fields,
  });
}

function storeMemory(fact: string, deletedAt: string | null = null) {
  const fields = { fact, category: 'diet', createdAt: NOW, sourceMessageId: null } as const;
  return api.storeRecord('memories', { ...buildSyncColumns(), ...fields, deletedAt }).id;
}

test('Undo unchecks a completed promise', async () => {
  const promise = buildPromise();
  const checkId = deriveDailyId(promise.id, 'promiseChecks', TODAY);
  const check = { promiseId: promise.id, date: TODAY };
  api.storeRecord('promises', promise);
  api.storeRecord('promiseChecks', {
    ...buildSyncColumns(),
    ...check,
    id: checkId,
    isRest: false,
    doneAt: NOW,
    streak: 3,
  });
  await renderCard({ kind: 'promise_check', outcome: 'completed', checkId, ...check });

  await pressControl('Undo');

  expect(api.listRecords('promiseChecks')).toMatchObject([{ doneAt: null }]);
});

test('Revert restores the previous target', async () => {
  await renderSettingCard({ previousValue: 2345 });

  await pressControl('Revert');

  expect(api.account.targets.calorieTarget).toBe(2345);
});

test('a target that has changed since offers no Revert', async () => {
  await renderSettingCard({ previousValue: 2345, value: 2456 });

  expect(screen.queryByRole('button', { name: 'Revert' })).toBeNull();
});

test('a target with a caution is stored on confirmation', async () => {
  await renderSettingCard({
    outcome: 'confirmation_required',
    value: 900,
    caution: 'low_calorie_target',
  });

  await pressControl('Save anyway');

  expect(api.account.targets.calorieTarget).toBe(900);
});

test('Undo of a replacement restores only the earlier fact', async () => {
  const removed = { id: storeMemory('', NOW), fact: 'Vegetarian', category: 'diet' } as const;
  const memoryId = storeMemory('Pescatarian');
  await renderCard({ kind: 'memory', outcome: 'stored', memoryId, removed, rejected: null });

  await pressControl('Undo');

  expect(api.listRecords('memories')).toMatchObject([{ fact: 'Vegetarian' }]);
});

test('Undo restores a forgotten fact', async () => {
  const removed = { id: storeMemory('', NOW), fact: 'Vegetarian', category: 'diet' } as const;
  await renderCard({
    kind: 'memory',
    outcome: 'forgotten',
    memoryId: removed.id,
    removed,
    rejected: null,
  });

  await pressControl('Undo');

  expect(api.listRecords('memories')).toMatchObject([{ fact: 'Vegetarian' }]);
});

test('Revert makes a first protein target follow the calories again', async () => {
  api.updateAccount({ targets: { ...api.account.targets, proteinTargetG: 140, proteinG: 140 } });
  await renderSettingCard({
    setting: 'proteinTargetG',
    previousValue: 100,
    wasDefault: true,
    value: 140,
  });

  await pressControl('Revert');

  expect(api.account.targets.proteinTargetG).toBeNull();
});

test("Undo removes a closed goal's check-in on its day 8", async () => {
  const goal = buildGoal({ state: 'closed', isProvisional: true, startDate: '2027-01-03' });
  const checkIn = { goalId: goal.id, date: '2027-01-09' };
  const checkInId = deriveDailyId(goal.id, 'goalCheckIns', checkIn.date);
  api.storeRecord('goals', goal);
  api.storeRecord('goalCheckIns', { ...buildSyncColumns(), ...checkIn, id: checkInId, met: true });
  await renderCard({
    kind: 'goal_check_in',
    outcome: 'completed',
    wasMarkedMissed: false,
    checkInId,
    ...checkIn,
  });

  await pressControl('Undo');

  expect(screen.queryByText(/Goal met/)).not.toBeOnTheScreen();
});
