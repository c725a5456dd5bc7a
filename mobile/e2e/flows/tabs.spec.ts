import { expect, test } from '../support/fixtures';

test.use({ viewport: { width: 320, height: 568 } });

test.beforeEach(async ({ phone }) => {
  await phone.signIn();
  await phone.openTab('Profile');
});

test('a press on the selected tab scrolls its screen to the top', async ({ phone, page }) => {
  const lastHeading = page.getByRole('heading', { name: 'Pro Max' });
  await lastHeading.scrollIntoViewIfNeeded();

  await phone.openTab('Profile');

  await expect(lastHeading).not.toBeInViewport();
});

test('a return from another tab keeps the scroll offset', async ({ phone, page }) => {
  const lastHeading = page.getByRole('heading', { name: 'Pro Max' });
  await lastHeading.scrollIntoViewIfNeeded();

  await phone.openTab('Chat');
  await phone.openTab('Profile');

  await expect(lastHeading).toBeInViewport();
});
