import { expect, test } from '../support/fixtures';
import { buildLift, openWorkoutForm, storeWorkout } from '../support/strength';

test.use({ viewport: { width: 320, height: 568 } });

test('Save stays in view in a sheet that is taller than the window', async ({ phone }) => {
  await storeWorkout(await phone.signIn(), 2, [buildLift('squat', 60)]);

  await openWorkoutForm(phone);
  await phone.getButton(/Push day.*Squat/).click();

  await expect(phone.getButton('Save')).toBeInViewport({ ratio: 1 });
  await expect(phone.getButton('Discard')).not.toBeInViewport({
    ratio: 1,
  });
});
