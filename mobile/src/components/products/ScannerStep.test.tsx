import { act, screen } from '@testing-library/react-native';

import type { SavedFood } from '@/domain/entries/savedFoods';
import { buildErrorResponse } from '@dev/fakes/inMemoryApi';
import { BAR_PRODUCT, openMealPicker, UNKNOWN_BARCODE } from '@test/products';
import { advanceTime, fillField, pressControl } from '@test/renderApp';
import { buildLabelledFood } from '@test/savedFoodBuilders';

async function openScanner(savedFoods: SavedFood[] = []) {
  const { api, services } = await openMealPicker(savedFoods);
  const handleLookup = jest.fn(() => BAR_PRODUCT);
  api.setRoute(`GET /products/${BAR_PRODUCT.barcode}`, handleLookup);
  api.setRoute(`GET /products/${UNKNOWN_BARCODE}`, () => buildErrorResponse(404, 'not_found'));
  await pressControl('Scan a barcode');

  async function scanBarcodes(...texts: string[]) {
    await act(async () => texts.forEach(services.BarcodeCamera.showBarcode));
    await advanceTime(100);
  }

  return { api, handleLookup, scanBarcodes };
}

test('a scanned product is added as one serving', async () => {
  const { scanBarcodes } = await openScanner();

  await scanBarcodes('04252614');

  expect(screen.getByRole('button', { name: 'Save · 200 kcal' })).toBeVisible();
});

test('a scanned product becomes a saved food', async () => {
  const { api, scanBarcodes } = await openScanner();

  await scanBarcodes('042100005264');

  expect(api.listRecords('savedFoods')).toMatchObject([BAR_PRODUCT]);
});

test('a code that stays in view is looked up once', async () => {
  const { handleLookup, scanBarcodes } = await openScanner();

  await scanBarcodes('042100005264', '042100005264');

  expect(handleLookup).toHaveBeenCalledTimes(1);
});

test('a misread frame is ignored', async () => {
  const { scanBarcodes } = await openScanner();

  await scanBarcodes('042100005265');

  expect(screen.getByLabelText('Barcode')).toHaveDisplayValue('');
});

test("the user's own food is found offline", async () => {
  const { api, scanBarcodes } = await openScanner([
    buildLabelledFood({ barcode: UNKNOWN_BARCODE }),
  ]);
  api.isReachable = false;

  await scanBarcodes(UNKNOWN_BARCODE);

  expect(screen.getByRole('button', { name: 'Save · 200 kcal' })).toBeVisible();
});

test('an unknown code is saved with its typed label', async () => {
  const { api, scanBarcodes } = await openScanner();
  await scanBarcodes(UNKNOWN_BARCODE);

  await fillField('Name', 'Oat crisps');
  await fillField('Calories', '430');
  await pressControl('Save food');

  expect(api.listRecords('savedFoods')).toMatchObject([{ barcode: UNKNOWN_BARCODE }]);
});

test('a failed lookup leads to the label form with the code', async () => {
  const { api, scanBarcodes } = await openScanner();
  api.isReachable = false;
  await scanBarcodes(UNKNOWN_BARCODE);

  await pressControl('Type the label');

  expect(screen.getByText(`New barcode ${UNKNOWN_BARCODE}`)).toBeVisible();
});

test('a product whose name is taken opens its label for renaming', async () => {
  const { name, brand } = BAR_PRODUCT;
  const { scanBarcodes } = await openScanner([buildLabelledFood({ name, brand })]);

  await scanBarcodes(BAR_PRODUCT.barcode);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue(name);
});

test('typed full-width digits find the product', async () => {
  const { handleLookup } = await openScanner();

  await fillField('Barcode', '０４２５ ２６１４');
  await pressControl('Look up');

  expect(handleLookup).toHaveBeenCalledTimes(1);
});

test('a wrong digit is explained, and the input stays', async () => {
  await openScanner();

  await fillField('Barcode', '042100005265');
  await pressControl('Look up');

  expect(screen.getByText(/barcode has a wrong digit/)).toBeVisible();
  expect(screen.getByLabelText('Barcode')).toHaveDisplayValue('042100005265');
});

test('a denied camera offers the settings', async () => {
  const { services } = await openMealPicker();
  services.photos.cameraPermission.promptAnswer = 'denied';

  await pressControl('Scan a barcode');

  expect(screen.getByText('Camera is off for Haru')).toBeVisible();
});
