import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GOAL_APPEARANCES } from '@/components/goals/goalAppearances';
import { GoalDaysSheet } from '@/components/goals/GoalDaysSheet';
import { useGoalText } from '@/components/goals/useGoalText';
import { useToggleCheckIn } from '@/components/goals/useGoalWrites';
import { WeekDots } from '@/components/goals/WeekDots';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconBadge } from '@/components/ui/IconBadge';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { GoalDay, OpenGoal } from '@/domain/goals/goals';
import { HealthRow } from '@/screens/health/HealthRow';
import { openSheet } from '@/stores/overlays';
import { useToneColor } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

import { ReminderButton } from './ReminderButton';

const HEALTH_METRICS: OpenGoal['metric'][] = ['step_count', 'sleep_minutes'];

export function OpenGoalCard({ goal }: { goal: OpenGoal }) {
  const { t } = useTranslation();
  const { area, icon } = GOAL_APPEARANCES[goal.metric];
  const lacksHealthData =
    HEALTH_METRICS.includes(goal.metric) && goal.days.every((day) => day.value === null);
  return (
    <Card role="group" aria-label={goal.title}>
      <Row gap="md">
        <IconBadge icon={icon} area={area} size="md" />
        <Column grow>
          <Text variant="heading">{goal.title}</Text>
          <Text variant="caption" tone="textMuted">
            {t('goals.metDays', { count: goal.metDays.length })}
          </Text>
        </Column>
      </Row>
      <Touchable
        aria-label={t('goals.editDays')}
        disabled={goal.days.length === 0}
        onPress={() => openGoalDays(goal)}
      >
        <WeekDots metDays={goal.metDays} todayNumber={goal.today?.dayNumber} area={area} />
      </Touchable>
      {goal.today && <TodayCheckIn goal={goal} today={goal.today} />}
      {goal.days.length === 0 && <ReminderButton goal={goal} area={area} />}
      {lacksHealthData && <HealthRow />}
    </Card>
  );
}

function openGoalDays(goal: OpenGoal): void {
  openSheet(<GoalDaysSheet goalId={goal.id} />);
}

/** On a day that the entries met, the button opens the days instead of recording a miss. */
function TodayCheckIn({ goal, today }: { goal: OpenGoal; today: GoalDay }) {
  const { t } = useTranslation();
  const toggleCheckIn = useToggleCheckIn();
  const { area } = GOAL_APPEARANCES[goal.metric];
  const color = useToneColor(area);
  const valueText = useGoalText().describeValue(goal, today.value);
  return (
    <>
      {valueText !== undefined && (
        <Column gap="xs">
          <Row gap="sm" justify="space-between" wrap accessible>
            <Text variant="label">{t('common.today')}</Text>
            <Text variant="label" weight="regular" tone="textMuted">
              {valueText}
            </Text>
          </Row>
          <ProgressBar progress={(today.value ?? 0) / goal.target} color={color} />
        </Column>
      )}
      <Row justify="center" wrap style={styles.actions}>
        <Column style={styles.checkIn}>
          <Button
            label={t(today.isMet ? 'goals.doneToday' : 'goals.checkIn')}
            icon={today.isMet ? 'check' : undefined}
            variant={today.isMet ? 'outlined' : 'filled'}
            tone={area}
            isCompact
            onPress={() =>
              today.isMet && today.isTargetReached ? openGoalDays(goal) : toggleCheckIn(goal, today)
            }
          />
        </Column>
        <ReminderButton goal={goal} area={area} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  actions: { columnGap: spacing.sm },
  checkIn: { flexGrow: 1, flexShrink: 1 },
});
