import { spendAiUses } from '../support/arrange';
import { test } from '../support/fixtures';

test('first message @main', async ({ phone }) => {
  const { t } = phone;
  await phone.signIn({ hasAiConsent: false });
  await phone.captureScreen('chat-first-use');

  await phone.submitMessage(t('chat.examples.waterAndRun'));
  await phone.captureScreen('chat-consent');

  await phone.getButton(t('consent.agree')).click();
  await phone.getCard(t('entries.types.water')).waitFor();
  await phone.captureScreen('chat-cards');
});

test('draft, removed and rejected cards', async ({ phone }) => {
  await phone.signIn();
  await phone.sendMessage('two glasses of water, maybe a 20 minute walk, and 40 glasses of water');
  await phone.getButton('Undo', phone.getCard('Water')).click();
  await phone.captureScreen('chat-card-states');
});

test('waiting for a reply', async ({ phone, page }) => {
  await phone.signIn();
  await page.route(`${phone.apiUrl}/chat`, () => undefined);
  await phone.submitMessage('A 30-minute run');
  await phone.captureScreen('chat-typing');
});

test('offline', async ({ phone }) => {
  await phone.signIn();
  await phone.sendMessage('A 30-minute run');
  await phone.setOffline(true);
  await phone.submitMessage('Two glasses of water');
  await phone.captureScreen('chat-offline');
});

test('at the AI limit @main', async ({ phone }) => {
  await spendAiUses(await phone.signIn(), 15);
  await phone.sendMessage(phone.t('chat.examples.meal'));
  await phone.captureScreen('chat-limit');
});
