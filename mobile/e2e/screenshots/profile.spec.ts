import { expect, test } from '../support/fixtures';

test('badges and My coach @main', async ({ phone, page }) => {
  const { t } = phone;
  await phone.signIn({ tier: 'promax', hasHistory: true });
  await phone.openTab('Profile');

  await phone.getTile(t('badges.title')).click();
  await phone.captureScreen('badges');
  await phone.getText(t('badges.rules.hundred_promises', { target: 100 })).scrollIntoViewIfNeeded();
  await phone.captureScreen('badges-scrolled');
  await phone.getButton(t('common.back')).click();

  await phone.getTile(t('myCoach.title')).click();
  await phone.captureScreen('my-coach');
});

test('Profile without a name, with the longest one, and with a new badge', async ({
  phone,
  page,
}) => {
  const { t } = phone;
  await phone.signIn();
  await phone.openTab('Profile');
  await phone.getTile(t('badges.title')).click();
  await phone.captureScreen('badges-first-use');
  await phone.getButton(t('common.back')).click();

  await phone.getTile(t('common.tabs.Profile')).click();
  await phone.getSheet().getByRole('textbox').fill('Maximiliana Wilhelmina Sánchez');
  await phone.captureScreen('display-name');
  await phone.getButton(t('common.save')).click();

  await phone.openTab('Chat');
  await phone.sendMessage('I drank 2 glasses of water');
  await phone.openTab('Profile');
  await expect(phone.getText(t('badges.newCount', { count: 1 }))).toBeVisible();
  await phone.captureScreen('profile-new-badge');
});
