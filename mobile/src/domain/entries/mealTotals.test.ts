import fc from 'fast-check';

import type { Meal } from '@/api/types';
import { buildMeal } from '@test/builders';

import { buildManualItem, scaleItem, type MealItem } from './mealItems';
import { applyStatedTotals, listFittedItems } from './mealTotals';
import { sumNutrients } from './nutrients';
import totalCases from '../../../../contract/meal-totals.json';

function buildItem(nutrients: Partial<MealItem>): MealItem {
  return { ...buildManualItem('Food', nutrients), nutritionSource: 'estimate' };
}

test.each(totalCases)('$name', ({ items, totals, entrySource, expected }) => {
  const fittedItems = applyStatedTotals(
    items.map(buildItem),
    totals,
    entrySource as Meal['source'],
  );

  expect(fittedItems).toMatchObject(expected);
});

test('a meal without items is one item with its totals', () => {
  const meal = buildMeal({ description: "Mum's stew", kcal: 600, items: [] });

  expect(listFittedItems(meal)).toMatchObject([{ name: "Mum's stew", kcal: 600 }]);
});

test("a released meal's items scale to its stored totals", () => {
  const items = [buildItem({ kcal: 350, proteinG: 10 }), buildItem({ kcal: 190 })];

  const totals = sumNutrients(listFittedItems(buildMeal({ kcal: 700, proteinG: 10, items })));

  expect(totals).toMatchObject({ kcal: expect.closeTo(700), proteinG: 10 });
});

test('after any sequence of edits, the items add up to typed totals', () => {
  const nutrients = fc.record({ kcal: fc.nat(900), proteinG: fc.nat(80) });
  const edit = fc.oneof(
    nutrients.map((values) => (items: MealItem[]) => [...items, buildItem(values)]),
    nutrients.map((totals) => (items: MealItem[]) => applyStatedTotals(items, totals, 'form')),
    fc.nat(900).map((kcal) => (items: MealItem[]) => applyStatedTotals(items, { kcal }, 'form')),
    fc
      .constantFrom(0.1, 0.5, 3)
      .map(
        (factor) => (items: MealItem[]) =>
          items.map((item, index) => (index === 0 ? scaleItem(item, factor) : item)),
      ),
    fc.constant((items: MealItem[]) => (items.length > 1 ? items.slice(1) : items)),
  );

  fc.assert(
    fc.property(nutrients, fc.array(edit), nutrients, (first, edits, totals) => {
      const items = edits.reduce((edited, applyEdit) => applyEdit(edited), [buildItem(first)]);

      const sum = sumNutrients(applyStatedTotals(items, totals, 'form'));

      expect(Math.abs(sum.kcal - totals.kcal)).toBeLessThanOrEqual(0.51);
      expect(Math.abs(sum.proteinG - totals.proteinG)).toBeLessThanOrEqual(0.051);
    }),
  );
});
