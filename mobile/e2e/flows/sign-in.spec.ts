import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

async function requestCode(phone: Phone): Promise<string> {
  await phone.devApi.createSession({ email: phone.email });
  await phone.launchApp();
  await phone.getButton('Continue with email').click();
  await phone.page.getByRole('textbox', { name: 'Email' }).fill(` ${phone.email.toUpperCase()} `);
  await phone.getButton('Send code').click();
  await expect(phone.page.getByText('Check your inbox')).toBeVisible();
  return (await phone.devApi.listSignInCodes())[phone.email] ?? '';
}

test('typing the mailed code signs in', async ({ phone, page }) => {
  const code = await requestCode(phone);

  await page.getByRole('textbox', { name: 'Code' }).fill(code);

  await expect(page.getByRole('tab', { name: 'Chat' })).toBeVisible();
});

test('opening the mailed link signs in', async ({ phone, page }) => {
  const code = await requestCode(phone);

  await page.goto(`/sign-in?${new URLSearchParams({ email: phone.email, code })}`);

  await expect(page.getByRole('tab', { name: 'Chat' })).toBeVisible();
});

test('after five wrong codes the screen asks for a new one', async ({ phone, page }) => {
  const code = await requestCode(phone);
  const wrongCodes = ['000001', '000002', '000003', '000004', '000005', '000006'];

  for (const wrongCode of wrongCodes.filter((other) => other !== code).slice(0, 5)) {
    const response = page.waitForResponse('**/auth/email/verify');
    await page.getByRole('textbox', { name: 'Code' }).fill(wrongCode);
    await response;
  }

  await expect(page.getByText('Too many wrong tries. Ask for a new code')).toBeVisible();
});

test('an address past its mail limit is sent to its newest mail', async ({ phone, page }) => {
  for (let index = 0; index < 6; index++) {
    await page.request.post(`${phone.apiUrl}/auth/email`, { data: { email: phone.email } });
  }

  await requestCode(phone);

  await expect(page.getByRole('alert')).toContainText('Open the link in your newest Haru email');
});

test('a revoked session returns to Welcome', async ({ phone, page }) => {
  const api = await phone.signIn();

  await api.POST('/auth/sign-out');
  await phone.launchApp();

  await expect(page.getByText('Please sign in again.')).toBeVisible();
});
