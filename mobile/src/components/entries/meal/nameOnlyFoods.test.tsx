import { screen } from '@testing-library/react-native';

import { buildNameOnlyItem, type MealItem } from '@/domain/entries/mealItems';
import { sumNutrients } from '@/domain/entries/nutrients';
import { buildMeal } from '@test/builders';
import { LATTE, openStoredMeal, SAVE_BUTTON } from '@test/mealForm';
import { fillField, pressControl } from '@test/renderApp';

const TEA = buildNameOnlyItem('Tea');

function openMealWith(items: MealItem[]) {
  return openStoredMeal(buildMeal({ ...sumNutrients(items), items }));
}

describe.each([
  { position: 'alone', items: [TEA], label: 'Calories' },
  { position: 'beside another food', items: [TEA, LATTE], label: 'Energy in this food' },
])('a name-only food $position', ({ items, label }) => {
  test('says that it has no nutrition', async () => {
    await openMealWith(items);

    expect(screen.getByText('No nutrition entered')).toBeOnTheScreen();
  });

  test('opens with an empty, focused kcal field', async () => {
    await openMealWith(items);

    expect(screen.getByLabelText(label)).toHaveDisplayValue('');
    expect(screen.getByLabelText(label)).toHaveProp('autoFocus', true);
  });

  test('is saved without kcal', async () => {
    const api = await openMealWith(items);

    await fillField('Name', 'Green tea');
    await pressControl(SAVE_BUTTON);

    expect(api.listRecords('meals')[0]?.items[0]).toMatchObject({
      name: 'Green tea',
      nutritionSource: 'unknown',
    });
  });

  test('is counted once 0 kcal are entered', async () => {
    const api = await openMealWith(items);

    await fillField(label, '0');
    await pressControl(SAVE_BUTTON);

    expect(api.listRecords('meals')[0]?.items[0]).toMatchObject({ nutritionSource: 'stated' });
  });

  test('stays name-only if the typed kcal are cleared', async () => {
    const api = await openMealWith(items);

    await fillField(label, '40');
    await fillField(label, '');
    await pressControl(SAVE_BUTTON);

    expect(screen.queryByLabelText(label)).toBeNull();
    expect(api.listRecords('meals')[0]?.items[0]).toMatchObject({ nutritionSource: 'unknown' });
  });
});
