import type { Phone } from './Phone';

/** Presses the shutter once Chromium's fake camera has a picture. */
export async function takeCameraPhoto(phone: Phone): Promise<void> {
  await phone.page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
  await phone.getButton(phone.t('media.takePhoto')).click();
}

/** Takes a photo, and waits until it is attached to the draft. */
export async function attachCameraPhoto(phone: Phone): Promise<void> {
  await phone.getButton(phone.t('media.addPhoto')).click();
  await takeCameraPhoto(phone);
  await phone.getButton(phone.t('media.removePhoto')).waitFor();
}
