import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { openPromiseForm } from '@/components/promises/openPromiseForm';
import { PromiseRow } from '@/components/promises/PromiseRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { Row } from '@/components/ui/Stack';
import type { HabitDay } from '@/domain/promises/habitDays';
import { useRecords } from '@/hooks/useRecords';
import { spacing } from '@/theme/tokens';

import { GoalRow } from './GoalRow';
import { PromiseIdeas } from './PromiseIdeas';

/** The promises and goals of `day`, above the ways to add more. */
export function HabitList({ day }: { day: HabitDay }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasPromises = useRecords('promises').length > 0;
  const hasGoals = useRecords('goals').length > 0;
  return (
    <Card role="group" aria-label={t('habits.list')} style={styles.card}>
      <DividedList>
        {day.promises.map(({ promise, history }) => (
          <PromiseRow key={promise.id} promise={promise} history={history} date={day.date} />
        ))}
        {day.goals.map((habit) => (
          <GoalRow key={habit.goal.id} {...habit} />
        ))}
        {!hasPromises && <PromiseIdeas />}
        <Row justify="space-between" wrap style={styles.footer}>
          <Button
            label={t('promises.new')}
            icon="plus"
            variant="text"
            tone="goal"
            onPress={openPromiseForm}
          />
          {hasGoals && (
            <Button
              label={t('goals.title')}
              variant="text"
              tone="goal"
              onPress={() => navigation.navigate('Goals')}
            />
          )}
        </Row>
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  footer: { marginHorizontal: -spacing.sm, paddingVertical: spacing.xxs },
});
