import { useTranslation } from 'react-i18next';

import { GOAL_DAY_COUNT } from '@/api/generated/constants';
import { useGoalText } from '@/components/goals/useGoalText';
import { Card } from '@/components/ui/Card';
import { RingSummary } from '@/components/ui/RingSummary';
import { getLastGoalDate, type OpenWeek } from '@/domain/goals/goals';
import { sumBy } from '@/domain/numbers';
import { useFormat } from '@/hooks/useFormat';

import { RecapActions } from './RecapActions';

/** The day counter and, from day 7, the week's computed summary with the recap's buttons. */
export function WeekCard({ week }: { week: OpenWeek }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { describeDates } = useGoalText();
  const { dayNumber, goals, isRecapDue, startDate } = week;
  const hasStarted = dayNumber > 0;
  // Before day 1, the recap's weekday is today's.
  const recapDateFormat: Intl.DateTimeFormatOptions = hasStarted
    ? { weekday: 'long' }
    : { month: 'long', day: 'numeric' };
  const countdown = hasStarted
    ? t('goals.daysLeft', { count: GOAL_DAY_COUNT - dayNumber })
    : t('goals.startsTomorrow');
  const ringLabel = hasStarted
    ? {
        ringTitle: t('goals.dayCounter', { day: dayNumber }),
        ringCaption: t('goals.dayCounterTotal'),
      }
    : {
        ringTitle: formatDate(startDate, { day: 'numeric' }),
        ringCaption: formatDate(startDate, { weekday: 'short' }),
      };
  const message = isRecapDue
    ? t('goals.recap.summary', {
        met: sumBy(goals, (goal) => goal.metDays.length),
        total: goals.length * GOAL_DAY_COUNT,
      })
    : t('goals.recap.date', { date: formatDate(getLastGoalDate(startDate), recapDateFormat) });
  return (
    <Card area="goal">
      <RingSummary
        area="goal"
        progress={dayNumber / GOAL_DAY_COUNT}
        {...ringLabel}
        overline={describeDates(startDate)}
        title={isRecapDue ? t('goals.recap.title') : countdown}
        message={message}
      />
      {isRecapDue && <RecapActions setId={week.setId} />}
    </Card>
  );
}
