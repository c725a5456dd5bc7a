import { useTranslation } from 'react-i18next';

import type { Workout } from '@/api/types';
import { useExerciseName } from '@/components/strength/useExercises';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { listRoutines } from '@/domain/strength/performances';
import { joinDetails } from '@/domain/text';
import { useRecords } from '@/hooks/useRecords';

import { useSummaryContext } from '../../useSummaryContext';

const MAX_ROUTINE_COUNT = 5;

/** Recent strength workouts, to start a new one from. */
export function RoutineList({ onPick }: { onPick(routine: Workout): void }) {
  const { t } = useTranslation();
  const { format, formatActivity, today } = useSummaryContext();
  const getExerciseName = useExerciseName();
  const routines = listRoutines(useRecords('workouts')).slice(0, MAX_ROUTINE_COUNT);
  if (routines.length === 0) return null;
  return (
    <Section title={t('strength.repeat')}>
      {routines.map((routine) => (
        <ListRow
          key={routine.id}
          icon="repeat"
          area="workout"
          title={formatActivity(routine.activity)}
          subtitle={joinDetails([
            format.formatRelativeDate(routine.localDate, today),
            routine.exercises?.map(getExerciseName).join(', '),
          ])}
          onPress={() => onPick(routine)}
        />
      ))}
    </Section>
  );
}
