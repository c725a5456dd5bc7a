import { buildCsv } from './csv';
import { listSavedFoodItemRows, listSavedFoodRows } from './savedFoodRows';

const BAR = {
  id: '1',
  name: 'Bar',
  label: { basis: 'per_serving', kcal: 200, protein_g: 15 },
  items: [],
};
const CHILI = {
  id: '2',
  name: 'Chili',
  label: null,
  items: [
    { name: 'Beef', grams: 1000, kcal: 1800 },
    { name: 'Beans', grams: 800, kcal: 600 },
  ],
};

test('a label becomes columns', () => {
  expect(listSavedFoodRows([BAR])).toMatchObject([
    { labelBasis: 'per_serving', kcal: 200, proteinG: 15 },
  ]);
});

test('the CSV file of saved foods has no JSON', () => {
  expect(buildCsv(listSavedFoodRows([CHILI, BAR]))).not.toMatch(/[[{]/);
});

test('each ingredient is a row that names its recipe', () => {
  expect(listSavedFoodItemRows([BAR, CHILI])).toMatchObject([
    { savedFood: 'Chili', name: 'Beef', grams: 1000 },
    { savedFood: 'Chili', name: 'Beans', grams: 800 },
  ]);
});
