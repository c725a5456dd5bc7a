import { screen, within } from '@testing-library/react-native';

import type { Meal } from '@/api/types';
import { buildManualItem, buildNameOnlyItem } from '@/domain/entries/mealItems';
import { sumNutrients } from '@/domain/entries/nutrients';
import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildMeal, buildWorkout, TODAY } from '@test/builders';
import { pickDateTime } from '@test/pickDateTime';
import { fillField, pressControl, renderApp } from '@test/renderApp';

const YESTERDAY_DINNER: Partial<Meal> = {
  localDate: '2027-01-09',
  eatenAt: '2027-01-09T19:00:00.000Z',
  mealType: 'dinner',
};

const PARTLY_KNOWN_ITEMS = [buildManualItem('Rice', { kcal: 200 }), buildNameOnlyItem('Stew')];
const PARTLY_KNOWN_MEAL = { ...sumNutrients(PARTLY_KNOWN_ITEMS), items: PARTLY_KNOWN_ITEMS };

let api: InMemoryApi;

beforeEach(() => {
  api = new InMemoryApi(buildAccount());
});

async function openDiary(...meals: Partial<Meal>[]) {
  for (const fields of meals) api.storeRecord('meals', buildMeal(fields));
  const app = await renderApp(api);
  await pressControl('Stats', 'tab');
  return app;
}

const listMealsOn = (date: string) =>
  api.listRecords('meals').filter((meal) => meal.localDate === date);

test("a meal's subtotal sums its entries without drafts", async () => {
  await openDiary({ kcal: 500, proteinG: 20 }, { kcal: 100, proteinG: 5 }, { isDraft: true });

  expect(screen.getByText(/^600\skcal · 25\sg protein$/)).toBeOnTheScreen();
});

test('a subtotal that lacks a name-only food is a lower bound', async () => {
  await openDiary(PARTLY_KNOWN_MEAL);

  expect(screen.getByLabelText(/^at least 200\skcal/)).toBeOnTheScreen();
});

test("a day's total that lacks a name-only food is a lower bound", async () => {
  await openDiary(PARTLY_KNOWN_MEAL);

  expect(screen.getByText(/^At least 200\skcal$/)).toBeOnTheScreen();
});

test("entering a name-only food's calories completes the day's total", async () => {
  await openDiary(PARTLY_KNOWN_MEAL);

  await pressControl(/^1 food isn't counted yet/);
  await fillField('Energy in this food', '300');
  await pressControl(/^Save/);

  expect(screen.getByText(/^500\skcal eaten$/)).toBeOnTheScreen();
});

test('a day over its target shows the excess', async () => {
  await openDiary({ kcal: 2150 });

  expect(screen.getByText('+150')).toBeOnTheScreen();
});

test('a sum that lacks a food is announced as a lower bound', async () => {
  await openDiary({ fiberG: 6 }, { fiberG: null });

  expect(screen.getByLabelText(/^Fiber at least 6\sg$/)).toBeOnTheScreen();
});

test("Copy yesterday's works offline", async () => {
  await openDiary(YESTERDAY_DINNER);
  api.isReachable = false;

  await pressControl("Copy yesterday's");

  expect(within(screen.getByLabelText('Dinner')).getByText('Bibimbap')).toBeOnTheScreen();
});

test('one Undo removes every entry of a copied meal', async () => {
  await openDiary(YESTERDAY_DINNER, { ...YESTERDAY_DINNER, description: 'Wine' });
  await pressControl("Copy yesterday's");
  expect(listMealsOn(TODAY)).toHaveLength(2);

  await pressControl('Undo');

  expect(listMealsOn(TODAY)).toEqual([]);
});

test('a meal is copied to another day and meal type', async () => {
  const { services } = await openDiary({});

  await pressControl('Copy: Lunch');
  await pickDateTime(services, 'Day', '2027-01-08T00:00:00Z');
  await pressControl('Dinner', 'radio');
  await pressControl(/^Copy · /);

  expect(listMealsOn('2027-01-08')).toMatchObject([{ kcal: 562, mealType: 'dinner' }]);
});

test('an entry that is deselected is not copied', async () => {
  await openDiary(YESTERDAY_DINNER, { ...YESTERDAY_DINNER, description: 'Wine' });
  await pressControl('Previous day');

  await pressControl('Copy: Dinner');
  await pressControl(/^Wine/, 'checkbox');
  await pressControl(/^Copy · /);

  expect(listMealsOn(TODAY)).toMatchObject([{ description: 'Bibimbap' }]);
});

test('a day before the history window is refused as a destination', async () => {
  const { services } = await openDiary({});

  await pressControl('Copy: Lunch');
  await pickDateTime(services, 'Day', '2026-12-11T00:00:00Z');

  expect(screen.getByRole('button', { name: /^Copy · / })).toBeDisabled();
});

test('a workout is copied from the other entries', async () => {
  api.storeRecord('workouts', buildWorkout({ localDate: '2027-01-09', durationMin: 45 }));
  await openDiary();
  await pressControl('Previous day');

  await pressControl('Copy: Other entries');
  await pressControl('Copy · Today');

  expect(api.listRecords('workouts')[1]).toMatchObject({ localDate: TODAY, durationMin: 45 });
});

test('a nutrient for which no food has a value is omitted', async () => {
  await openDiary({ fiberG: 6, sodiumMg: null });

  expect(screen.queryByText('Sodium')).toBeNull();
});

test('today omits the empty group of other entries', async () => {
  await openDiary();

  expect(screen.queryByText('Other entries')).toBeNull();
});

test('an earlier day keeps the empty group of other entries', async () => {
  await openDiary();

  await pressControl('Previous day');

  expect(screen.getByText('Other entries')).toBeOnTheScreen();
});
