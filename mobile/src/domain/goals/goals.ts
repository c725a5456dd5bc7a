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
  isTargetReached: boolean;
  /** The user's check-in if there is one, and otherwise `isTargetReached`. */
  isMet: boolean;
}

export interface OpenGoal extends Goal {
  /** From day 1 to the week's `dayNumber`. */
  days: GoalDay[];
  /** Undefined after day 7, while the recap waits. */
  today: GoalDay | undefined;
}

export interface OpenWeek {
  setId: string;
  startDate: LocalDate;
  dayNumber: number;
  isRecapDue: boolean;
  goals: OpenGoal[];
}

export interface PastWeek {
  setId: string;
  startDate: LocalDate;
  goals: Goal[];
}

interface WeekSources {
  goals: readonly Goal[];
  checkIns: readonly RecordOf<'goalCheckIns'>[];
  records: StatsRecords;
  /** The first date for which `records` is complete. */
  retentionStart: LocalDate;
  /** The server's metrics, for the days before `retentionStart`. */
  progress: Schemas['GoalWeek'] | null | undefined;
  today: LocalDate;
}

export function isGoalOpen(goal: Goal): boolean {
  return goal.state !== 'closed';
}

export function getLastGoalDate(startDate: LocalDate): LocalDate {
  return shiftDate(startDate, GOAL_DAY_COUNT - 1);
}

/** Computes the results from the device's records, so a queued entry or check-in shows at once. */
export function buildOpenWeek(sources: WeekSources): OpenWeek | null {
  const goals = sources.goals
    .filter(isGoalOpen)
    .sort((first, second) => Date.parse(first.updatedAt) - Date.parse(second.updatedAt));
  if (!goals[0]) return null;
  const { setId, startDate } = goals[0];
  const dayNumber = clampNumber(countDaysBetween(startDate, sources.today) + 1, 1, GOAL_DAY_COUNT);
  const dates = Array.from({ length: dayNumber }, (_, index) => shiftDate(startDate, index));
  return {
    setId,
    startDate,
    dayNumber,
    isRecapDue: dayNumber === GOAL_DAY_COUNT,
    goals: goals
      .filter((goal) => goal.setId === setId)
      .map((goal) => buildOpenGoal(goal, dates, sources)),
  };
}

function buildOpenGoal(goal: Goal, dates: LocalDate[], sources: WeekSources): OpenGoal {
  const serverDays = sources.progress?.goals.find(({ id }) => id === goal.id)?.days;
  const days = dates.map((date, index) => {
    const value =
      date >= sources.retentionStart
        ? computeMetricValue(goal.metric, sources.records, date)
        : (serverDays?.find((day) => day.date === date)?.value ?? null);
    const isReached = isTargetReached(goal, { value, isFinished: date < sources.today });
    const checkIn = sources.checkIns.find((item) => item.goalId === goal.id && item.date === date);
    const isMet = checkIn?.met ?? isReached;
    return { dayNumber: index + 1, date, value, isTargetReached: isReached, isMet };
  });
  return {
    ...goal,
    days,
    today: days.find((day) => day.date === sources.today),
    metDays: days.filter((day) => day.isMet).map((day) => day.dayNumber),
  };
}

/** Groups the closed goals by set, newest first. */
export function listPastWeeks(goals: readonly Goal[]): PastWeek[] {
  const weeksBySetId: Record<string, PastWeek> = {};
  const closedGoals = goals
    .filter((goal) => !isGoalOpen(goal))
    .sort((first, second) => first.revision - second.revision);
  for (const goal of closedGoals) {
    const { setId, startDate } = goal;
    (weeksBySetId[setId] ??= { setId, startDate, goals: [] }).goals.push(goal);
  }
  return Object.values(weeksBySetId).sort(
    (first, second) => Date.parse(second.startDate) - Date.parse(first.startDate),
  );
}
