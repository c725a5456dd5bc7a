import { DeleteButton } from '@/components/ui/DeleteButton';
import type { SavedFoodFields } from '@/domain/entries/savedFoods';
import { useWrites } from '@/hooks/useWrites';

/** Unlike `DeleteRecordButton`, leaves the sheet open for the meal around the step. */
export function DeleteFoodButton(props: { food: SavedFoodFields; onDeleted(): void }) {
  const { deleteWithUndo } = useWrites();
  return (
    <DeleteButton
      onPress={async () => (await deleteWithUndo('savedFoods', props.food)) && props.onDeleted()}
    />
  );
}
