import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { bounds } from '@/api/generated/bounds';
import { SetsRow } from '@/components/strength/SetsRow';
import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { DividedList } from '@/components/ui/DividedList';
import { TextField } from '@/components/ui/fields/TextField';
import { IconBadge } from '@/components/ui/IconBadge';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { SheetTitle } from '@/components/ui/overlays/SheetTitle';
import { Section } from '@/components/ui/Section';
import { Touchable } from '@/components/ui/Touchable';
import { hasName, searchByName } from '@/domain/nameSearch';
import {
  buildCustomExerciseId,
  MUSCLE_GROUPS,
  type ExerciseIdentity,
  type MuscleGroup,
  type SetMeasure,
} from '@/domain/strength/exercises';
import { useBackButton } from '@/hooks/useBackButton';

import { useExerciseOptions } from './useExerciseOptions';

/** More than the largest muscle group has, so that every exercise can be found without typing. */
const MAX_ROW_COUNT = 40;

interface ExercisePickerProps {
  excludedIds: string[];
  onPick(exercise: ExerciseIdentity, measure: SetMeasure): void;
  onBack(): void;
}

export function ExercisePicker({ excludedIds, onPick, onBack }: ExercisePickerProps) {
  const { t } = useTranslation();
  const options = useExerciseOptions();
  const [query, setQuery] = useState('');
  const [muscleGroup, setMuscleGroup] = useState<MuscleGroup | null>(null);
  useBackButton(onBack);
  const name = query.trim();
  const matches = searchByName(options, name)
    .filter((option) => !excludedIds.includes(option.exerciseId))
    .filter((option) => muscleGroup === null || option.muscleGroup === muscleGroup)
    .slice(0, MAX_ROW_COUNT);
  const ownExercise = { exerciseId: buildCustomExerciseId(name), name, muscleGroup };
  const isNewName =
    name !== '' &&
    !excludedIds.includes(ownExercise.exerciseId) &&
    !options.some((option) => hasName(option, name));
  const describeGroup = (group: MuscleGroup | null) =>
    group ? t(`strength.muscleGroups.${group}`) : t('strength.ownExercise');

  return (
    <>
      <SheetTitle
        title={t('strength.addExercise')}
        accessory={<IconButton icon="close" label={t('common.back')} onPress={onBack} />}
      />
      <TextField
        autoFocus
        label={t('strength.exercise')}
        placeholder={t('entries.searchActivities')}
        maxLength={bounds.WorkoutExercise.name.maxLength}
        value={query}
        onChangeText={setQuery}
      />
      <ChipScroller>
        {MUSCLE_GROUPS.map((group) => (
          <Chip
            key={group}
            role="checkbox"
            area="workout"
            label={describeGroup(group)}
            isSelected={group === muscleGroup}
            onPress={() => setMuscleGroup(group === muscleGroup ? null : group)}
          />
        ))}
      </ChipScroller>
      {(matches.length > 0 || isNewName) && (
        <Section>
          <DividedList>
            {matches.map((option) => (
              <Touchable key={option.exerciseId} onPress={() => onPick(option, option.measure)}>
                <SetsRow
                  title={option.name}
                  detail={describeGroup(option.muscleGroup)}
                  accessory={<IconBadge icon="plus" area="workout" />}
                />
              </Touchable>
            ))}
            {isNewName && (
              <ListRow
                icon="pencil-plus-outline"
                area="workout"
                title={t('strength.addOwn', { name })}
                subtitle={muscleGroup ? describeGroup(muscleGroup) : t('strength.addOwnHint')}
                onPress={() => onPick(ownExercise, 'load')}
              />
            )}
          </DividedList>
        </Section>
      )}
    </>
  );
}
