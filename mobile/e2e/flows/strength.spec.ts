import { countActions } from '../support/countActions';
import { expect, test } from '../support/fixtures';
import { addExercise, buildLift, openWorkoutForm, storeWorkout } from '../support/strength';

const FIVE_EXERCISE_IDS = ['bench_press', 'squat', 'deadlift', 'barbell_row', 'overhead_press'];

test('repeating a five-exercise workout takes 4 actions', async ({ phone, page }) => {
  const api = await phone.signIn();
  await storeWorkout(
    api,
    2,
    FIVE_EXERCISE_IDS.map((id) => buildLift(id, 50)),
  );

  const actionCount = await countActions(page, async () => {
    await openWorkoutForm(phone);
    await phone.getButton(/Push day.*Bench press/).click();
    await expect(phone.getSheet().getByText(/^6,000\skg$/)).toBeVisible();
    await phone.getSaveButton().click();
    await expect(page.getByRole('alert')).toContainText('Logged: Push day');
  });

  expect(actionCount).toBe(4);
});

test('sets are prefilled from a workout before the history window', async ({ phone, page }) => {
  await storeWorkout(await phone.signIn(), 90, [buildLift('romanian_deadlift', 72.5)]);
  await openWorkoutForm(phone);
  await page.getByText('Strength', { exact: true }).click();

  await addExercise(phone, 'rdl');

  await expect(page.getByLabel('Set 3, kg')).toHaveValue('72.5');
});

test('an unfinished workout survives a restart', async ({ phone, page }) => {
  await phone.signIn();
  await openWorkoutForm(phone);
  await page.getByText('Strength', { exact: true }).click();
  await addExercise(phone, 'Viking press');
  await page.getByLabel('Set 1, kg').fill('42,5');

  await phone.launchApp();
  await openWorkoutForm(phone);

  await expect(page.getByLabel('Set 1, kg')).toHaveValue('42,5');
});

test('exercises are searchable offline', async ({ phone, page }) => {
  const catalogResponse = page.waitForResponse(/\/exercises$/);
  await phone.signIn();
  await (await catalogResponse).finished();
  await phone.setOffline(true);
  await openWorkoutForm(phone);
  await page.getByText('Strength', { exact: true }).click();

  await addExercise(phone, 'ohp');

  await expect(page.getByRole('heading', { name: 'Overhead press' })).toBeVisible();
});

test('a new best is celebrated once', async ({ phone, page }) => {
  await storeWorkout(await phone.signIn(), 2, [buildLift('bench_press', 60)]);
  await openWorkoutForm(phone);
  await phone.getButton(/Push day.*Bench press/).click();
  await page.getByLabel('Set 3, kg').fill('62.5');
  await phone.getSaveButton().click();
  await expect(page.getByText('A new best')).toBeVisible();
  await phone.getButton('Done').click();

  await phone.openTab('Stats');
  await phone
    .getButton(/Push day/)
    .first()
    .click();
  await page.getByLabel('Set 1, Reps').fill('7');
  await phone.getSaveButton().click();

  await expect(phone.getSheet()).toBeHidden();
});

test('the form keeps its input while a history is open', async ({ phone, page }) => {
  await storeWorkout(await phone.signIn(), 2, [buildLift('bench_press', 60)]);
  await openWorkoutForm(phone);
  await phone.getButton(/Push day.*Bench press/).click();
  await page.getByLabel('Set 1, Reps').fill('7');

  await phone.getButton('History of Bench press').click();
  await expect(page.getByText('76.0')).toBeVisible();
  await phone.getButton('Back').click();

  await expect(page.getByLabel('Set 1, Reps')).toHaveValue('7');
});
