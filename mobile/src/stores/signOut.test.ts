import { randomUUID } from 'node:crypto';

import { buildErrorResponse } from '@dev/fakes/inMemoryApi';
import { buildAccount, buildWater, NOW } from '@test/builders';
import { startSignedIn } from '@test/startStores';

import { DRAFT_PHOTO_KEY } from './draftPhoto';
import { askConfirmation, useOverlays } from './overlays';

describe('sign-out', () => {
  test('clears the account although a queued photo cannot be deleted', async () => {
    const { api, services, session, signOut } = await startSignedIn();
    api.isReachable = false;
    jest.spyOn(services.photos, 'readPhoto').mockResolvedValue(new Blob());
    const deletePhoto = jest.spyOn(services.photos, 'deletePhoto').mockImplementation(() => {
      throw new Error('The file is not writable.');
    });
    const fields = { clientId: randomUUID(), text: '', sentAt: NOW, timezone: 'UTC' };
    await session.outbox.enqueueMessage({ ...fields, photoKey: 'lunch.jpg' });

    await signOut();

    expect(deletePhoto).toHaveBeenCalledWith('lunch.jpg');
    expect(await session.storage.getAllKeys()).toEqual([]);
  });

  test("deletes the unsent message's photo", async () => {
    const { services, session, signOut } = await startSignedIn();
    const deletePhoto = jest.spyOn(services.photos, 'deletePhoto');
    await session.storage.setItem(DRAFT_PHOTO_KEY, 'lunch.jpg');

    await signOut();

    expect(deletePhoto).toHaveBeenCalledWith('lunch.jpg');
  });

  test('rejects a write that arrives afterwards', async () => {
    const { session, signOut } = await startSignedIn();

    await signOut();

    await expect(session.writer.saveRecord('water', buildWater())).rejects.toThrow();
    expect(await session.storage.getAllKeys()).toEqual([]);
  });

  test("resets the device's settings", async () => {
    const { stores, signOut } = await startSignedIn();
    stores.preferences.setState({ areAlarmsEnabled: false });

    await signOut();

    expect(stores.preferences.getState().areAlarmsEnabled).toBe(true);
  });

  test("closes the account's open dialog", async () => {
    const { signOut } = await startSignedIn();
    void askConfirmation({ title: 'Delete this meal?', message: '', confirmLabel: 'Delete' });

    await signOut();

    expect(useOverlays.getState().dialog).toBeNull();
  });
});

test("another account's sign-in dismisses the first account's notifications", async () => {
  const { services, stores } = await startSignedIn();
  const dismissNotifications = jest.spyOn(services.push, 'dismissNotifications');

  await stores.auth.getState().completeSignIn({ token: 'second', account: buildAccount() });
  await jest.advanceTimersByTimeAsync(0);

  expect(dismissNotifications).toHaveBeenCalled();
});

test("another account's sign-in resets the device's settings", async () => {
  const { stores } = await startSignedIn();
  stores.preferences.setState({ areAlarmsEnabled: false });

  await stores.auth.getState().completeSignIn({ token: 'second', account: buildAccount() });

  expect(stores.preferences.getState().areAlarmsEnabled).toBe(true);
});

test("a deleted account's notifications are removed", async () => {
  const { api, services, session } = await startSignedIn();
  const dismissNotifications = jest.spyOn(services.push, 'dismissNotifications');
  api.setRoute('GET /sync', () => buildErrorResponse(401, 'account_deleted'));

  await session.replica.synchronize();
  await jest.advanceTimersByTimeAsync(0);

  expect(dismissNotifications).toHaveBeenCalled();
});
