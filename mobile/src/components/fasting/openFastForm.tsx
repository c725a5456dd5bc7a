import type { LocalDate } from '@/domain/dates';
import type { Fast } from '@/domain/fasting/fasting';
import { openSheet } from '@/stores/overlays';

import { FastForm } from './FastForm';
import { SafetyNoteGate } from './SafetyNoteGate';

export function openFastForm(fast: Fast): void {
  openSheet(<FastForm action="edit" fast={fast} />);
}

export function openStartFastForm(): void {
  openSheet(
    <SafetyNoteGate>
      <FastForm action="start" />
    </SafetyNoteGate>,
  );
}

export function openEndFastForm(fast: Fast): void {
  openSheet(<FastForm action="end" fast={fast} />);
}

export function openPastFastForm(endDate: LocalDate): void {
  openSheet(<FastForm action="add" endDate={endDate} />);
}
