import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { bounds } from '@/api/generated/bounds';
import { useExerciseName } from '@/components/strength/useExercises';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Chip } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { DisplayUnit } from '@/domain/units';
import { spacing } from '@/theme/tokens';

import { SetRow, SetTableHeader } from './SetRow';
import { appendSet, type ExerciseValues, type SetValues } from './strengthValues';
import type { ExerciseState } from './useStrengthForm';

interface ExerciseEditorProps {
  state: ExerciseState;
  loadUnit: DisplayUnit;
  isSubmitted: boolean;
  onChange(values: ExerciseValues): void;
  onRemove(): void;
  onMoveUp?(): void;
  onOpenHistory(name: string): void;
}

export function ExerciseEditor({ state, loadUnit, ...props }: ExerciseEditorProps) {
  const { t } = useTranslation();
  const name = useExerciseName()(state.exercise);
  /** The exercise's own menu, or the index of the set whose menu is open. */
  const [openMenu, setOpenMenu] = useState<'exercise' | number | null>(null);
  const { values } = state;
  const { sets, hasLoad } = values;
  const isTimed = sets.every((set) => set.isTimed);
  const unitName = hasLoad ? t(`units.${loadUnit.name}`) : undefined;
  const toggleMenu = (menu: typeof openMenu) => setOpenMenu(menu === openMenu ? null : menu);

  function changeValues(changes: Partial<ExerciseValues>): void {
    setOpenMenu(null);
    props.onChange({ ...values, ...changes });
  }

  function replaceSet(index: number, ...replacements: SetValues[]): void {
    changeValues({
      sets: sets.flatMap((set, setIndex) => (setIndex === index ? replacements : set)),
    });
  }

  return (
    <Card style={styles.card}>
      <Row style={styles.header}>
        <Column grow>
          <Text variant="heading" role="heading">
            {name}
          </Text>
        </Column>
        <IconButton
          icon="chart-line"
          variant="plain"
          tone="workout"
          label={t('strength.openHistory', { name })}
          onPress={() => props.onOpenHistory(name)}
        />
        <IconButton
          icon="dots-horizontal"
          variant="plain"
          label={t('strength.options', { name })}
          onPress={() => toggleMenu('exercise')}
        />
      </Row>
      {openMenu === 'exercise' && (
        <Row gap="xs" wrap>
          {!hasLoad && (
            <Chip
              icon="weight"
              label={t('strength.addLoad')}
              onPress={() => changeValues({ hasLoad: true })}
            />
          )}
          <Chip
            icon={isTimed ? 'counter' : 'timer-outline'}
            label={t(isTimed ? 'strength.countReps' : 'strength.countSeconds')}
            onPress={() =>
              changeValues({ sets: sets.map((set) => ({ ...set, isTimed: !isTimed })) })
            }
          />
          {props.onMoveUp && (
            <Chip icon="arrow-up" label={t('strength.moveUp')} onPress={props.onMoveUp} />
          )}
          <Chip icon="close" label={t('strength.removeExercise')} onPress={props.onRemove} />
        </Row>
      )}
      <SetTableHeader unitName={unitName} isTimed={isTimed} />
      {sets.map((set, index) => {
        const parsedSet = state.parsedSets[index];
        return (
          <SetRow
            key={index}
            values={set}
            number={
              sets.slice(0, index + 1).filter((item) => item.isWarmUp === set.isWarmUp).length
            }
            unitName={unitName}
            lastSets={state.lastSets}
            isNewBest={state.newBestSet !== undefined && parsedSet?.set === state.newBestSet}
            errors={props.isSubmitted ? parsedSet?.errors : undefined}
            isMenuOpen={openMenu === index}
            onToggleMenu={() => toggleMenu(index)}
            onChange={(changes) => replaceSet(index, { ...set, ...changes })}
            onRemove={sets.length > 1 ? () => replaceSet(index) : undefined}
          />
        );
      })}
      <Row style={styles.textButton}>
        <Button
          label={t('strength.addSet')}
          variant="text"
          tone="workout"
          icon="plus"
          isRepeatable
          isDisabled={sets.length >= bounds.WorkoutExercise.sets.maxItems}
          onPress={() => changeValues({ sets: appendSet(sets) })}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.sm },
  header: { marginRight: -spacing.sm },
  textButton: { marginLeft: -spacing.sm },
});
