import { test } from '../support/fixtures';
import { addExercise, buildLift, openWorkoutForm, storeWorkout } from '../support/strength';

test('a strength workout and its history @main', async ({ phone, page }) => {
  const { t } = phone;
  const api = await phone.signIn({ tier: 'promax' });
  for (const [index, loadKg] of [60, 57.5, 57.5, 55, 55, 50, 52.5, 50].entries()) {
    await storeWorkout(api, 3 + index * 7, [
      buildLift('bench_press', loadKg),
      buildLift('overhead_press', 35),
      buildLift('incline_dumbbell_press', 20),
    ]);
  }
  const loadLabel = `${t('strength.setNumber', { number: 3 })}, ${t('units.kg')}`;
  await openWorkoutForm(phone);
  await phone.getButton(/Push day.*,/, phone.getSheet()).click();
  await page.getByLabel(loadLabel).fill('62.5');
  await phone.captureScreen('form-strength');

  await phone
    .getSheet()
    .getByRole('button', { name: t('strength.openHistory', { name: '' }).trim() })
    .click();
  await page.getByText(t('strength.history.bestSet'), { exact: true }).waitFor();
  await phone.captureScreen('exercise-history');

  await phone.getButton(t('common.back')).click();
  await phone.getSaveButton().click();
  await phone.getButton(t('common.done')).waitFor();
  await phone.captureScreen('strength-new-best');

  await phone.getButton(t('common.done')).click();
  await phone.sendMessage('bench press 3x8 at 80 kg, pull-ups 3x6');
  await phone.captureScreen('chat-strength');
});

test('a first strength workout', async ({ phone, page }) => {
  const { t } = phone;
  await phone.signIn();
  await openWorkoutForm(phone);
  await page.getByRole('textbox', { name: t('entries.fields.activity') }).fill('run');
  await page.getByRole('textbox', { name: t('entries.fields.duration') }).fill('28');
  await page.getByRole('textbox', { name: t('entries.fields.distance') }).fill('5');
  await phone.captureScreen('form-run-pace');

  await page.getByText(t('strength.kinds.strength'), { exact: true }).click();
  await phone.captureScreen('form-strength-empty');

  await phone.getButton(t('strength.addExercise')).click();
  await phone.captureScreen('exercise-picker');

  await phone.getButton(t('common.back')).click();
  await addExercise(phone, 'plank');
  await addExercise(phone, 'squat');
  const setName = t('strength.setNumber', { number: 1 });
  await page.getByLabel(`${setName}, ${t('units.kg')}`).fill('800');
  await phone.getSaveButton().click();
  await phone.getButton(t('strength.options', { name: setName })).click();
  await phone.captureScreen('form-strength-error');
});

test('renaming an own exercise', async ({ phone, page }) => {
  const { t } = phone;
  const api = await phone.signIn();
  const misspelledLift = { ...buildLift('custom:vikng press', 40), name: 'Vikng press' };
  await storeWorkout(api, 0, [misspelledLift]);
  await storeWorkout(api, 7, [{ ...buildLift('custom:viking press', 35), name: 'Viking press' }]);
  await phone.openTab('Stats');
  await page.getByRole('radio').nth(1).click();
  await phone.getButton(/^Vikng press/).click();
  await phone.getButton(t('strength.rename.title')).click();
  await page.getByRole('textbox', { name: t('strength.name') }).fill('Viking press');
  await phone.captureScreen('exercise-rename');

  await phone.getButton(t('common.save')).click();
  await phone.getText(t('strength.history.workoutCount', { count: 2 })).waitFor();
  await phone.getSheet().waitFor({ state: 'hidden' });
  await phone.captureScreen('exercise-renamed');
});
