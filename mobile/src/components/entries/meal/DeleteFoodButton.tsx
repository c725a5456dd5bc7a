import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import type { SavedFoodFields } from '@/domain/entries/savedFoods';
import { useWrites } from '@/hooks/useWrites';

/** Unlike `DeleteRecordButton`, leaves the sheet open for the meal around the step. */
export function DeleteFoodButton(props: { food: SavedFoodFields; onDeleted(): void }) {
  const { t } = useTranslation();
  const { deleteWithUndo } = useWrites();
  return (
    <IconButton
      icon="trash-can-outline"
      label={t('common.delete')}
      tone="danger"
      onPress={async () => (await deleteWithUndo('savedFoods', props.food)) && props.onDeleted()}
    />
  );
}
