import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TodayCheckInSheet } from '@/components/goals/CheckInSheets';
import { GoalCelebration } from '@/components/goals/GoalCelebration';
import { useToggleCheckIn } from '@/components/goals/useGoalWrites';
import { WeekDots } from '@/components/goals/WeekDots';
import { Icon } from '@/components/Icon';
import { Skeleton } from '@/components/Skeleton';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import type { OpenWeek } from '@/domain/goals';
import { useOpenWeek } from '@/hooks/useOpenWeek';
import { useHasSynced, useSyncFailure } from '@/hooks/useSyncStatus';
import { openSheet } from '@/stores/overlays';
import { sizes } from '@/theme/tokens';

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
          text={t('goals.cardTitle', { count: week.goals.length, day: week.dayNumber })}
        />
        <Column gap="md">
          {week.goals.map((goal) => (
            <Column key={goal.id} gap="sm">
              <Text variant="heading" numberOfLines={2}>
                {goal.title}
              </Text>
              <WeekDots metDays={goal.metDays} todayNumber={goal.today?.dayNumber} area="goal" />
            </Column>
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
        <CheckInButton week={week} />
      )}
      <GoalCelebration week={week} />
    </Card>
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
        <Text tone="textMuted">{t('goals.emptyMessage')}</Text>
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
    <Row>
      <Text variant="caption" weight="semibold" tone="goal" style={styles.headerText}>
        {text}
      </Text>
      <Icon name="chevron-right" />
    </Row>
  );
}

const styles = StyleSheet.create({ headerText: { flex: 1, textTransform: 'uppercase' } });
