import type { Phone } from './Phone';

/** Takes a photo with Chromium's fake camera, and waits until it is attached to the draft. */
export async function attachCameraPhoto(phone: Phone): Promise<void> {
  await phone.getButton(phone.t('media.addPhoto')).click();
  await phone.page.waitForFunction(
    () => document.querySelector('video')?.readyState === HTMLMediaElement.HAVE_ENOUGH_DATA,
  );
  await phone.getButton(phone.t('media.takePhoto')).click();
  await phone.getButton(phone.t('media.removePhoto')).waitFor();
}
