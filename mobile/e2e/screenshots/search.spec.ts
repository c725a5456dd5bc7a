import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

async function openSearch(phone: Phone): Promise<void> {
  await phone.openTab('Stats');
  await phone.getButton(phone.t('search.title')).click();
}

async function typeQuery(phone: Phone, query: string): Promise<void> {
  const response = phone.page.waitForResponse(/entries\/search/);
  await phone.page.getByLabel(phone.t('search.placeholder')).fill(query);
  await response;
}

test('search results @main', async ({ phone }) => {
  await phone.signIn({ tier: 'promax', hasHistory: true });
  await openSearch(phone);
  await phone.captureScreen('search-start');
  await typeQuery(phone, 'squat');
  await phone.captureScreen('search-exercise');
  await typeQuery(phone, 'zucchini');
  await phone.captureScreen('search-empty');
});

test('search on Basic, and offline', async ({ phone, page }) => {
  const { t } = phone;
  await phone.signIn({ tier: 'basic', hasHistory: true });
  await openSearch(phone);
  await typeQuery(phone, 'deadlift');
  await page.getByText(t('search.lockedTitle')).scrollIntoViewIfNeeded();
  await phone.captureScreen('search-locked');
  await phone.setOffline(true);
  await page.getByLabel(t('search.placeholder')).fill(t('entries.types.weights'));
  await expect(page.getByText(t('search.deviceOnly'))).toBeVisible();
  await phone.captureScreen('search-offline');
});
