import { buildRecipe } from '@test/savedFoodBuilders';

import { findLabelProblem } from './foodLabels';
import { buildManualItem, type MealItem } from './mealItems';
import { buildNutrients } from './nutrients';
import {
  getLabelGrams,
  listSavedFoodItems,
  type FoodLabel,
  type SavedAmount,
  type SavedFood,
} from './savedFoods';
import labelCases from '../../../../contract/food-labels.json';
import contract from '../../../../contract/saved-foods.json';

const FOODS = contract.foods as unknown as Record<string, Partial<SavedFood>>;

function buildLabel(fields: object): FoodLabel {
  return { servingGrams: null, servingName: null, ...fields } as FoodLabel;
}

function buildFood({ label, items = [], ...fields }: Partial<SavedFood> = {}): SavedFood {
  return buildRecipe({
    servingCount: null,
    ...fields,
    label: label ? buildLabel(label) : null,
    items: items.map((item): MealItem => ({ ...buildManualItem(item.name), ...item })),
  });
}

function allowRounding(item: object) {
  return Object.fromEntries(
    Object.entries(item).map(([field, value]) => [
      field,
      typeof value === 'number' ? expect.closeTo(value) : value,
    ]),
  );
}

test.each(contract.cases)('$name', ({ food, eaten, items }) => {
  const amount = (eaten ?? undefined) as SavedAmount | undefined;

  const result = listSavedFoodItems(buildFood(FOODS[food]), '1 serving', amount);

  expect(result).toMatchObject(items.map(allowRounding));
});

test.each(labelCases)('$name', (labelCase) => {
  const label = buildLabel(labelCase.label);

  const problem = findLabelProblem(
    buildNutrients((nutrient) => label[nutrient]),
    getLabelGrams(label),
  );

  expect(problem?.field ?? null).toBe(labelCase.field);
});
