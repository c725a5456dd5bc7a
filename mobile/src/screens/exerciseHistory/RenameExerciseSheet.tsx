import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { readData } from '@/api/client';
import { toFailure } from '@/api/errors';
import { bounds } from '@/api/generated/bounds';
import { useRenameStoredExercise } from '@/components/entries/workout/strength/unfinishedWorkout';
import { Button } from '@/components/ui/Button';
import { TextField } from '@/components/ui/fields/TextField';
import { SheetFooter } from '@/components/ui/overlays/SheetFooter';
import { SheetTitle } from '@/components/ui/overlays/SheetTitle';
import { Text } from '@/components/ui/Text';
import type { NamedExercise } from '@/domain/strength/exercises';
import { useAccountSession } from '@/hooks/useAuth';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormat } from '@/hooks/useFormat';
import { closeSheet } from '@/stores/overlays';

interface RenameExerciseSheetProps {
  exercise: NamedExercise;
  onRenamed(exercise: NamedExercise): void;
}

export function RenameExerciseSheet({ exercise, onRenamed }: RenameExerciseSheetProps) {
  const { t } = useTranslation();
  const { formatFailure } = useFormat();
  const { api, replica } = useAccountSession();
  const renameStoredExercise = useRenameStoredExercise();
  const [text, setText] = useState(exercise.name);
  const name = text.trim();
  const isChanged = name !== exercise.name;
  const rename = useMutation({
    async mutationFn() {
      // A queued workout would otherwise reach the server later, with the old name.
      await replica.synchronize();
      const body = { exerciseId: exercise.exerciseId, name };
      const renamedExercise = await readData(api.POST('/exercises/rename', { body }));
      await renameStoredExercise(exercise.exerciseId, renamedExercise);
      await replica.synchronize();
      return renamedExercise;
    },
    onSuccess: onRenamed,
  });
  useDiscardGuard(isChanged);

  return (
    <>
      <SheetTitle title={t('strength.rename.title')} />
      <TextField
        autoFocus
        label={t('strength.name')}
        maxLength={bounds.ExerciseRename.name.maxLength}
        value={text}
        onChangeText={setText}
        error={rename.error ? formatFailure(toFailure(rename.error)) : undefined}
      />
      <Text variant="caption" tone="textMuted">
        {t('strength.rename.hint')}
      </Text>
      <SheetFooter>
        <Button
          label={t('common.save')}
          isDisabled={name === '' || !isChanged}
          isLoading={rename.isPending}
          onPress={() => rename.mutate(undefined, { onSuccess: closeSheet })}
        />
      </SheetFooter>
    </>
  );
}
