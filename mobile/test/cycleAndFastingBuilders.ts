import { subHours } from 'date-fns/subHours';

import type { CycleDay, CyclePrediction } from '@/domain/cycle/cycle';
import { buildFastFields, type Fast, type FastPlan } from '@/domain/fasting/fasting';
import { deriveDailyId } from '@/domain/records';

import { buildSyncColumns, NOW } from './builders';

/** Both offsets count back from `NOW`. Without `endHoursAgo` the fast is active. */
export function buildFast(options: {
  startHoursAgo: number;
  endHoursAgo?: number;
  plan?: FastPlan;
}): Fast {
  const { startHoursAgo, endHoursAgo, plan = '16:8' } = options;
  const columns = buildSyncColumns();
  const startAt = subHours(NOW, startHoursAgo).toISOString();
  const endAt = endHoursAgo === undefined ? null : subHours(NOW, endHoursAgo).toISOString();
  return {
    ...columns,
    ...buildFastFields({ id: columns.id, plan, startAt, endAt, timezone: 'UTC' }),
  };
}

export function buildCycleDay(
  userId: string,
  fields: Pick<CycleDay, 'date'> & Partial<CycleDay>,
): CycleDay {
  const id = deriveDailyId(userId, 'cycleDays', fields.date);
  return {
    ...buildSyncColumns(),
    id,
    flow: 'medium',
    note: null,
    isCycleExcluded: false,
    isPeriodStart: null,
    ...fields,
  };
}

/** The server's answer for periods that started on December 4 and January 1. */
export function buildPrediction(overrides: Partial<CyclePrediction> = {}): CyclePrediction {
  return {
    lastStart: '2027-01-01',
    nextStart: '2027-01-29',
    nextEnd: '2027-02-02',
    ovulation: '2027-01-15',
    fertileStart: '2027-01-10',
    fertileEnd: '2027-01-16',
    cycleLength: 28,
    meanCycleLength: 28,
    dueDate: overrides.nextStart ?? '2027-01-29',
    periodLength: 5,
    pastPhases: [],
    phases: [
      { phase: 'menstrual', start: '2027-01-01', end: '2027-01-05' },
      { phase: 'follicular', start: '2027-01-06', end: '2027-01-13' },
      { phase: 'ovulatory', start: '2027-01-14', end: '2027-01-16' },
      { phase: 'luteal', start: '2027-01-17', end: '2027-04-05' },
    ],
    validUntil: '2027-04-05',
    isStale: false,
    isPaused: false,
    cycles: [{ start: '2026-12-04', length: 28, status: 'counted' }],
    longCycle: null,
    unconfirmedStart: null,
    ...overrides,
  };
}
