import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GOAL_DAY_COUNT } from '@/api/generated/constants';
import { GOAL_APPEARANCES } from '@/components/goals/goalAppearances';
import { GoalDaysSheet } from '@/components/goals/GoalDaysSheet';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Goal } from '@/domain/goals/goals';
import { openSheet } from '@/stores/overlays';
import { useToneColor } from '@/theme/theme';

/** A provisional result opens its days for editing. */
export function ClosedGoalRow({ goal }: { goal: Goal }) {
  const { t } = useTranslation();
  const { area } = GOAL_APPEARANCES[goal.metric];
  const color = useToneColor(area);
  const result = (
    <Column gap="xs" accessible={!goal.isProvisional}>
      <Row gap="sm">
        <Text weight="semibold" numberOfLines={2} style={styles.title}>
          {goal.title}
        </Text>
        <Text variant="caption" tone="textMuted">
          {t('goals.metDays', { count: goal.metDays.length })}
        </Text>
        {goal.isProvisional && <Icon name="pencil-outline" size="sm" tone={area} />}
      </Row>
      <ProgressBar progress={goal.metDays.length / GOAL_DAY_COUNT} color={color} />
    </Column>
  );
  if (!goal.isProvisional) return result;
  return (
    <Touchable
      accessibilityHint={t('goals.editDays')}
      onPress={() => openSheet(<GoalDaysSheet goalId={goal.id} />)}
    >
      {result}
    </Touchable>
  );
}

const styles = StyleSheet.create({ title: { flex: 1 } });
