import { test } from '../support/fixtures';
import { attachCameraPhoto } from '../support/photo';

test('photo @main', async ({ phone }) => {
  await phone.signIn();
  await attachCameraPhoto(phone);
  await phone.captureScreen('chat-photo-draft');

  await phone.sendMessage('');
  await phone.captureScreen('chat-photo');

  await phone.getButton(phone.t('media.addPhoto')).click();
  await phone.captureScreen('chat-camera');
});

test('dictation and message options', async ({ phone, page }) => {
  await phone.signIn();
  await phone.getButton('Dictate').click();
  await phone.captureScreen('chat-listening');

  await phone.getButton('Stop listening').click();
  await phone.getButton('Send').click();
  await phone.getCard('Water').waitFor();
  await page.getByTestId('streaming-answer').waitFor({ state: 'detached' });
  await page.getByText('Two glasses of water').hover();
  await page.mouse.down();
  await phone.getSheet().waitFor();
  await page.mouse.up();
  await phone.captureScreen('chat-message-options');
});

test('denied permissions', async ({ phone, page }) => {
  await phone.signIn();
  await page.evaluate(() => {
    Object.assign(haruServices.photos.cameraPermission, { promptAnswer: 'denied' });
    haruServices.speech.permission.promptAnswer = 'denied';
  });
  await phone.getButton('Dictate').click();
  await phone.captureScreen('chat-microphone-denied');

  await phone.getButton('Add a photo').click();
  await phone.captureScreen('chat-camera-denied');
});
