import type { Workout } from '@/api/types';
import { BestBadge } from '@/components/strength/BestBadge';
import { SetsRow } from '@/components/strength/SetsRow';
import { useExerciseName } from '@/components/strength/useExercises';
import { usePerformances } from '@/components/strength/usePerformances';
import { useSetTexts } from '@/components/strength/useSetTexts';
import { Column, Row } from '@/components/ui/Stack';
import type { RecordCardData } from '@/domain/chat/cards';
import { revertChange } from '@/domain/chat/cardState';

import { PreviousText } from './PreviousText';

/** A correction also shows the sets that it replaced. */
export function WorkoutExercises({ card, workout }: { card: RecordCardData; workout: Workout }) {
  const getExerciseName = useExerciseName();
  const { describeSets } = useSetTexts();
  const { findNewBest } = usePerformances();
  const previousExercises = revertChange(card, workout).exercises ?? [];
  const rows = (workout.exercises ?? []).map((exercise) => {
    const previous = previousExercises.find((item) => item.exerciseId === exercise.exerciseId);
    const text = describeSets(exercise.sets);
    const previousText = previous && describeSets(previous.sets);
    return {
      exercise,
      text,
      replacedText: previousText === text ? undefined : previousText,
      hasNewBest: !workout.isDraft && findNewBest(exercise, workout) !== undefined,
    };
  });

  // The card's own title and subtitle describe a single exercise.
  const [firstRow] = rows;
  if (rows.length === 1 && firstRow?.exercise.name === workout.activity && !firstRow.replacedText) {
    return (
      firstRow.hasNewBest && (
        <Row>
          <BestBadge />
        </Row>
      )
    );
  }
  return (
    <Column>
      {rows.map(({ exercise, text, replacedText, hasNewBest }) => (
        <SetsRow
          key={exercise.exerciseId}
          title={getExerciseName(exercise)}
          detail={
            replacedText ? (
              <>
                <PreviousText>{replacedText}</PreviousText> {text}
              </>
            ) : (
              text
            )
          }
          hasNewBest={hasNewBest}
        />
      ))}
    </Column>
  );
}
