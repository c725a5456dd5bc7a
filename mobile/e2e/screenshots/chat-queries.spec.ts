import { randomUUID } from 'node:crypto';

import { readData } from '@/api/client';

import { START_TIME, test } from '../support/fixtures';

const RUN_KM_BY_DATE = {
  '11-20': 9,
  '12-02': 8.5,
  '12-09': 11,
  '12-16': 12.4,
  '12-23': 6,
  '12-30': 10.3,
};

const QUERIES_BY_SCREENSHOT = {
  running: [
    { metric: 'distance', range: 'last_month', filter: 'running' },
    { metric: 'distance', aggregation: 'max', filter: 'running' },
  ],
  means: [
    { metric: 'sleep', range: 'last_7_days' },
    { metric: 'steps', range: 'last_14_days' },
  ],
  weight: [
    { metric: 'weight', aggregation: 'change' },
    { metric: 'weight_goal' },
    { metric: 'streak' },
  ],
  today: [{ metric: 'kcal' }, { metric: 'left_today' }],
  lists: [{ metric: 'top_foods' }, { metric: 'meals', range: 'yesterday' }],
  habits: [{ metric: 'goals' }, { metric: 'promises' }],
  cycle: [{ metric: 'cycle' }, { metric: 'active_fast' }],
};

test('query cards @main', async ({ phone }) => {
  const api = await phone.signIn({ tier: 'promax', hasHistory: true });
  for (const [date, distanceKm] of Object.entries(RUN_KM_BY_DATE)) {
    const run = { activity: 'Running', distanceKm, at: `2026-${date}T08:00:00Z`, timezone: 'UTC' };
    const params = { path: { id: randomUUID() } };
    await readData(
      api.PUT('/entries/workouts/{id}', { params, body: { ...run, updatedAt: START_TIME } }),
    );
  }

  for (const [name, queries] of Object.entries(QUERIES_BY_SCREENSHOT)) {
    await phone.arrangeExchange(
      `${name}?`,
      ...queries.map((query) => ({ action: 'query', ...query })),
    );
    await phone.captureScreen(`chat-query-${name}`);
  }
});

test('locked query cards', async ({ phone }) => {
  await phone.signIn({ hasHistory: true });

  await phone.arrangeExchange(
    'How much did I drink in October, and since then?',
    { action: 'query', metric: 'water', range: '2026-10' },
    { action: 'query', metric: 'water', range: 'last_60_days' },
  );

  await phone.captureScreen('chat-query-locked');
});

test('check, setting and memory cards @main', async ({ phone }) => {
  await phone.signIn({ tier: 'promax' });
  const promise = { action: 'promise', time: '23:30', repeat: ['daily'], day: 'today' };
  await phone.arrangeExchange(
    'Remind me, and note that I am vegetarian and love kimchi',
    { ...promise, name: 'Stretch before bed' },
    { ...promise, name: 'Lights out', mission: 'math' },
    { action: 'remember', fact: 'Vegetarian', category: 'diet' },
    { action: 'remember', fact: 'Loves kimchi', category: 'other' },
  );

  await phone.arrangeExchange(
    'Stretched, lights are out. Make it 9 glasses and 900 kcal',
    { action: 'complete', name: 'Stretch' },
    { action: 'complete', name: 'Lights out' },
    { action: 'set', target: 'water', amount: 9, unit: 'glasses' },
    { action: 'set', target: 'calories', amount: 900, unit: 'kcal' },
  );
  await phone.captureScreen('chat-checks-and-settings');

  await phone.arrangeExchange(
    'I eat fish now, but no peanuts. Forget the kimchi and pause stretching',
    { action: 'remember', fact: 'Pescatarian', category: 'diet', replaces: 0 },
    { action: 'remember', fact: 'Allergic to peanuts', category: 'allergy' },
    { action: 'forget', memory: 1 },
    { action: 'pause', entry: { kind: 'promise', name: 'Stretch' } },
  );
  await phone.captureScreen('chat-memory-cards');
});

test('memory form @main', async ({ phone }) => {
  const { t } = phone;
  await phone.signIn({ hasHistory: true });
  await phone.openTab('Profile');
  await phone.getButton(t('settings.title')).click();
  await phone.getButton(new RegExp(t('memories.title'))).click();
  await phone.captureScreen('memories-sections');

  await phone.getButton(t('memories.add')).click();
  await phone.captureScreen('memories-form');
});
