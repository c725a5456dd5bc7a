import type { RecordOf, Schemas } from '@/api/types';

import { countDaysBetween, shiftDate, type LocalDate } from '../dates';
import type { DateRange } from '../stats/periods';

export type CycleDay = RecordOf<'cycleDays'>;
export type Cycle = Schemas['CycleRead'];
export type Flow = Schemas['Flow'];
export type DayMark = 'period' | 'spotting' | 'predicted' | 'fertile' | 'ovulation';

/** `between` stands for the three phases after a period while the fertile window is hidden. */
export type Phase = Schemas['CyclePhase'] | 'between';

interface PhaseRange {
  phase: Phase;
  start: LocalDate;
  end: LocalDate;
}

type ServerPrediction = Schemas['CyclePredictionRead'];
type FertileWindow = Pick<ServerPrediction, 'ovulation' | 'fertileStart' | 'fertileEnd'>;

/** The server's prediction, which lacks the fertile window after `omitFertileWindow`. */
export type CyclePrediction = Omit<
  ServerPrediction,
  keyof FertileWindow | 'phase' | 'phases' | 'pastPhases'
> &
  Partial<FertileWindow> & { phases: PhaseRange[]; pastPhases: PhaseRange[] };

/** A phase's part of the estimated cycle; `start` and `end` are from 0 to 1. */
interface PhaseSpan {
  phase: Phase;
  start: number;
  end: number;
}

export const FLOWS = ['spotting', 'light', 'medium', 'heavy'] as const satisfies readonly Flow[];

export interface PeriodRange {
  firstDate: LocalDate;
  lastDate: LocalDate;
}

/** Where a date falls in the current cycle. */
export interface CycleProgress {
  /** `learning`: no cycle has been averaged yet, so a period cannot be called due or late. */
  kind: 'learning' | 'period' | 'upcoming' | 'due' | 'late';
  cycleDay: number;
  /** The share of the estimated cycle that has passed; above 1 when the period is late. */
  ratio: number;
  phase: Phase | undefined;
  phaseSpans: PhaseSpan[];
  nextStart: LocalDate;
  daysUntilPeriod: number;
  /** The mean cycle length, if it is outside the range that `nextStart` is clamped to. */
  unclampedLength: number | null;
}

export type CycleOutlook = CycleProgress | { kind: 'empty' | 'stale' | 'paused' };

/** Reads only the prediction's dates, so one cached on an earlier day gives today's result. */
export function getCycleOutlook(
  prediction: CyclePrediction | null,
  today: LocalDate,
): CycleOutlook {
  if (!prediction) return { kind: 'empty' };
  if (today > prediction.validUntil) return { kind: 'stale' };

  const cycleDay = countDaysBetween(prediction.lastStart, today) + 1;
  const daysUntilPeriod = countDaysBetween(today, prediction.dueDate);
  const phase = findPhase(prediction, today);
  const progress = {
    cycleDay,
    ratio: cycleDay / countDaysBetween(prediction.lastStart, prediction.dueDate),
    phase,
    phaseSpans: listPhaseSpans(prediction),
    nextStart: prediction.nextStart,
    daysUntilPeriod,
    unclampedLength:
      prediction.dueDate === prediction.nextStart ? null : prediction.meanCycleLength,
  };
  if (countAveragedCycles(prediction) === 0) {
    return { ...progress, kind: 'learning', phase: daysUntilPeriod > 0 ? phase : undefined };
  }
  if (phase === 'menstrual') return { ...progress, kind: 'period' };
  if (daysUntilPeriod === 0) return { ...progress, kind: 'due' };
  return { ...progress, kind: daysUntilPeriod > 0 ? 'upcoming' : 'late' };
}

function listPhaseSpans({ phases, lastStart, dueDate }: CyclePrediction): PhaseSpan[] {
  const cycleLength = countDaysBetween(lastStart, dueDate);
  return phases
    .filter(({ start }) => start < dueDate)
    .map(({ phase, start, end }) => ({
      phase,
      start: countDaysBetween(lastStart, start) / cycleLength,
      end: Math.min(1, (countDaysBetween(lastStart, end) + 1) / cycleLength),
    }));
}

