import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { bounds } from '@/api/generated/bounds';
import { SetsRow } from '@/components/strength/SetsRow';
import { useExerciseName } from '@/components/strength/useExercises';
import { useSetTexts } from '@/components/strength/useSetTexts';
import { Button } from '@/components/ui/Button';
import { DividedList } from '@/components/ui/DividedList';
import { EmptyState } from '@/components/ui/EmptyState';
import { Icon } from '@/components/ui/Icon';
import { Section } from '@/components/ui/Section';
import { Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/theme/tokens';

import { ExerciseEditor } from './ExerciseEditor';
import { StrengthTotals } from './StrengthTotals';
import type { ExerciseValues } from './strengthValues';
import type { ExerciseState, StrengthForm } from './useStrengthForm';

interface StrengthFieldsProps {
  form: StrengthForm;
  onAddExercise(): void;
  onOpenHistory(exercise: ExerciseValues, name: string): void;
  onDiscard?(): void;
}

/** One exercise is expanded. Those before and after it are rows. */
export function StrengthFields({ form, ...props }: StrengthFieldsProps) {
  const { t } = useTranslation();
  const { exercises } = form.values;
  const states = form.exerciseStates;
  const index = exercises.findIndex(({ exerciseId }) => exerciseId === form.expandedId);
  const expandedState = states[index];
  const addAction = { label: t('strength.addExercise'), onPress: props.onAddExercise };
  const rows = states.map((state) => {
    const { exerciseId } = state.exercise;
    return (
      <ExerciseRow key={exerciseId} state={state} onExpand={() => form.setExpandedId(exerciseId)} />
    );
  });

  function replaceExpanded(...replacements: ExerciseValues[]): void {
    form.changeValues({
      exercises: exercises.flatMap((item, itemIndex) =>
        itemIndex === index ? replacements : item,
      ),
    });
  }

  function moveExpandedUp(): void {
    const reordered = [...exercises];
    reordered.splice(index - 1, 0, ...reordered.splice(index, 1));
    form.changeValues({ exercises: reordered });
  }

  if (states.length === 0) {
    return (
      <Section>
        <EmptyState
          icon="dumbbell"
          area="coach"
          title={t('strength.emptyTitle')}
          message={t('strength.emptyMessage')}
          action={addAction}
        />
      </Section>
    );
  }
  return (
    <>
      {index > 0 && (
        <Section>
          <DividedList>{rows.slice(0, index)}</DividedList>
        </Section>
      )}
      {expandedState && (
        <ExerciseEditor
          key={form.expandedId}
          state={expandedState}
          loadUnit={form.values.loadUnit}
          isSubmitted={form.isSubmitted}
          onChange={replaceExpanded}
          onRemove={() => replaceExpanded()}
          onMoveUp={index > 0 ? moveExpandedUp : undefined}
          onOpenHistory={(name) => props.onOpenHistory(expandedState.values, name)}
        />
      )}
      <Section>
        <DividedList>
          {rows.slice(index + 1)}
          <Row style={styles.textButton}>
            <Button
              {...addAction}
              variant="text"
              tone="workout"
              icon="plus"
              isDisabled={states.length >= bounds.WorkoutWrite.exercises.maxItems}
            />
          </Row>
        </DividedList>
      </Section>
      <StrengthTotals form={form} onDiscard={props.onDiscard} />
    </>
  );
}

function ExerciseRow({ state, onExpand }: { state: ExerciseState; onExpand(): void }) {
  const { t } = useTranslation();
  const getExerciseName = useExerciseName();
  const { describeSets } = useSetTexts();
  return (
    <Touchable aria-expanded={false} onPress={onExpand}>
      <SetsRow
        title={getExerciseName(state.exercise)}
        detail={state.isValid ? describeSets(state.exercise.sets) : t('strength.incomplete')}
        hasNewBest={state.newBestSet !== undefined}
        accessory={<Icon name="chevron-down" />}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ textButton: { marginLeft: -spacing.sm } });
