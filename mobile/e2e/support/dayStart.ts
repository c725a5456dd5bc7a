import { joinQuantities } from '@/domain/typography/lineBreaks';

import type { Phone } from './Phone';

export async function openDayStartSheet(phone: Phone): Promise<void> {
  await phone.openTab('Profile');
  await phone.getButton(new RegExp(phone.t('tracking.title'))).click();
  await phone.getButton(new RegExp(joinQuantities(phone.t('dayStart.title')))).click();
}
