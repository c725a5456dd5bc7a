import { expect, test } from '../support/fixtures';

test.use({ viewport: { width: 1280, height: 800 } });

test("a wide window's dev panel signs in with a test login", async ({ phone }) => {
  await phone.launchApp();

  await phone.getButton('Pro').click();

  await expect(phone.getRemainingMessages(60)).toBeVisible();
});
