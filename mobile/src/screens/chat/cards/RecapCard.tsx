import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GOAL_DAY_COUNT } from '@/api/generated/constants';
import type { Schemas } from '@/api/types';
import { GOAL_APPEARANCES } from '@/components/goals/goalAppearances';
import { useGoals } from '@/components/goals/useGoals';
import { useGoalText } from '@/components/goals/useGoalText';
import { useHasOpenGoals } from '@/components/goals/useOpenWeek';
import { WeekDots } from '@/components/goals/WeekDots';
import { Button } from '@/components/ui/Button';
import { Overline } from '@/components/ui/Overline';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { sumBy } from '@/domain/numbers';
import { joinDetails } from '@/domain/text';
import { spacing } from '@/theme/tokens';

import { CardFrame } from './frame/CardFrame';

/** The stored results of a closed goal set, which follow a late check-in. */
export function RecapCard({ card }: { card: Schemas['RecapCard'] }) {
  const { t } = useTranslation();
  const { describeDates } = useGoalText();
  const navigation = useNavigation();
  const hasOpenGoals = useHasOpenGoals();
  const goals = useGoals().filter(({ id }) => card.goalIds.includes(id));
  if (!goals[0]) return null;

  const dateRange = describeDates(goals[0].startDate);
  const met = sumBy(goals, (goal) => goal.metDays.length);
  const counts = { met, total: goals.length * GOAL_DAY_COUNT };
  const isBest = card.previousBestMetCount !== null && met > card.previousBestMetCount;
  const title = t('cards.recap.title');
  const summary = { icon: GOAL_APPEARANCES.manual.icon, value: t('cards.recap.score', counts) };
  return (
    <CardFrame area="goal" title={title} summary={hasOpenGoals ? summary : undefined}>
      <Column gap="md" style={styles.content}>
        <Column gap="xxs">
          <Overline area="goal">{joinDetails([title, dateRange])}</Overline>
          <Text variant="subtitle">
            {t(isBest ? 'cards.recap.bestHeadline' : 'cards.recap.headline', counts)}
          </Text>
        </Column>
        {goals.map((goal) => (
          <Column key={goal.id} gap="sm">
            <Row gap="sm">
              <Text variant="label" style={styles.goalTitle}>
                {goal.title}
              </Text>
              <Text variant="caption" tone="textMuted">
                {t('cards.recap.score', { met: goal.metDays.length, total: GOAL_DAY_COUNT })}
              </Text>
            </Row>
            <WeekDots metDays={goal.metDays} todayNumber={undefined} area="goal" />
          </Column>
        ))}
        {!hasOpenGoals && (
          <Button
            label={t('chat.actions.pick_next_goals')}
            tone="goal"
            onPress={() => navigation.navigate('PickGoals')}
          />
        )}
      </Column>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingVertical: spacing.md },
  goalTitle: { flex: 1 },
});
