import { useTranslation } from 'react-i18next';

import type { LocalDate } from '@/domain/dates';
import type { PromiseFields } from '@/domain/promises/promises';
import { isTargetReached, type WeekProgress } from '@/domain/promises/streaks';
import { getPeriodRange } from '@/domain/stats/periods';
import { joinDetails } from '@/domain/text';
import { EVERY_WEEKDAY, listWeekdaysFrom } from '@/domain/weekdays';
import { useAccount } from '@/hooks/useAccount';
import { useCalendarDate } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';

const WORKDAYS = [1, 2, 3, 4, 5];
const WEEKEND_DAYS = [6, 7];

export function usePromiseSummary() {
  const { t } = useTranslation();
  const { formatRelativeDate, formatWallTime, formatWeekday } = useFormat();
  const firstWeekday = useAccount((account) => account.firstWeekday);
  const today = useCalendarDate();

  function describeDays({ repeatDays, startDate, timesPerWeek }: PromiseFields): string {
    const isExactly = (weekdays: number[]) => weekdays.join() === repeatDays.join();
    if (timesPerWeek) return t('promises.days.perWeek', { count: timesPerWeek });
    if (repeatDays.length === 0) return formatRelativeDate(startDate, today);
    if (isExactly(EVERY_WEEKDAY)) return t('promises.days.everyDay');
    if (isExactly(WORKDAYS)) return t('promises.days.workdays');
    if (isExactly(WEEKEND_DAYS)) return t('promises.days.weekends');
    return listWeekdaysFrom(firstWeekday)
      .filter((weekday) => repeatDays.includes(weekday))
      .map((weekday) => formatWeekday(weekday, 'short'))
      .join(t('promises.days.separator'));
  }

  function describeTime({ isAnyTime, time }: PromiseFields): string {
    return isAnyTime ? t('promises.anyTime') : formatWallTime(time);
  }

  /** `date` is in the current week or in the one before. */
  function describeWeek(progress: WeekProgress, date: LocalDate): string {
    if (isTargetReached(progress)) return t('promises.weekReached', { count: progress.doneCount });
    const isLastWeek = date < getPeriodRange('week', today, firstWeekday).start;
    return t(isLastWeek ? 'promises.lastWeekProgress' : 'promises.weekProgress', { ...progress });
  }

  return {
    describeTime,
    describeSchedule: (promise: PromiseFields) =>
      joinDetails([describeTime(promise), describeDays(promise)]),
    describeWeek,
  };
}
