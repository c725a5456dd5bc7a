import { GOAL_DAY_COUNT } from '@/api/generated/constants';
import type { RecordOf, Schemas } from '@/api/types';

import { countDaysBetween, shiftDate, type LocalDate } from '../dates';
import { computeMetricValue, isTargetReached } from './goalMetrics';
import { clampNumber } from '../numbers';
import type { StatsRecords } from '../stats/statsDays';

export type Goal = RecordOf<'goals'>;
export type GoalProposal = Schemas['GoalProposal'];

export interface GoalDay {
  dayNumber: number;
  date: LocalDate;
  /** The day's total of the goal's metric; null if nothing is logged. */
  value: number | null;
  target: number;
  isTargetReached: boolean;
  /** The user's check-in if there is one, and otherwise `isTargetReached`. */
  isMet: boolean;
}

/** A goal that still accepts check-ins. */
export interface OpenGoal extends Goal {
  /** From day 1 to the week's `dayNumber`. */
  days: GoalDay[];
  /** Undefined before day 1 and after day 7. */
  today: GoalDay | undefined;
}

export interface OpenWeek {
  setId: string;
  startDate: LocalDate;
  /** 0 before `startDate`. It remains 7 while the recap waits. */
  dayNumber: number;
  isRecapDue: boolean;
  goals: OpenGoal[];
}

export interface PastWeek {
  setId: string;
  startDate: LocalDate;
  goals: Goal[];
}

/** A goal that the first release stored on the device has no `pastTargets`. */
type TargetHistory = Pick<Goal, 'target'> & Partial<Pick<Goal, 'pastTargets'>>;

interface DaySources {
  checkIns: readonly RecordOf<'goalCheckIns'>[];
  records: StatsRecords;
  /** The first date for which `records` is complete. */
  retentionStart: LocalDate;
  /** The server's metrics, for the days before `retentionStart`. */
  progress?: Schemas['GoalWeek'] | null;
  today: LocalDate;
}

const METRIC_RANKS: Record<Goal['metric'], number> = {
  water_glasses: 0,
  workout_minutes: 1,
  step_count: 2,
  meal_count: 3,
  protein_grams: 4,
  sugar_grams: 5,
  sleep_minutes: 6,
  fasting_hours: 7,
  manual: 8,
};

/** The display order. It uses only `metric` and `id`, so an edit or a sync moves no goal. */
export function compareGoals(first: Goal, second: Goal): number {
  const rankDifference = METRIC_RANKS[first.metric] - METRIC_RANKS[second.metric];
  return rankDifference || (first.id < second.id ? -1 : 1);
}

export function isGoalOpen(goal: Goal): boolean {
  return goal.state !== 'closed';
}

export function getLastGoalDate(startDate: LocalDate): LocalDate {
  return shiftDate(startDate, GOAL_DAY_COUNT - 1);
}

/** Computes the results from the device's records, so a queued entry or check-in shows at once. */
export function buildOpenWeek(sources: DaySources & { goals: readonly Goal[] }): OpenWeek | null {
  const goals = sources.goals.filter(isGoalOpen);
  // If two devices picked sets offline, both are open until the server rejects the queued one.
  const [oldestGoal] = [...goals].sort(
    (first, second) => Date.parse(first.updatedAt) - Date.parse(second.updatedAt),
  );
  if (!oldestGoal) return null;
  const { setId, startDate } = oldestGoal;
  const dayNumber = getDayNumber(startDate, sources.today);
  return {
    setId,
    startDate,
    dayNumber,
    isRecapDue: dayNumber === GOAL_DAY_COUNT,
    goals: goals.filter((goal) => goal.setId === setId).map((goal) => buildOpenGoal(goal, sources)),
  };
}

export function buildOpenGoal(goal: Goal, sources: DaySources): OpenGoal {
  const length = getDayNumber(goal.startDate, sources.today);
  const dates = Array.from({ length }, (_, index) => shiftDate(goal.startDate, index));
  const serverDays = sources.progress?.goals.find(({ id }) => id === goal.id)?.days;
  const days = dates.map((date, index) => {
    const value =
      date >= sources.retentionStart
        ? computeMetricValue(goal.metric, sources.records, date)
        : (serverDays?.find((day) => day.date === date)?.value ?? null);
    const target = getTarget(goal, date);
    const isReached = isTargetReached(
      { metric: goal.metric, target },
      { value, isFinished: date < sources.today },
    );
    const checkIn = sources.checkIns.find((item) => item.goalId === goal.id && item.date === date);
    const isMet = checkIn?.met ?? isReached;
    return { dayNumber: index + 1, date, value, target, isTargetReached: isReached, isMet };
  });
  return {
    ...goal,
    days,
    today: days.find((day) => day.date === sources.today),
    metDays: days.filter((day) => day.isMet).map((day) => day.dayNumber),
  };
}

/** Recomputes a provisional result, which entries and check-ins change through day 8. */
export function computeClosedResults(goal: Goal, sources: DaySources): Goal {
  if (!goal.isProvisional) return goal;
  const isProvisional = countDaysBetween(goal.startDate, sources.today) <= GOAL_DAY_COUNT;
  const hasRecords = goal.startDate >= sources.retentionStart;
  const { metDays } = hasRecords ? buildOpenGoal(goal, sources) : goal;
  return { ...goal, metDays, isProvisional };
}

/** Previews an open water goal once the server has applied `waterTarget` from `today`. */
export function previewWaterTarget(goal: Goal, waterTarget: number | null, today: LocalDate): Goal {
  if (waterTarget === null || goal.metric !== 'water_glasses' || !isGoalOpen(goal)) return goal;
  const { pastTargets = [] }: TargetHistory = goal;
  const endedTarget = { target: goal.target, endDate: shiftDate(today, -1) };
  return { ...goal, target: waterTarget, pastTargets: [...pastTargets, endedTarget] };
}

/** Returns day 1 of a set that is accepted `today`. It never overlaps the previous set. */
export function getNextStartDate(goals: readonly Goal[], today: LocalDate): LocalDate {
  const [lastWeek] = listPastWeeks(goals);
  const firstFreeDate = lastWeek ? shiftDate(lastWeek.startDate, GOAL_DAY_COUNT) : today;
  return firstFreeDate > today ? firstFreeDate : today;
}

function getDayNumber(startDate: LocalDate, today: LocalDate): number {
  return clampNumber(countDaysBetween(startDate, today) + 1, 0, GOAL_DAY_COUNT);
}

function getTarget({ target, pastTargets }: TargetHistory, date: LocalDate): number {
  return pastTargets?.find(({ endDate }) => date <= endDate)?.target ?? target;
}

/** Groups the closed goals by set, newest first. */
export function listPastWeeks(goals: readonly Goal[]): PastWeek[] {
  const weeksBySetId: Record<string, PastWeek> = {};
  const closedGoals = goals.filter((goal) => !isGoalOpen(goal));
  for (const goal of closedGoals) {
    const { setId, startDate } = goal;
    (weeksBySetId[setId] ??= { setId, startDate, goals: [] }).goals.push(goal);
  }
  return Object.values(weeksBySetId).sort(
    (first, second) => Date.parse(second.startDate) - Date.parse(first.startDate),
  );
}
