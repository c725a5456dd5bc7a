import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GOAL_DAY_COUNT } from '@/api/generated/constants';
import { GOAL_APPEARANCES } from '@/components/goals/goalAppearances';
import { useGoalText } from '@/components/goals/useGoalText';
import { Button } from '@/components/ui/Button';
import { Overline } from '@/components/ui/Overline';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { listPastWeeks, type Goal } from '@/domain/goals/goals';
import { useRecords } from '@/hooks/useRecords';
import { useToneColor } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

const WEEKS_PER_PAGE = 4;

export function PastWeeks() {
  const { t } = useTranslation();
  const { describeDates } = useGoalText();
  const weeks = listPastWeeks(useRecords('goals'));
  const [visibleCount, setVisibleCount] = useState(WEEKS_PER_PAGE);
  if (weeks.length === 0) return null;
  return (
    <>
      <Section title={t('goals.pastWeeks')}>
        {weeks.slice(0, visibleCount).map((week) => (
          <Column key={week.setId} gap="sm" style={styles.week}>
            <Overline area="goal">{describeDates(week.startDate)}</Overline>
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

function ClosedGoalRow({ goal }: { goal: Goal }) {
  const { t } = useTranslation();
  const color = useToneColor(GOAL_APPEARANCES[goal.metric].area);
  return (
    <Column gap="xs" accessible>
      <Row gap="sm" align="baseline">
        <Text weight="semibold" numberOfLines={2} style={styles.title}>
          {goal.title}
        </Text>
        <Text variant="caption" tone="textMuted">
          {t('goals.metDays', { count: goal.metDays.length })}
        </Text>
      </Row>
      <ProgressBar progress={goal.metDays.length / GOAL_DAY_COUNT} color={color} />
    </Column>
  );
}

const styles = StyleSheet.create({ week: { paddingVertical: spacing.md }, title: { flex: 1 } });
