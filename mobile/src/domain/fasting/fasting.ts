import { millisecondsInHour, millisecondsInMinute, minutesInHour } from 'date-fns/constants';

import type { RecordOf, Schemas } from '@/api/types';

import { getDiaryDate, type DiaryZone } from '../diary/diaryDate';
import type { RecordFields } from '../records';

export type Fast = RecordOf<'fasts'>;
export type FastFields = RecordFields<'fasts'>;
export type FastPlan = Schemas['FastPlan'];
export type EndedFast = Fast & { endAt: string; localDate: string };

type FastTimes = Pick<Fast, 'startAt' | 'endAt'>;

export const FASTING_HOURS: Record<FastPlan, number> = {
  '12:12': 12,
  '14:10': 14,
  '16:8': 16,
  '18:6': 18,
  '20:4': 20,
};
export const FAST_PLANS = Object.keys(FASTING_HOURS) as FastPlan[];

/** A fast that is still active after this long was probably forgotten. */
const OVERDUE_HOURS = 24;

export interface FastProgress {
  stage: 'fasting' | 'goalReached' | 'overdue';
  elapsedMs: number;
  remainingMs: number;
  /** The share of the plan's hours that has elapsed, from 0 to 1. */
  ratio: number;
}

/** If two devices each started a fast, the earlier one is the one that the server keeps. */
export function findActiveFast(fasts: readonly Fast[]): Fast | undefined {
  return sortNewestFirst(fasts).findLast((fast) => fast.endAt === null);
}

/** Newest first. */
export function listEndedFasts(fasts: readonly Fast[]): EndedFast[] {
  return sortNewestFirst(fasts).filter((fast): fast is EndedFast => fast.endAt !== null);
}

function sortNewestFirst(fasts: readonly Fast[]): Fast[] {
  return [...fasts].sort((first, second) => Date.parse(second.startAt) - Date.parse(first.startAt));
}

export function getFastGoalTime({ plan, startAt }: Pick<Fast, 'plan' | 'startAt'>): Date {
  return new Date(Date.parse(startAt) + FASTING_HOURS[plan] * millisecondsInHour);
}

export function getFastOverdueTime({ startAt }: Pick<Fast, 'startAt'>): Date {
  return new Date(Date.parse(startAt) + OVERDUE_HOURS * millisecondsInHour);
}

export function getFastProgress(fast: Pick<Fast, 'plan' | 'startAt'>, at: Date): FastProgress {
  const goalMs = FASTING_HOURS[fast.plan] * millisecondsInHour;
  const elapsedMs = Math.max(0, at.getTime() - Date.parse(fast.startAt));
  const stageWithinDay = elapsedMs < goalMs ? 'fasting' : 'goalReached';
  return {
    stage: at < getFastOverdueTime(fast) ? stageWithinDay : 'overdue',
    elapsedMs,
    remainingMs: Math.max(0, goalMs - elapsedMs),
    ratio: Math.min(1, elapsedMs / goalMs),
  };
}

/** A fast's times are shown and picked as minutes, so they are compared as minutes. */
function toEpochMinutes(instant: string): number {
  return Math.floor(Date.parse(instant) / millisecondsInMinute);
}

export function countFastMinutes({ startAt, endAt }: Pick<EndedFast, 'startAt' | 'endAt'>): number {
  return toEpochMinutes(endAt) - toEpochMinutes(startAt);
}

/** The server has the same rule; see contract/fast-states.json. */
export function computeFastState({
  plan,
  startAt,
  endAt,
}: FastTimes & { plan: FastPlan }): Fast['state'] {
  if (endAt === null) return 'active';
  const goalMinutes = FASTING_HOURS[plan] * minutesInHour;
  return countFastMinutes({ startAt, endAt }) >= goalMinutes ? 'completed' : 'broken';
}

/** Adds the fields that the server derives, so that a queued write shows them too. */
export function buildFastFields(
  fast: Omit<FastFields, 'state' | 'localDate' | 'displacedById'>,
  dayStartChanges: DiaryZone['dayStartChanges'] = [],
): FastFields {
  return {
    ...fast,
    displacedById: null,
    state: computeFastState(fast),
    localDate: fast.endAt && getDiaryDate(fast.endAt, { timezone: fast.timezone, dayStartChanges }),
  };
}

export function doFastsOverlap(first: FastTimes, second: FastTimes): boolean {
  const startsBeforeEnd = ({ startAt }: FastTimes, { endAt }: FastTimes) =>
    endAt === null || toEpochMinutes(startAt) < toEpochMinutes(endAt);
  return startsBeforeEnd(first, second) && startsBeforeEnd(second, first);
}
