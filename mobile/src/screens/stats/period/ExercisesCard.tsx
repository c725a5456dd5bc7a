import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useExerciseName } from '@/components/strength/useExercises';
import { usePerformances } from '@/components/strength/usePerformances';
import { useSetTexts } from '@/components/strength/useSetTexts';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { isCustomExercise } from '@/domain/strength/exercises';
import { listLastPerformances } from '@/domain/strength/performances';
import { joinDetails } from '@/domain/text';
import { getHistoryWindowStart } from '@/domain/tiers';
import { useToday } from '@/hooks/useClock';
import { useHasFeature } from '@/hooks/useFeature';
import { useFormat } from '@/hooks/useFormat';

const COLLAPSED_ROW_COUNT = 4;

/** The user's exercises, the latest first. Each opens its history. */
export function ExercisesCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatRelativeDate } = useFormat();
  const { describeSets } = useSetTexts();
  const getExerciseName = useExerciseName();
  const today = useToday();
  const hasFullHistory = useHasFeature('full_history');
  const [isExpanded, setIsExpanded] = useState(false);
  const performances = listLastPerformances(usePerformances().performances).filter(
    ({ localDate }) => hasFullHistory || localDate >= getHistoryWindowStart(today),
  );
  if (performances.length === 0) return null;
  const rows = isExpanded ? performances : performances.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <Section title={t('strength.yourExercises')}>
      {rows.map((performance) => {
        const { exerciseId, localDate, sets } = performance;
        const name = getExerciseName(performance);
        return (
          <ListRow
            key={exerciseId}
            icon="dumbbell"
            area="workout"
            title={name}
            subtitle={joinDetails([formatRelativeDate(localDate, today), describeSets(sets)])}
            onPress={() =>
              navigation.navigate('ExerciseHistory', {
                exerciseId,
                name,
                canRename: isCustomExercise(exerciseId),
              })
            }
          />
        );
      })}
      {rows.length < performances.length && (
        <Button
          label={t('strength.showAll', { exerciseCount: performances.length })}
          variant="text"
          tone="workout"
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Section>
  );
}
