import { useTranslation } from 'react-i18next';

import { useExerciseName } from '@/components/strength/useExercises';
import { useSetTexts } from '@/components/strength/useSetTexts';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Celebration } from '@/components/ui/Celebration';
import { IconBadge } from '@/components/ui/IconBadge';
import { SheetFooter } from '@/components/ui/overlays/SheetFooter';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { ExerciseIdentity } from '@/domain/strength/exercises';
import type { ExerciseSet } from '@/domain/strength/sets';
import { closeSheet, openSheet } from '@/stores/overlays';

interface NewBest {
  exercise: ExerciseIdentity;
  set: ExerciseSet;
}

export function openNewBests(newBests: NewBest[]): void {
  openSheet(<NewBestSheet newBests={newBests} />);
}

function NewBestSheet({ newBests }: { newBests: NewBest[] }) {
  const { t } = useTranslation();
  const getExerciseName = useExerciseName();
  const { describeSet } = useSetTexts();
  return (
    <>
      <Column gap="sm" align="center">
        <IconBadge icon="trophy" area="weight" size="lg" />
        <Text variant="subtitle" role="heading" align="center">
          {t('strength.newBest', { count: newBests.length })}
        </Text>
        <Text tone="textMuted" align="center">
          {t('strength.newBestMessage')}
        </Text>
        <Celebration />
      </Column>
      {newBests.map(({ exercise, set }) => (
        <Card key={exercise.exerciseId} area="weight" accessible>
          <Column align="center">
            <Text variant="label">{getExerciseName(exercise)}</Text>
            <Text variant="metric">{describeSet(set)}</Text>
          </Column>
        </Card>
      ))}
      <SheetFooter>
        <Button label={t('common.done')} onPress={closeSheet} />
      </SheetFooter>
    </>
  );
}
