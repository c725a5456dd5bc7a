import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { bounds } from '@/api/generated/bounds';
import { Stepper } from '@/components/ui/fields/Stepper';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';

import { EntryFormLayout } from './EntryFormLayout';
import { useEntryEditor, type EntryFormProps } from './useEntryEditor';

export function WaterForm(props: EntryFormProps<'water'>) {
  const { t } = useTranslation();
  const { buildNumberSchema, buildEntryTimeSchema } = useFieldSchemas();
  const editor = useEntryEditor('water', props);
  const rule = {
    ...bounds.WaterWrite.glasses,
    isInteger: true,
    label: t('entries.fields.glasses'),
  };
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({ glasses: buildNumberSchema(rule), at: buildEntryTimeSchema() }),
    ),
    defaultValues: { glasses: String(props.record?.glasses ?? 1), at: editor.initialTime },
  });
  const { field, fieldState } = useController({ control, name: 'glasses' });

  const saveWater = handleSubmit(({ glasses, at }) =>
    editor.saveEntry(
      { ...editor.buildSharedFields(at), at: at.toISOString(), glasses },
      t('entries.types.water'),
    ),
  );

  return (
    <EntryFormLayout editor={editor} control={control} onSave={saveWater}>
      <Stepper
        rule={rule}
        step={1}
        startValue={1}
        value={field.value}
        error={fieldState.error?.message}
        onChange={field.onChange}
      />
    </EntryFormLayout>
  );
}
