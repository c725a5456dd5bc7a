import { failRequests } from '../support/failures';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

async function addGlass(phone: Phone): Promise<void> {
  await phone.openQuickAdd();
  await phone.getButton(phone.t('quickAdd.addGlass')).click();
}

test('a failed message and a model outage @main', async ({ phone }) => {
  const { t } = phone;
  await phone.signIn();
  await failRequests(phone, '/chat', 502, 'model_answer_invalid');
  await phone.sendMessage(t('chat.examples.meal'));
  await phone.captureScreen('chat-failed');

  await phone.getButton(t('common.discard')).click();
  await failRequests(phone, '/chat', 503, 'model_unavailable');
  await phone.sendMessage(t('chat.examples.waterAndRun'));
  await phone.captureScreen('chat-model-outage');
});

test('a rejected write and a server fault @main', async ({ phone, page }) => {
  const { t } = phone;
  await phone.signIn();
  await failRequests(phone, '/entries/**', 422, 'date_in_future');
  await addGlass(phone);
  await page.getByRole('alert').waitFor({ state: 'hidden' });
  await phone.captureScreen('sync-rejected');

  await phone.getButton(t('sync.rejected', { count: 1 })).click();
  await phone.captureScreen('sync-rejected-sheet');

  await failRequests(phone, '/entries/**', 500, 'internal_error');
  await phone.getButton(t('common.retry')).click();
  await phone.captureScreen('sync-server-fault');
});

test('an expired session @main', async ({ phone, page }) => {
  await phone.signIn();
  await failRequests(phone, '/chat', 401, 'unauthenticated');
  await phone.sendMessage(phone.t('chat.examples.meal'));
  await page.getByText(phone.t('errors.unauthenticated')).waitFor();
  await phone.captureScreen('welcome-session-expired');
});

test('a render error', async ({ phone, page, consoleProblems }) => {
  await phone.signIn();
  await phone.openQuickAdd();
  await page.evaluate(() => {
    haruServices.device.createUuid = () => {
      throw new Error('Injected render error');
    };
  });
  await phone.getButton('Weight').click();
  await page.getByText('Something went wrong').waitFor();
  await phone.captureScreen('crash');

  expect(consoleProblems.splice(0).join()).toContain('Injected render error');
});
