import type { PeriodRange } from '@/domain/cycle/cycle';
import type { LocalDate } from '@/domain/dates';
import { openSheet } from '@/stores/overlays';

import { CycleDayForm } from './CycleDayForm';
import { PeriodRangeForm } from './PeriodRangeForm';

export function openCycleDayForm(date: LocalDate): void {
  openSheet(<CycleDayForm date={date} />);
}

export function openPeriodRangeForm(initialRange: PeriodRange): void {
  openSheet(<PeriodRangeForm initialRange={initialRange} />);
}
