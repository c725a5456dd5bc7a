import { randomUUID } from 'node:crypto';

import { readData, type ApiClient } from '@/api/client';

import { START_TIME } from './fixtures';

export async function spendAiUses(api: ApiClient, useCount: number): Promise<void> {
  for (let index = 0; index < useCount; index++) {
    const body = { clientId: randomUUID(), text: 'Hello', sentAt: START_TIME, timezone: 'UTC' };
    const headers = { 'Content-Type': 'application/x-www-form-urlencoded' };
    await readData(api.POST('/chat', { body, headers }));
  }
}
