import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { CheckCircle } from '@/components/ui/CheckCircle';
import { SheetTitle } from '@/components/ui/overlays/SheetTitle';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Goal, GoalDay } from '@/domain/goals/goals';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { closeSheet } from '@/stores/overlays';
import { sizes, spacing } from '@/theme/tokens';

import { GOAL_APPEARANCES } from './goalAppearances';
import { useGoalText } from './useGoalText';
import { useToggleCheckIn } from './useGoalWrites';
import { useOpenGoal } from './useOpenWeek';

/** Every day of one goal so far, for backfilling and overriding. */
export function GoalDaysSheet({ goalId }: { goalId: string }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const today = useToday();
  const goal = useOpenGoal(goalId);
  if (!goal) return null;
  const appearance = GOAL_APPEARANCES[goal.metric];
  return (
    <>
      <SheetTitle title={goal.title} badge={appearance} />
      <Text tone="textMuted">{t('goals.editDaysHelp')}</Text>
      <Section>
        {goal.days.map((day) => (
          <CheckInRow
            key={day.date}
            title={formatRelativeDate(day.date, today)}
            goal={goal}
            day={day}
          />
        ))}
      </Section>
      <Button label={t('common.done')} tone={appearance.area} onPress={closeSheet} />
    </>
  );
}

function CheckInRow({ title, goal, day }: { title: string; goal: Goal; day: GoalDay }) {
  const toggleCheckIn = useToggleCheckIn();
  const valueText = useGoalText().describeValue({ ...goal, target: day.target }, day.value);
  return (
    <Touchable
      role="checkbox"
      aria-label={title}
      aria-checked={day.isMet}
      accessibilityHint={valueText}
      onPress={() => toggleCheckIn(goal, day)}
    >
      <Row gap="md" style={styles.row}>
        <CheckCircle isChecked={day.isMet} area={GOAL_APPEARANCES[goal.metric].area} />
        <Column grow>
          <Text weight="semibold">{title}</Text>
          {valueText !== undefined && (
            <Text variant="caption" tone="textMuted">
              {valueText}
            </Text>
          )}
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.touchTarget, paddingVertical: spacing.xs },
});
