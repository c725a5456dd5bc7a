import type { Page } from '@playwright/test';

/** Runs `steps` and returns the user's actions in it: each tap, and each field that is typed in. */
export async function countActions(page: Page, steps: () => Promise<void>): Promise<number> {
  const actions = await page.evaluateHandle(() => {
    const log = { tapCount: 0, typedFields: new Set<EventTarget | null>() };
    document.addEventListener('pointerdown', () => log.tapCount++, true);
    document.addEventListener('input', (event) => log.typedFields.add(event.target), true);
    return log;
  });
  await steps();
  return actions.evaluate(({ tapCount, typedFields }) => tapCount + typedFields.size);
}
