import { logFast, logPeriods } from '../support/arrangeCycleAndFasting';
import { test } from '../support/fixtures';

test('an active fast @main', async ({ phone }) => {
  const { t } = phone;
  const api = await phone.signIn({ tier: 'promax' });
  await logFast(api, 64, 53.9);
  await logFast(api, 40, 23.8);
  await logFast(api, 13.7);
  await logPeriods(api, ['2026-12-04', '2027-01-01']);
  await phone.captureScreen('fasting-in-chat');

  await phone.openTab('Habits');
  await phone.getTile(t('entries.types.fasts')).scrollIntoViewIfNeeded();
  await phone.captureScreen('fasting-and-cycle-tiles');

  await phone.getTile(t('entries.types.fasts')).click();
  await phone.captureScreen('fasting-active');

  await phone.getButton(t('fasting.actions.end')).click();
  await phone.captureScreen('fasting-end-form');
});

test('a first fast, from the safety note to a downgrade', async ({ phone }) => {
  const { t } = phone;
  const sheet = phone.getSheet();
  await phone.signIn({ tier: 'promax' });
  await phone.openTab('Habits');
  await phone.getTile(t('entries.types.fasts')).click();
  await phone.captureScreen('fasting-first-use');

  await phone.getButton(t('fasting.schedule.title')).click();
  await sheet.getByRole('switch').click();
  await phone.captureScreen('fasting-schedule');

  await phone.getButton(t('common.save')).click();
  await phone.getButton(t('fasting.actions.start')).click();
  await phone.captureScreen('fasting-safety-note');

  await phone.getButton(t('fasting.safety.accept')).click();
  await phone.captureScreen('fasting-start-form');

  await phone.getButton(t('fasting.actions.start'), sheet).click();
  await phone.captureScreen('fasting-started');

  await phone.setTime('2027-01-11T10:00:00Z');
  await phone.captureScreen('fasting-goal-reached');

  await phone.setTime('2027-01-11T19:00:00Z');
  await phone.captureScreen('fasting-overdue');

  await phone.devApi.createSession({ ...phone.settings, email: phone.email, tier: 'basic' });
  await phone.captureScreen('fasting-downgraded');

  await phone.getButton(t('fasting.actions.end')).click();
  await phone.getButton(t('fasting.actions.end'), sheet).click();
  await phone.captureScreen('fasting-locked');
});
