import { GOAL_DAY_COUNT } from '@/api/generated/constants';

import { countDaysBetween, type LocalDate } from '../dates';
import { getDayStatus, type DayStatus } from './checks';
import type { DailyPromise } from './promises';
import type { PromiseHistory } from './streaks';
import type { Goal, OpenGoal } from '../goals/goals';

export interface TrackedPromise {
  promise: DailyPromise;
  history: PromiseHistory;
}

interface PromiseHabit extends TrackedPromise {
  status: DayStatus;
}

export interface GoalHabit {
  /** An `OpenGoal` while it accepts check-ins. */
  goal: Goal | OpenGoal;
  dayNumber: number;
  isMet: boolean;
  streak: number;
  /** The goal's reminder, which has no row of its own. */
  reminder: PromiseHabit | undefined;
}

/** The promises and goals of one date. */
export interface HabitDay {
  date: LocalDate;
  promises: PromiseHabit[];
  goals: GoalHabit[];
  keptCount: number;
  /** Leaves out rest days, and the open dates of weekly promises. */
  dueCount: number;
}

export interface HabitSources {
  promises: readonly TrackedPromise[];
  goals: readonly (Goal | OpenGoal)[];
}

/** `goalDate` is the day before `date` between midnight and the start of the user's day. */
export function buildHabitDay(sources: HabitSources, date: LocalDate, goalDate = date): HabitDay {
  const duePromises = sources.promises
    .map((tracked) => ({ ...tracked, status: getDayStatus(tracked.history, date) }))
    .filter(({ status }) => status !== 'off');
  const goals = sources.goals
    .map((goal) => buildGoalHabit(goal, goalDate, duePromises))
    .filter(({ dayNumber }) => dayNumber >= 1 && dayNumber <= GOAL_DAY_COUNT);
  const promises = duePromises.filter((habit) => !goals.some(({ reminder }) => reminder === habit));
  const countPromises = (status: DayStatus) =>
    promises.filter((habit) => habit.status === status).length;
  return {
    date,
    promises,
    goals,
    keptCount: countPromises('done') + goals.filter(({ isMet }) => isMet).length,
    dueCount: countPromises('done') + countPromises('open') + goals.length,
  };
}

export function hasHabits({ promises, goals }: HabitDay): boolean {
  return promises.length + goals.length > 0;
}

/** Returns a number from 0 to 1. */
export function getKeptRatio({ keptCount, dueCount }: HabitDay): number {
  return dueCount === 0 ? 0 : keptCount / dueCount;
}

function buildGoalHabit(goal: Goal, date: LocalDate, promises: PromiseHabit[]): GoalHabit {
  const dayNumber = countDaysBetween(goal.startDate, date) + 1;
  const isMet = goal.metDays.includes(dayNumber);
  const lastDayNumber = isMet ? dayNumber : dayNumber - 1;
  let streak = 0;
  while (goal.metDays.includes(lastDayNumber - streak)) streak++;
  // A reminder with a mission keeps its row, because only the mission completes it.
  const reminder = promises.find(
    ({ promise }) => promise.goalId === goal.id && promise.mission === 'none',
  );
  return { goal, dayNumber, isMet, streak, reminder };
}
