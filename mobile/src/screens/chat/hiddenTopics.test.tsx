import { screen } from '@testing-library/react-native';

import type { Account, Message } from '@/api/types';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import {
  buildAccount,
  buildMeal,
  buildMessage,
  buildRecordCard,
  buildWeight,
} from '@test/builders';
import { pressControl, renderApp } from '@test/renderApp';

const meal = buildMeal({ kcal: 613 });
const weight = buildWeight({ kg: 71.4 });
const weightCard = buildRecordCard({ collection: 'weights', recordId: weight.id });

function renderChat(account: Partial<Account>, message: Partial<Message> = {}) {
  const api = new InMemoryApi(buildAccount(account));
  api.storeRecord('meals', meal);
  api.storeRecord('weights', weight);
  api.storeRecord('messages', buildMessage(message));
  return renderApp(api);
}

test('without calorie numbers, neither the header nor a meal card has one', async () => {
  const cards = [buildRecordCard({ collection: 'meals', recordId: meal.id })];

  await renderChat({ calorieTracking: false }, { cards });

  expect(screen.getByText(meal.description)).toBeOnTheScreen();
  expect(screen.queryByText(/kcal|613|protein/i)).toBeNull();
});

test('an earlier reply loses its calorie sentence', async () => {
  await renderChat({ calorieTracking: false }, { text: 'Nice lunch. You have 900 kcal left.' });

  expect(screen.getByText('Nice lunch.')).toBeOnTheScreen();
});

test('a card of a changed calorie target is replaced', async () => {
  const card = {
    kind: 'setting',
    outcome: 'changed',
    setting: 'calorieTarget',
    previousValue: 1800,
    wasDefault: false,
    value: 2000,
    caution: null,
  } as const;

  await renderChat({ calorieTracking: false }, { cards: [card] });

  expect(screen.getByText('Switched off in What I track')).toBeOnTheScreen();
});

test('a new card of a hidden type says that it is hidden elsewhere', async () => {
  await renderChat({ weightTracking: false }, { cards: [weightCard] });

  expect(screen.getByText(/Hidden elsewhere/)).toBeOnTheScreen();
});

test('an older card of a hidden type shows no value', async () => {
  const createdAt = '2027-01-09T12:00:00.000Z';

  await renderChat({ weightTracking: false }, { cards: [weightCard], createdAt });

  expect(screen.getByText('Hidden')).toBeOnTheScreen();
  expect(screen.queryByText(/71/)).toBeNull();
});

test('the chip of a hidden type is omitted', async () => {
  await renderChat({ waterTracking: false }, { actions: ['add_glass', 'open_meal_form'] });

  expect(screen.getByText('Log a meal')).toBeOnTheScreen();
  expect(screen.queryByText('Add a glass')).toBeNull();
});

test('the + sheet omits a hidden type', async () => {
  await renderChat({ weightTracking: false });

  await pressControl('Quick add');

  expect(screen.getByRole('button', { name: 'Workout' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Weight' })).toBeNull();
});

test('without calorie numbers, the header counts meals', async () => {
  await renderChat({ calorieTracking: false });

  expect(screen.getByText('meal')).toBeOnTheScreen();
});
