import { screen } from '@testing-library/react-native';

import { buildErrorResponse } from '@dev/fakes/inMemoryApi';
import { BAR_PRODUCT, openMealPicker } from '@test/products';
import { advanceTime, fillField, pressControl } from '@test/renderApp';

const PHOTO_URI = 'file:///label.jpg';

async function arrangeLabelPhoto() {
  const { api, services } = await openMealPicker();
  const { photos } = services;
  jest.spyOn(photos, 'pickFromLibrary').mockResolvedValue(PHOTO_URI);
  jest.spyOn(photos, 'storePhoto').mockResolvedValue(PHOTO_URI);
  jest.spyOn(photos, 'readPhoto').mockResolvedValue(new Blob(['jpeg']));
  const handleReading = jest.fn((): unknown => ({
    reading: { name: 'Printed name', brand: null, label: BAR_PRODUCT.label },
    aiUsage: { ...api.account.aiUsage, remaining: 3 },
  }));
  api.setRoute('POST /label-readings', handleReading);
  return { api, photos, handleReading };
}

async function sendLabelPhoto() {
  await pressControl('Read a label');
  await pressControl('Choose from library');
  await advanceTime(100);
}

test('a photo fills the label form', async () => {
  await arrangeLabelPhoto();

  await sendLabelPhoto();

  expect(screen.getByLabelText('Calories')).toHaveDisplayValue('400');
});

test('a photo keeps the name that was typed', async () => {
  await arrangeLabelPhoto();
  await pressControl('Create a food');
  await fillField('Name', 'My bar');

  await sendLabelPhoto();

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('My bar');
});

test('the photo is deleted after it is read', async () => {
  const { photos } = await arrangeLabelPhoto();
  const deletePhoto = jest.spyOn(photos, 'deletePhoto');

  await sendLabelPhoto();

  expect(deletePhoto).toHaveBeenCalledWith(PHOTO_URI);
});

test('a retry repeats the client id', async () => {
  const { handleReading } = await arrangeLabelPhoto();
  const appendField = jest.spyOn(FormData.prototype, 'append');
  handleReading.mockReturnValueOnce(buildErrorResponse(503, 'model_unavailable'));
  await sendLabelPhoto();

  await pressControl('Try again');

  const [firstField, ...otherFields] = appendField.mock.calls.filter(([key]) => key === 'clientId');
  expect(otherFields).toEqual([firstField]);
});

test('an unreadable label asks for another photo', async () => {
  const { handleReading } = await arrangeLabelPhoto();
  handleReading.mockReturnValue(buildErrorResponse(422, 'label_unreadable'));

  await sendLabelPhoto();

  expect(screen.getByRole('button', { name: 'Take another photo' })).toBeVisible();
});

test('the camera opens only after consent', async () => {
  const { api } = await arrangeLabelPhoto();
  api.updateAccount({ hasAiConsent: false });
  await advanceTime(1000);
  await pressControl('Read a label');

  await pressControl('Agree and continue');

  expect(screen.getByRole('button', { name: 'Choose from library' })).toBeVisible();
});

test('at the daily limit, typing is offered', async () => {
  const { api } = await arrangeLabelPhoto();
  api.updateAccount({ aiUsage: { ...api.account.aiUsage, remaining: 0 } });
  await advanceTime(1000);

  await pressControl('Read a label');

  expect(screen.getByRole('button', { name: 'Type the label' })).toBeVisible();
});
