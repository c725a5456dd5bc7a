import { buildMeal, TODAY } from '@test/builders';

import { sumMinorNutrient } from './diary';
import { buildManualItem } from './mealItems';

test('a nutrient that no food lists is unknown', () => {
  expect(sumMinorNutrient([buildMeal({ sodiumMg: null })], TODAY, 'sodiumMg').value).toBeNull();
});

test('a listed zero is a complete sum', () => {
  const sum = sumMinorNutrient([buildMeal({ fiberG: 0 })], TODAY, 'fiberG');

  expect(sum).toEqual({ value: 0, isPartial: false });
});

test('one item without a value makes the sum partial', () => {
  const items = [buildManualItem('Soup', { sodiumMg: 900 }), buildManualItem('Bread')];

  const sum = sumMinorNutrient([buildMeal({ items })], TODAY, 'sodiumMg');

  expect(sum).toEqual({ value: 900, isPartial: true });
});

test('the sugar of a meal with only calories is unknown', () => {
  const items = [buildManualItem('Cake', { kcal: 400 })];

  expect(sumMinorNutrient([buildMeal({ items })], TODAY, 'sugarG').value).toBeNull();
});

test('the sugar of a saved food whose label omits it is unknown', () => {
  const item = { ...buildManualItem('Oat bar', { kcal: 160 }), nutritionSource: 'saved' as const };

  expect(sumMinorNutrient([buildMeal({ items: [item] })], TODAY, 'sugarG').value).toBeNull();
});

test('a draft does not count', () => {
  const meals = [buildMeal({ fiberG: 6 }), buildMeal({ fiberG: 4, isDraft: true })];

  expect(sumMinorNutrient(meals, TODAY, 'fiberG').value).toBe(6);
});