/** Also merges the phases after each period, because their bounds give the ovulation date. */
export function omitFertileWindow(prediction: CyclePrediction): CyclePrediction {
  return {
    ...prediction,
    ovulation: undefined,
    fertileStart: undefined,
    fertileEnd: undefined,
    phases: mergePhasesBetweenPeriods(prediction.phases),
    pastPhases: mergePhasesBetweenPeriods(prediction.pastPhases),
  };
}

function mergePhasesBetweenPeriods(ranges: readonly PhaseRange[]): PhaseRange[] {
  const merged: PhaseRange[] = [];
  for (const range of ranges) {
    const previous = merged.at(-1);
    if (range.phase === 'menstrual') merged.push(range);
    else if (previous?.phase === 'between') previous.end = range.end;
    else merged.push({ ...range, phase: 'between' });
  }
  return merged;
}

export function countAveragedCycles(prediction: CyclePrediction): number {
  return prediction.cycles.filter((cycle) => cycle.status === 'counted').length;
}

function findPhase(prediction: CyclePrediction, date: LocalDate) {
  return prediction.phases.find(({ start, end }) => start <= date && date <= end)?.phase;
}

/** Returns the estimated phases that overlap `range`, oldest first. */
export function listPhasesInRange(prediction: CyclePrediction, range: DateRange): Phase[] {
  return [...prediction.pastPhases, ...prediction.phases]
    .filter(({ start, end }) => start <= range.end && range.start <= end)
    .sort((first, second) => first.start.localeCompare(second.start))
    .map(({ phase }) => phase);
}

export function getLoggedMark(day: CycleDay): DayMark {
  return day.flow === 'spotting' ? 'spotting' : 'period';
}

export function findPredictedMark(
  prediction: CyclePrediction,
  date: LocalDate,
  today: LocalDate,
): DayMark | null {
  const isRestOfPeriod = date >= today && findPhase(prediction, date) === 'menstrual';
  const isNextPeriod = prediction.nextStart <= date && date <= prediction.nextEnd;
  if (isRestOfPeriod || isNextPeriod) return 'predicted';
  const { ovulation, fertileStart, fertileEnd } = prediction;
  if (!fertileStart || !fertileEnd) return null;
  if (date === ovulation) return 'ovulation';
  return fertileStart <= date && date <= fertileEnd ? 'fertile' : null;
}

const BANDS_BY_MARK = {
  period: 'period',
  predicted: 'period',
  fertile: 'fertile',
  ovulation: 'fertile',
  spotting: null,
} satisfies Record<DayMark, string | null>;

/** True if consecutive days with these marks are drawn as one band. */
export function areMarksJoined(first: DayMark | null, second: DayMark | null): boolean {
  const band = first && BANDS_BY_MARK[first];
  return band !== null && second !== null && band === BANDS_BY_MARK[second];
}

/** Returns the days of the period that starts `cycle`. */
export function listPeriodDays(days: readonly CycleDay[], cycle: Cycle): CycleDay[] {
  const nextStart = shiftDate(cycle.start, cycle.length);
  return days.filter(
    ({ date, flow }) => flow !== 'spotting' && cycle.start <= date && date < nextStart,
  );
}

/** An unlogged period most likely started halfway through the long cycle. */
export function estimateMissedPeriod(longCycle: Cycle, periodLength: number): PeriodRange {
  const firstDate = shiftDate(longCycle.start, Math.round(longCycle.length / 2));
  return { firstDate, lastDate: shiftDate(firstDate, periodLength - 1) };
}

export function countRangeDays({ firstDate, lastDate }: PeriodRange): number {
  return countDaysBetween(firstDate, lastDate) + 1;
}

export function listUnloggedDates(range: PeriodRange, days: readonly CycleDay[]): LocalDate[] {
  const loggedDates = new Set(days.map((day) => day.date));
  const dates = Array.from({ length: countRangeDays(range) }, (_, index) =>
    shiftDate(range.firstDate, index),
  );
  return dates.filter((date) => !loggedDates.has(date));
}
