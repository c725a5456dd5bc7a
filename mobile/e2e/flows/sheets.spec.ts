import { expect, test } from '../support/fixtures';

test.use({ viewport: { width: 320, height: 568 } });

test('Save stays in view in a sheet that is taller than the window', async ({ phone }) => {
  await phone.signIn({ hasHistory: true });
  await phone.openQuickAdd();

  await phone.getButton('Workout', phone.getSheet()).click();

  await expect(phone.getButton('Save')).toBeInViewport({ ratio: 1 });
  await expect(phone.getButton(/^Leg day/, phone.getSheet()).last()).not.toBeInViewport({ ratio: 1 });
});
