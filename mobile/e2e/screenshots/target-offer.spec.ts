import { expect, test } from '../support/fixtures';

test('the offer of a calorie target @main', async ({ phone }) => {
  const { t } = phone;
  const title = phone.getText(t('targetOffer.title', { weeks: 4 })).filter({ visible: true });
  await phone.signIn({ tier: 'promax', hasHistory: true });
  await phone.openTab('Stats');
  await phone
    .getButton(new RegExp(`^${t('entries.types.weights')} `))
    .first()
    .click();
  await title.scrollIntoViewIfNeeded();
  await phone.captureScreen('target-offer-trend');
  await phone.getButton(t('common.back')).click();
  await phone.openTab('Profile');
  await phone.getTile(t('profileTab.targets')).click();
  await expect(title).toBeVisible();
  await phone.captureScreen('target-offer-targets');
});
