import type { Locator } from '@playwright/test';

import { countActions } from '../support/countActions';
import { expect, test } from '../support/fixtures';
import type { Phone } from '../support/Phone';

/** Returns the Calories chart of December, whose days are each under 10 points wide. */
async function openMonthChart(phone: Phone): Promise<Locator> {
  await phone.signIn({ tier: 'promax', hasHistory: true });
  await phone.openTab('Stats');
  await phone.getControl('radio', 'Month').click();
  await phone.getButton('Previous month').click();
  await expect(phone.getCard('Calories')).toContainText('the month before');
  return phone.getCard('Calories').getByRole('slider');
}

/** Drags one finger from the centre of `chart`. */
async function dragFinger(chart: Locator, offset: { x: number; y: number }): Promise<void> {
  const center = await chart.evaluate((element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    return { x: x + width / 2, y: y + height / 2 };
  });
  const session = await chart.page().context().newCDPSession(chart.page());
  await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [center] });
  for (const share of [0.25, 0.5, 0.75, 1]) {
    const point = { x: center.x + offset.x * share, y: center.y + offset.y * share };
    await session.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [point] });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test('a six-month weight trend is 3 taps away', async ({ phone, page }) => {
  await phone.signIn({ tier: 'promax', hasHistory: true });

  const actionCount = await countActions(page, async () => {
    await phone.openTab('Stats');
    await phone
      .getButton(/^Weight (\d|No data)/)
      .first()
      .click();
    await page.getByRole('radio', { name: '6M' }).click();
  });

  await expect(phone.getCard('Weight')).toContainText(/↓ [\d.]+ kg since Sep/);
  await expect(phone.getCard('Weight')).toContainText('at this pace');
  expect(actionCount).toBe(3);
});

test("a touch on a trend's chart shows a day's value", async ({ phone, page }) => {
  await phone.signIn({ hasHistory: true });
  await phone.openTab('Stats');
  await phone
    .getButton(/^Water \d/)
    .first()
    .click();

  await page.getByRole('slider', { name: 'Water chart' }).click({ position: { x: 1, y: 50 } });

  await expect(phone.getCard('Water')).toContainText(/Sat, Dec 12 · \d+ glasses/);
});

test('a tap beside the bars opens the nearest day', async ({ phone }) => {
  const chart = await openMonthChart(phone);

  await chart.click({ position: { x: 5, y: 50 } });

  await expect(phone.getSheet()).toContainText('Tue, Dec 1');
});

test('a tap on the future part of a month opens no day', async ({ phone }) => {
  const chart = await openMonthChart(phone);
  await phone.getButton('Next month').click();

  await chart.click({ position: { x: 300, y: 50 } });

  await expect(phone.getCard('Calories')).toContainText('Sun, Jan 10: ');
  await expect(phone.getSheet()).toBeHidden();
});

test('a drag that continues outside the chart selects the first day', async ({ phone }) => {
  const chart = await openMonthChart(phone);

  // Gesture Handler's browser code drops the move that crosses the edge, so two end outside.
  await dragFinger(chart, { x: -240, y: 0 });

  await expect(phone.getCard('Calories')).toContainText('Tue, Dec 1: ');
});

test('a horizontal drag selects a day without opening it', async ({ phone }) => {
  const chart = await openMonthChart(phone);

  await dragFinger(chart, { x: 157, y: 0 });

  await expect(phone.getCard('Calories')).toContainText('Thu, Dec 31: ');
  await expect(phone.getSheet()).toBeHidden();
});

test('a vertical drag on a chart scrolls the screen', async ({ phone }) => {
  const chart = await openMonthChart(phone);
  const getTop = () => chart.evaluate((element) => element.getBoundingClientRect().top);
  const initialTop = await getTop();

  await dragFinger(chart, { x: 0, y: -120 });

  await expect.poll(getTop).toBeLessThan(initialTop);
  await expect(chart).not.toHaveAttribute('aria-valuetext');
});

test("Undo leaves Stats' date arrows uncovered", async ({ phone, page }) => {
  await phone.signIn();
  await phone.openTab('Stats');
  await phone.openQuickAdd();
  await phone.getButton('Weight', phone.getSheet()).click();
  await page.getByRole('textbox', { name: 'Weight' }).fill('67');
  await phone.getButton('Save').click();
  await phone.getButton('Undo').waitFor();

  await phone.getButton('Previous day').click();

  await expect(phone.getButton('Undo')).toBeVisible();
});
