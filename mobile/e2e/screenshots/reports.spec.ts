import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

async function openReports(phone: Phone): Promise<void> {
  await phone.openTab('Profile');
  await phone.getTile(phone.t('reports.title')).click();
}

test('a coach message, the letters and one letter @main', async ({ phone, page }) => {
  await phone.signIn({ tier: 'promax', hasHistory: true });
  await page.getByText(phone.t('chat.fromCoach')).scrollIntoViewIfNeeded();
  await phone.captureScreen('chat-coach-message');

  await phone.openTab('Profile');
  await phone.captureScreen('letters-card');
  await openReports(phone);
  await phone.captureScreen('letters');

  await phone.getButton(new RegExp(phone.t('reports.unread'))).click();
  await expect(page.getByText(phone.t('reports.signature'))).toBeVisible();
  await phone.captureScreen('letter');
});

test('letters before the first one, locked, and after a downgrade', async ({ phone }) => {
  for (const [name, login] of [
    ['letters-empty', { tier: 'promax' }],
    ['letters-locked', { tier: 'basic' }],
    ['letters-downgraded', { tier: 'basic', hasHistory: true }],
  ] as const) {
    await phone.signIn({ ...login, email: `${name}@example.com` });
    await openReports(phone);
    await phone.captureScreen(name);
  }
});
