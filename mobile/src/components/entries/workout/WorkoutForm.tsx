import { use, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { DeleteButton } from '@/components/ui/DeleteButton';
import { ScrollSheetToTopContext } from '@/components/ui/overlays/ScrollSheetToTopContext';
import { SheetFooter } from '@/components/ui/overlays/SheetFooter';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column } from '@/components/ui/Stack';
import { isMostlyStrength } from '@/domain/strength/performances';
import { joinDetails } from '@/domain/text';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormat } from '@/hooks/useFormat';
import { useNavigateFromSheet } from '@/hooks/useNavigateFromSheet';
import { useRecords } from '@/hooks/useRecords';
import { useTracking } from '@/hooks/useTracking';
import { openSheet } from '@/stores/overlays';

import { CardioFields } from './CardioFields';
import { useCardioForm } from './useCardioForm';
import { EntrySourceBadge } from '../EntrySourceBadge';
import { TimeChipTitle } from '../TimeChipTitle';
import { useEntryEditor, type EntryFormProps } from '../useEntryEditor';
import { ExercisePicker } from './strength/ExercisePicker';
import { RoutineList } from './strength/RoutineList';
import { StrengthFields } from './strength/StrengthFields';
import type { ExerciseValues } from './strength/strengthValues';
import {
  useStoredWorkout,
  useStoreWorkout,
  type UnfinishedWorkout,
} from './strength/unfinishedWorkout';
import { useStrengthForm } from './strength/useStrengthForm';

const KINDS = ['cardio', 'strength'] as const;
type WorkoutKind = (typeof KINDS)[number];

interface WorkoutFormProps extends EntryFormProps<'workouts'> {
  /** The input to continue with. */
  unfinished?: UnfinishedWorkout;
}

export function openWorkoutForm(props: WorkoutFormProps): void {
  const Form = props.record || props.unfinished ? WorkoutForm : NewWorkoutForm;
  openSheet(<Form {...props} />, { isFullHeight: true });
}

function NewWorkoutForm(props: WorkoutFormProps) {
  const unfinished = useStoredWorkout();
  if (unfinished === undefined) return null;
  return <WorkoutForm {...props} unfinished={unfinished ?? undefined} />;
}

function WorkoutForm(props: WorkoutFormProps) {
  const { record, unfinished } = props;
  const { t } = useTranslation();
  const { formatKcal } = useFormat();
  const { calories: showsCalories } = useTracking();
  const navigateFromSheet = useNavigateFromSheet();
  const scrollToTop = use(ScrollSheetToTopContext);
  const editor = useEntryEditor('workouts', props);
  const [cardioTime, setCardioTime] = useState(editor.initialTime);
  const [strengthTime, setStrengthTime] = useState(
    unfinished ? new Date(unfinished.at) : editor.initialTime,
  );
  const workouts = useRecords('workouts');
  const [kind, setKind] = useState<WorkoutKind>(() =>
    unfinished || isMostlyStrength(record ? [record] : workouts) ? 'strength' : 'cardio',
  );
  const [isPicking, setIsPicking] = useState(false);
  const cardio = useCardioForm({ editor, record, time: cardioTime });
  const strength = useStrengthForm({ editor, record, time: strengthTime }, unfinished?.values);
  const isStrength = kind === 'strength';
  const time = isStrength ? strengthTime : cardioTime;
  const timeError = useFieldSchemas().buildEntryTimeSchema().safeParse(time).error?.issues[0];
  const hasExercises = strength.values.exercises.length > 0;
  const kcal = (isStrength ? strength : cardio).preview?.kcalBurned ?? 0;
  const input = { at: strengthTime.toISOString(), values: strength.values };

  useStoreWorkout(input, { isEnabled: !record });
  const isEdited = strength.isDirty || time.getTime() !== editor.initialTime.getTime();
  useDiscardGuard(cardio.isDirty || (record !== undefined && isEdited));

  function openHistory({ exerciseId }: ExerciseValues, name: string): void {
    navigateFromSheet('ExerciseHistory', { exerciseId, name }, () =>
      openWorkoutForm({ ...props, unfinished: input }),
    );
  }

  function setPickerShown(isShown: boolean): void {
    setIsPicking(isShown);
    scrollToTop?.();
  }

  function discardWorkout(): void {
    strength.clearValues();
    setStrengthTime(editor.initialTime);
  }

  /** Both kinds share a picked time until the strength workout has an exercise. */
  function changeTime(pickedTime: Date): void {
    if (isStrength || !hasExercises) setStrengthTime(pickedTime);
    if (!isStrength || !hasExercises) setCardioTime(pickedTime);
  }

  async function saveWorkout(): Promise<void> {
    if (!timeError) await (isStrength ? strength : cardio).saveWorkout();
  }

  if (isPicking) {
    return (
      <ExercisePicker
        excludedIds={strength.values.exercises.map(({ exerciseId }) => exerciseId)}
        onBack={() => setPickerShown(false)}
        onPick={(exercise, measure) => {
          strength.addExercise(exercise, measure);
          setPickerShown(false);
        }}
      />
    );
  }
  return (
    <>
      <TimeChipTitle
        title={(isStrength && strength.values.name.trim()) || t('entries.types.workouts')}
        value={time}
        timezone={editor.timezone}
        error={timeError?.message}
        onChange={changeTime}
        accessory={editor.deleteEntry && <DeleteButton onPress={editor.deleteEntry} />}
      />
      <EntrySourceBadge source={editor.source} />
      {!record && (
        <SegmentedControl<WorkoutKind>
          label={t('strength.kind')}
          options={KINDS.map((value) => ({ value, label: t(`strength.kinds.${value}`) }))}
          value={kind}
          onChange={setKind}
        />
      )}
      {isStrength ? (
        <StrengthFields
          form={strength}
          onAddExercise={() => setPickerShown(true)}
          onOpenHistory={openHistory}
          onDiscard={record ? undefined : discardWorkout}
        />
      ) : (
        <CardioFields form={cardio} />
      )}
      {!record && !hasExercises && (isStrength || !cardio.isDirty) && (
        <RoutineList
          onPick={(routine) => {
            strength.repeatWorkout(routine);
            setKind('strength');
            scrollToTop?.();
          }}
        />
      )}
      <Column grow />
      <SheetFooter>
        <Button
          label={joinDetails([t('common.save'), showsCalories && kcal > 0 && formatKcal(kcal)])}
          isDisabled={isStrength && !hasExercises}
          onPress={saveWorkout}
        />
      </SheetFooter>
    </>
  );
}
