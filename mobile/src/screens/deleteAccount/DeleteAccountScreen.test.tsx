import { screen } from '@testing-library/react-native';

import { openSettings } from '@test/openSettings';
import { pressControl } from '@test/renderApp';

async function openDeletionScreen() {
  const app = await openSettings();
  const handleDeletion = jest.fn(() => new Response(null, { status: 204 }));
  app.api.setRoute('DELETE /account', handleDeletion);
  await pressControl('Delete account');
  return { ...app, handleDeletion };
}

async function confirmDeletion() {
  await pressControl('Delete my account');
  await pressControl('Delete for good');
}

test('the screen warns that a subscription continues', async () => {
  await openDeletionScreen();

  expect(screen.getByText("This doesn't cancel a subscription")).toBeOnTheScreen();
});

test('cancelling the confirmation sends no request', async () => {
  const { handleDeletion } = await openDeletionScreen();

  await pressControl('Delete my account');
  await pressControl('Cancel');

  expect(handleDeletion).not.toHaveBeenCalled();
});

test("deletion leaves only the device's preferences in storage", async () => {
  const { services } = await openDeletionScreen();

  await confirmDeletion();

  expect(await services.storage.getAllKeys()).toEqual(['haru.v1.device.preferences']);
});

test('deletion removes an earlier export from the device', async () => {
  const { services } = await openDeletionScreen();
  await services.fileSharing.shareZipFile({ name: 'haru.zip', content: new Uint8Array() });

  await confirmDeletion();

  expect(services.fileSharing.sharedFiles).toEqual([]);
});

test('an offline deletion stays on the screen and names the cause', async () => {
  const { api } = await openDeletionScreen();
  api.isReachable = false;

  await confirmDeletion();

  expect(screen.getByText(/Haru can't connect/)).toBeOnTheScreen();
});
