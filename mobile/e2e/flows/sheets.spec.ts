import { expect, test } from '../support/fixtures';
import { buildLift, openWorkoutForm, storeWorkout } from '../support/strength';

test.use({ viewport: { width: 320, height: 568 } });

test('Save stays in view in a sheet that is taller than the window', async ({ phone }) => {
  await storeWorkout(await phone.signIn(), 2, [buildLift('squat', 60)]);

  await openWorkoutForm(phone);
  await phone.getButton(/Push day.*Squat/).click();

  await expect(phone.getSaveButton()).toBeInViewport({ ratio: 1 });
  await expect(phone.getButton('Discard')).not.toBeInViewport({
    ratio: 1,
  });
});

test('a sheet that shrinks keeps the focused field above Save', async ({ phone, page }) => {
  await phone.signIn();
  await phone.openQuickAdd();
  await phone.getButton('Measurements').click();
  const field = page.getByRole('textbox', { name: 'Body fat' });
  await field.click();

  await page.setViewportSize({ width: 320, height: 330 });

  // A trial click would scroll, so the hit test is explicit.
  const isUncovered = () =>
    field.evaluate((input) => {
      const { x, bottom } = input.getBoundingClientRect();
      return document.elementFromPoint(x + 1, bottom - 1) === input;
    });
  await expect(phone.getSaveButton()).toBeInViewport({ ratio: 1 });
  await expect.poll(isUncovered).toBe(true);
});
