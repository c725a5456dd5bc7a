import { test } from '../support/fixtures';

test('a recap card @main', async ({ phone }) => {
  const { t } = phone;
  await phone.signIn();
  await phone.sendMessage('8 glasses of water and a 40-minute run');
  await phone.openTab('Habits');
  await phone.getButton(t('habits.pickFirstGoals')).click();
  await phone.getButton(t('goals.accept')).click();
  await phone.getButton(t('goals.restart.action')).waitFor();
  await phone.setTime('2027-01-17T17:40:00.000Z');

  await phone.getButton(t('goals.recap.start')).click();
  await phone.getCard(t('cards.recap.title')).waitFor();
  await phone.captureScreen('chat-recap');
});

test('a letter card @main', async ({ phone }) => {
  const { t } = phone;
  await phone.signIn({ tier: 'promax', hasHistory: true });

  await phone.getButton(t('cards.report.read')).scrollIntoViewIfNeeded();
  await phone.captureScreen('chat-letter');
});
