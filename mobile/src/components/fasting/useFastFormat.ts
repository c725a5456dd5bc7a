import { daysInWeek } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { countDaysBetween, getLocalDate, type LocalDate } from '@/domain/dates';
import { countFastMinutes, type EndedFast } from '@/domain/fasting/fasting';
import { joinDetails } from '@/domain/text';
import { useAccount } from '@/hooks/useAccount';
import { useCalendarDate } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';

export function useFastFormat() {
  const { t } = useTranslation();
  const { formatDate, formatDuration, formatTime } = useFormat();
  const today = useCalendarDate();
  const timezone = useAccount((account) => account.timezone);

  /** Within a week of today, the weekday alone names a date. */
  function formatDay(date: LocalDate, weekday: 'short' | 'long'): string {
    if (date === today) return t('common.today');
    const isWithinWeek = Math.abs(countDaysBetween(date, today)) < daysInWeek;
    return formatDate(date, isWithinWeek ? { weekday } : undefined);
  }

  return {
    formatDay,

    formatDayAndTime: (instant: Date | string) =>
      `${formatDay(getLocalDate(instant, timezone), 'short')} ${formatTime(instant)}`,

    formatResult: ({ startAt, endAt, state }: Pick<EndedFast, 'startAt' | 'endAt' | 'state'>) =>
      joinDetails([
        formatDuration(countFastMinutes({ startAt, endAt })),
        t(`fasting.states.${state}`),
      ]),
  };
}
