import { useTranslation } from 'react-i18next';

import { Card } from '@/components/Card';
import { useGoalText } from '@/components/goals/useGoalText';
import { ProgressRing } from '@/components/ProgressRing';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { getLastGoalDate, GOAL_DAY_COUNT, type OpenWeek } from '@/domain/goals';
import { sumBy } from '@/domain/numbers';
import { useFormat } from '@/hooks/useFormat';

import { RecapActions } from './RecapActions';

/** The day counter and, from day 7, the week's computed summary with the recap's buttons. */
export function WeekCard({ week }: { week: OpenWeek }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { describeDates } = useGoalText();
  const { dayNumber, goals, isRecapDue, startDate } = week;
  const title = isRecapDue
    ? t('goals.recap.title')
    : t('goals.daysLeft', { count: GOAL_DAY_COUNT - dayNumber });
  const message = isRecapDue
    ? t('goals.recap.summary', {
        met: sumBy(goals, (goal) => goal.metDays.length),
        total: goals.length * GOAL_DAY_COUNT,
      })
    : t('goals.recap.date', { date: formatDate(getLastGoalDate(startDate), { weekday: 'long' }) });
  return (
    <Card area="goal">
      <Row gap="lg">
        <ProgressRing progress={dayNumber / GOAL_DAY_COUNT} area="goal" size="md">
          <Column align="center" accessible>
            <Text variant="heading" maxFontSizeMultiplier={1.3}>
              {t('goals.dayCounter', { day: dayNumber })}
            </Text>
            <Text variant="caption" tone="textMuted" maxFontSizeMultiplier={1.3}>
              {t('goals.dayCounterTotal')}
            </Text>
          </Column>
        </ProgressRing>
        <Column grow gap="xxs">
          <Text variant="label" tone="goal">
            {describeDates(startDate)}
          </Text>
          <Text variant="subtitle" role="heading">
            {title}
          </Text>
          <Text variant="label" weight="regular" tone="textMuted">
            {message}
          </Text>
        </Column>
      </Row>
      {isRecapDue && <RecapActions setId={week.setId} />}
    </Card>
  );
}
