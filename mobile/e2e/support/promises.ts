import { expect } from '@playwright/test';
import { randomUUID } from 'node:crypto';

import { readData, type ApiClient } from '@/api/client';
import type { Schemas } from '@/api/types';
import { EVERY_WEEKDAY } from '@/domain/weekdays';

import { START_TIME } from './fixtures';
import type { Phone } from './Phone';

export function createPromise(api: ApiClient, fields: Partial<Schemas['PromiseWrite']>) {
  const defaults = { title: 'Out of bed at 7', time: '07:00', repeatDays: EVERY_WEEKDAY };
  const body = { ...defaults, updatedAt: START_TIME, ...fields };
  return readData(api.PUT('/promises/{id}', { params: { path: { id: randomUUID() } }, body }));
}

/** Types the answer of the sum on the Mission screen, without submitting it. */
export async function typeSumAnswer(phone: Phone): Promise<void> {
  const equation = await phone.page.getByText(/^\d+ \+ \d+ =$/).innerText();
  const [left, , right] = equation.split(' ');
  for (const digit of String(Number(left) + Number(right))) await phone.getButton(digit).click();
}

export async function solveSum(phone: Phone): Promise<void> {
  await typeSumAnswer(phone);
  await phone.getButton(phone.t('missions.submit')).click();
}

export async function waitUntilAlarmsScheduled({ page }: Phone): Promise<void> {
  const countPending = () => page.evaluate(() => haruServices.push.listPending().length);
  await expect.poll(countPending).toBeGreaterThan(0);
}
