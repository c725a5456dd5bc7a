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

test('a press on the selected Chat tab scrolls to the newest message', async ({ phone }) => {
  await phone.openTab('Chat');
  const longText = 'A long day. '.repeat(60);
  await phone.arrangeExchange(longText);
  await phone.arrangeExchange('The newest message');
  await phone.page.getByText(longText).evaluate((element) => element.scrollIntoView(false));
  await expect(phone.getButton('Jump to latest')).toBeVisible();

  await phone.openTab('Chat');

  await expect(phone.getText('The newest message')).toBeInViewport();
});
