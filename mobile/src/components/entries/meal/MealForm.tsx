import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { bounds } from '@/api/generated/bounds';
import { toZonedDate } from '@/domain/dates';
import { inferMealType } from '@/domain/entries';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';

import { FormTextField } from '../../fields/FormTextField';
import { EntryFormLayout } from '../EntryFormLayout';
import { useEntryEditor, type EntryFormProps } from '../useEntryEditor';

const NEW_MEAL = {
  proteinG: 0,
  carbsG: 0,
  fatG: 0,
  sugarG: 0,
  fiberG: 0,
  items: [],
  photoId: null,
};

export function MealForm(props: EntryFormProps<'meals'>) {
  const { t } = useTranslation();
  const { buildNumberSchema, buildPastTimeSchema, buildTextSchema } = useFieldSchemas();
  const editor = useEntryEditor('meals', props);
  const schema = z.object({
    description: buildTextSchema(bounds.MealWrite.description),
    kcal: buildNumberSchema({
      ...bounds.MealWrite.kcal,
      isInteger: true,
      label: t('entries.fields.kcal'),
    }),
    at: buildPastTimeSchema(),
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      description: props.record?.description ?? '',
      kcal: String(props.record?.kcal ?? ''),
      at: editor.initialTime,
    },
  });

  const saveMeal = handleSubmit(({ at, ...values }) => {
    const mealType = inferMealType(toZonedDate(at, editor.timezone).getHours());
    const meal = props.record ?? { ...NEW_MEAL, mealType };
    const fields = {
      ...meal,
      ...editor.buildSharedFields(at),
      ...values,
      eatenAt: at.toISOString(),
    };
    return editor.saveEntry(fields, values.description);
  });

  return (
    <EntryFormLayout editor={editor} control={control} onSave={saveMeal}>
      <FormTextField control={control} name="description" label={t('entries.fields.description')} />
      <FormTextField
        control={control}
        name="kcal"
        label={t('entries.fields.kcal')}
        unit={t('units.kcal')}
        inputMode="numeric"
      />
    </EntryFormLayout>
  );
}
