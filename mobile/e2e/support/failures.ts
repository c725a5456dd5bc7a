import type { Schemas } from '@/api/types';

import type { Phone } from './Phone';

/** Answers each later request that matches `pathGlob` with the API's error response for `code`. */
export async function failRequests(
  phone: Phone,
  pathGlob: string,
  status: number,
  code: Schemas['ErrorCode'],
): Promise<void> {
  const json: Schemas['ErrorRead'] = { code, message: 'Injected failure.', parameters: {} };
  await phone.page.route(`${phone.apiUrl}${pathGlob}`, (route) => route.fulfill({ status, json }));
}
