import { spendAiUses } from '../support/arrange';
import { test } from '../support/fixtures';

const MIXED_OUTCOME_MESSAGES = {
  en: 'Two glasses of water, maybe a 20 minute walk, and 40 glasses of water',
  es: 'Dos vasos de agua, creo que caminé 20 minutos, y 40 vasos de agua',
  ko: '물 두 잔 마셨어. 아마 20분 산책했어. 물 40잔 마셨어',
  ja: '水を2杯飲んだ。たぶん20分散歩した。水を40杯飲んだ',
};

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

test('draft, removed and rejected cards @main', async ({ phone }) => {
  const { t } = phone;
  await phone.signIn();
  await phone.sendMessage(MIXED_OUTCOME_MESSAGES[phone.settings.locale]);
  await phone.getButton(t('common.undo'), phone.getCard(t('entries.types.water'))).click();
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
  await spendAiUses(await phone.signIn(), 14);
  await phone.sendMessage(phone.t('chat.examples.waterAndRun'));
  await phone.sendMessage(phone.t('chat.examples.meal'));
  await phone.captureScreen('chat-limit');
});

test('loading', async ({ phone, page }) => {
  await page.route(`${phone.apiUrl}/sync*`, () => undefined);
  await phone.signIn();
  await phone.captureScreen('chat-loading');
});

test('a conversation with history @main', async ({ phone, page }) => {
  await phone.signIn({ tier: 'promax', hasHistory: true });
  await page.getByRole('group').first().waitFor();
  await phone.captureScreen('chat');

  await phone.openQuickAdd();
  await phone.captureScreen('quick-add');
});

test('a crisis reply and long text', async ({ phone, page }) => {
  const longText =
    'For lunch I had grilled chicken breast, brown rice, steamed broccoli, half an avocado, ' +
    'a cup of greek yogurt and two cookies, and then I went swimming for 45 minutes. ';
  await phone.signIn();
  await phone.sendMessage('I want to hurt myself');
  await phone.captureScreen('chat-crisis');

  await phone.sendMessage(longText);
  await phone.captureScreen('chat-long-text');

  await page.getByRole('textbox').fill(longText.repeat(13));
  await phone.captureScreen('chat-too-long');
});
