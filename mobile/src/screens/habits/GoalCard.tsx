import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TodayCheckInSheet } from '@/components/goals/CheckInSheets';
import { GoalCelebration } from '@/components/goals/GoalCelebration';
import { useGoalText } from '@/components/goals/useGoalText';
import { useToggleCheckIn } from '@/components/goals/useGoalWrites';
import { useOpenWeek } from '@/components/goals/useOpenWeek';
import { WeekDots } from '@/components/goals/WeekDots';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Overline } from '@/components/ui/Overline';
import { Skeleton } from '@/components/ui/Skeleton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { OpenGoal, OpenWeek } from '@/domain/goals/goals';
import { joinDetails } from '@/domain/text';
import { useHasSynced, useSyncFailure } from '@/hooks/useSyncStatus';
import { openSheet } from '@/stores/overlays';
import { sizes, spacing } from '@/theme/tokens';

export function GoalCard() {
  const week = useOpenWeek();
  const hasSynced = useHasSynced();
  const syncFailure = useSyncFailure();
  if (week) return <OpenWeekCard week={week} />;
  return hasSynced || syncFailure ? <NoGoalsCard /> : <Skeleton height={sizes.ring.lg} />;
}

function OpenWeekCard({ week }: { week: OpenWeek }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card area="goal" role="group" aria-label={t('goals.title')}>
      <Touchable onPress={() => navigation.navigate('Goals')}>
        <CardHeader
          text={
            week.dayNumber > 0
              ? t('goals.cardTitle', { count: week.goals.length, day: week.dayNumber })
              : joinDetails([t('goals.title'), t('goals.startsTomorrow')])
          }
        />
        <Column gap="md">
          {week.goals.map((goal) => (
            <GoalSummary key={goal.id} goal={goal} />
          ))}
        </Column>
      </Touchable>
      {week.isRecapDue ? (
        <Button
          label={t('goals.recap.open')}
          tone="goal"
          onPress={() => navigation.navigate('Goals')}
        />
      ) : (
        week.dayNumber > 0 && <CheckInButton week={week} />
      )}
      <GoalCelebration week={week} />
    </Card>
  );
}

function GoalSummary({ goal }: { goal: OpenGoal }) {
  const { describeValue } = useGoalText();
  const todayText = goal.today?.value ? describeValue(goal, goal.today.value) : undefined;
  return (
    <Column gap="sm">
      <Row justify="space-between" align="baseline" wrap style={styles.titleRow}>
        <Text variant="heading" style={styles.title}>
          {goal.title}
        </Text>
        {todayText !== undefined && (
          <Text variant="caption" tone="textMuted">
            {todayText}
          </Text>
        )}
      </Row>
      <WeekDots metDays={goal.metDays} todayNumber={goal.today?.dayNumber} area="goal" />
    </Column>
  );
}

function CheckInButton({ week }: { week: OpenWeek }) {
  const { t } = useTranslation();
  const toggleCheckIn = useToggleCheckIn();
  const isDone = week.goals.every((goal) => goal.today?.isMet);

  function checkIn(): void {
    const [goal, ...otherGoals] = week.goals;
    if (goal?.today && otherGoals.length === 0 && !isDone) void toggleCheckIn(goal, goal.today);
    else openSheet(<TodayCheckInSheet />);
  }

  return isDone ? (
    <Button
      label={t('goals.doneToday')}
      icon="check"
      variant="outlined"
      tone="goal"
      onPress={checkIn}
    />
  ) : (
    <Button label={t('goals.checkIn')} tone="goal" onPress={checkIn} />
  );
}

function NoGoalsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card area="goal" role="group" aria-label={t('goals.title')}>
      <Touchable onPress={() => navigation.navigate('Goals')}>
        <CardHeader text={t('goals.title')} />
        <Text variant="heading">{t('goals.emptyTitle')}</Text>
        <Text variant="label" weight="regular" tone="textMuted">
          {t('goals.emptyMessage')}
        </Text>
      </Touchable>
      <Button
        label={t('chat.actions.pick_next_goals')}
        tone="goal"
        onPress={() => navigation.navigate('PickGoals')}
      />
    </Card>
  );
}

function CardHeader({ text }: { text: string }) {
  return (
    <Row justify="space-between">
      <Overline area="goal">{text}</Overline>
      <Icon name="chevron-right" />
    </Row>
  );
}

const styles = StyleSheet.create({ titleRow: { columnGap: spacing.sm }, title: { flexShrink: 1 } });
