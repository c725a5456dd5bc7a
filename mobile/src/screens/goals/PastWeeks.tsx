import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GOAL_DAY_COUNT } from '@/api/generated/constants';
import { useGoals } from '@/components/goals/useGoals';
import { useGoalText } from '@/components/goals/useGoalText';
import { Button } from '@/components/ui/Button';
import { Overline } from '@/components/ui/Overline';
import { Section } from '@/components/ui/Section';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { shiftDate } from '@/domain/dates';
import { listPastWeeks } from '@/domain/goals/goals';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme/tokens';

import { ClosedGoalRow } from './ClosedGoalRow';

const WEEKS_PER_PAGE = 4;

export function PastWeeks() {
  const { t } = useTranslation();
  const { describeDates } = useGoalText();
  const { formatDate } = useFormat();
  const weeks = listPastWeeks(useGoals());
  const [visibleCount, setVisibleCount] = useState(WEEKS_PER_PAGE);
  if (weeks.length === 0) return null;
  return (
    <>
      <Section title={t('goals.pastWeeks')}>
        {weeks.slice(0, visibleCount).map((week) => (
          <Column key={week.setId} gap="sm" style={styles.week}>
            <Overline area="goal">{describeDates(week.startDate)}</Overline>
            {week.goals.some((goal) => goal.isProvisional) && (
              <Text variant="caption" tone="textMuted">
                {t('goals.stillCounting', {
                  date: formatDate(shiftDate(week.startDate, GOAL_DAY_COUNT), { weekday: 'long' }),
                })}
              </Text>
            )}
            {week.goals.map((goal) => (
              <ClosedGoalRow key={goal.id} goal={goal} />
            ))}
          </Column>
        ))}
      </Section>
      {weeks.length > visibleCount && (
        <Button
          label={t('goals.showEarlierWeeks')}
          variant="text"
          tone="goal"
          onPress={() => setVisibleCount(visibleCount + WEEKS_PER_PAGE)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ week: { paddingVertical: spacing.md } });
