import { DeleteButton } from '@/components/ui/DeleteButton';
import type { RecordFields } from '@/domain/records';
import { useWrites } from '@/hooks/useWrites';
import { closeSheet } from '@/stores/overlays';
import type { EditableCollection } from '@/sync/writes/writes';

/** Deletes the record that a sheet edits, closes the sheet and offers Undo. */
export function DeleteRecordButton<C extends EditableCollection>(props: {
  collection: C;
  record: RecordFields<C>;
}) {
  const { deleteWithUndo } = useWrites();

  async function deleteRecord(): Promise<void> {
    if (await deleteWithUndo(props.collection, props.record)) closeSheet();
  }

  return <DeleteButton onPress={deleteRecord} />;
}
