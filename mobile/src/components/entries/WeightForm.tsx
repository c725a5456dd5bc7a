import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { bounds } from '@/api/generated/bounds';
import { DEFAULT_BODY_WEIGHT_KG } from '@/api/generated/constants';
import { Stepper } from '@/components/ui/fields/Stepper';
import { findLatestWeight } from '@/domain/entries/entries';
import { convertFromMetric } from '@/domain/units';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormat } from '@/hooks/useFormat';
import { useMeasureField } from '@/hooks/useMeasureField';
import { useRecords } from '@/hooks/useRecords';

import { EntryFormLayout } from './EntryFormLayout';
import { EntrySourceBadge } from './EntrySourceBadge';
import { useEntryEditor, type EntryFormProps } from './useEntryEditor';

export function WeightForm(props: EntryFormProps<'weights'>) {
  const { t } = useTranslation();
  const { weightUnit, formatWeight } = useFormat();
  const { buildNumberSchema, buildEntryTimeSchema } = useFieldSchemas();
  const editor = useEntryEditor('weights', props);
  const latestWeight = findLatestWeight(useRecords('weights'));
  const { rule, initialText, toMetric } = useMeasureField({
    label: t('entries.fields.weight'),
    unit: weightUnit,
    metricRange: bounds.WeightWrite.kg,
    metricValue: (props.record ?? latestWeight)?.kg,
    fractionDigits: 1,
  });
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({ weight: buildNumberSchema(rule), at: buildEntryTimeSchema() }),
    ),
    defaultValues: { weight: initialText, at: editor.initialTime },
  });
  const { field, fieldState } = useController({ control, name: 'weight' });

  const saveWeight = handleSubmit(({ weight, at }) => {
    const kg = toMetric(weight);
    const fields = { ...editor.buildSharedFields(at), at: at.toISOString(), kg };
    return editor.saveEntry(fields, formatWeight(kg));
  });

  return (
    <EntryFormLayout editor={editor} control={control} onSave={saveWeight}>
      <EntrySourceBadge source={editor.source} />
      <Stepper
        rule={rule}
        step={0.1}
        startValue={Math.round(convertFromMetric(DEFAULT_BODY_WEIGHT_KG, weightUnit))}
        value={field.value}
        error={fieldState.error?.message}
        autoFocus={!props.record}
        onChange={field.onChange}
      />
    </EntryFormLayout>
  );
}
