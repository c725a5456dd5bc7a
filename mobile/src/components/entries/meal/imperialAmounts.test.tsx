import { act } from '@testing-library/react-native';

import { InMemoryApi } from '@dev/fakes/inMemoryApi';
import { buildAccount } from '@test/builders';
import { addRice, RICE, SAVE_BUTTON } from '@test/mealForm';
import { fillField, pressControl, renderApp } from '@test/renderApp';

import { openMealForm } from './openMealForm';

test('an imperial account logs a searched food in ounces', async () => {
  const api = new InMemoryApi(buildAccount({ units: 'imperial' }));
  api.setRoute('GET /foods', () => [RICE]);
  await renderApp(api);
  await act(async () => openMealForm({}));
  await addRice();

  await pressControl('oz', 'radio');
  await fillField('Amount', '6');
  await pressControl(SAVE_BUTTON);

  expect(api.listRecords('meals')).toMatchObject([
    { kcal: 221, items: [{ quantity: { amount: 6, unit: 'oz' } }] },
  ]);
});
