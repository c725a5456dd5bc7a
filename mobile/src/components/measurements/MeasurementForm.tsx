import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { bounds } from '@/api/generated/bounds';
import { FormTextField } from '@/components/ui/fields/FormTextField';
import { Text } from '@/components/ui/Text';
import type { LocalDate } from '@/domain/dates';
import {
  listMeasurementSamples,
  MEASUREMENT_NAMES,
  type Measurement,
  type MeasurementName,
} from '@/domain/measurements/measurements';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormat } from '@/hooks/useFormat';
import { useMeasureField } from '@/hooks/useMeasureField';
import { useRecords } from '@/hooks/useRecords';
import { openSheet } from '@/stores/overlays';

import { formatMeasurement, getMeasurementUnit } from './formatMeasurement';
import { DailyFormLayout } from '../daily/DailyFormLayout';
import { useDailyEditor } from '../daily/useDailyEditor';

/** `date` defaults to today. */
export function openMeasurementForm(date?: LocalDate): void {
  openSheet(<MeasurementForm initialDate={date} />);
}

function MeasurementForm({ initialDate }: { initialDate?: LocalDate }) {
  const { t } = useTranslation();
  const format = useFormat();
  const measurements = useRecords('measurements');
  const editor = useDailyEditor('measurements', { initialDate });
  const { id, date, record } = editor;
  const fields = {
    waistCm: useMeasurementField('waistCm', record),
    hipsCm: useMeasurementField('hipsCm', record),
    bodyFatPercent: useMeasurementField('bodyFatPercent', record),
  };
  const { waistCm, hipsCm, bodyFatPercent } = fields;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(
      z.object({
        waistCm: waistCm.schema,
        hipsCm: hipsCm.schema,
        bodyFatPercent: bodyFatPercent.schema,
      }),
    ),
    values: {
      waistCm: waistCm.initialText,
      hipsCm: hipsCm.initialText,
      bodyFatPercent: bodyFatPercent.initialText,
    },
    resetOptions: { keepDirtyValues: true },
  });
  const isDirty = Object.keys(formState.dirtyFields).length > 0;
  useDiscardGuard(isDirty);

  const saveMeasurement = handleSubmit((values) => {
    const isEmpty = MEASUREMENT_NAMES.every((name) => values[name] === null);
    return editor.saveFields(isEmpty ? null : { id, date, ...values });
  });

  function getPlaceholder(name: MeasurementName): string | undefined {
    const last = listMeasurementSamples(measurements, name, { end: date }).at(-1);
    if (!last) return undefined;
    return t('measurements.lastValue', {
      value: formatMeasurement(name, last.value, { t, format }),
    });
  }

  return (
    <DailyFormLayout
      editor={editor}
      title={t('entries.types.measurements')}
      area="weight"
      emptyMessage={isDirty ? undefined : t('measurements.nothingTyped')}
      onSave={saveMeasurement}
    >
      {MEASUREMENT_NAMES.map((name, index) => (
        <FormTextField
          key={name}
          control={control}
          name={name}
          label={fields[name].rule.label}
          unit={fields[name].rule.unit}
          placeholder={getPlaceholder(name)}
          inputMode="decimal"
          autoFocus={index === 0 && !record}
        />
      ))}
      <Text variant="caption" tone="textMuted">
        {t('measurements.hint')}
      </Text>
    </DailyFormLayout>
  );
}

/** The result's `schema` gives the metric value, or null for an empty field. */
function useMeasurementField(name: MeasurementName, record: Measurement | undefined) {
  const { t } = useTranslation();
  const { lengthUnit } = useFormat();
  const { buildOptionalNumberSchema } = useFieldSchemas();
  const { rule, initialText, toMetric } = useMeasureField({
    label: t(`measurements.${name}`),
    unit: getMeasurementUnit(name, lengthUnit),
    metricRange: bounds.MeasurementWrite[name],
    metricValue: record?.[name],
    fractionDigits: 1,
  });
  const schema = buildOptionalNumberSchema(rule).transform((value) =>
    value === null ? null : toMetric(value),
  );
  return { rule, initialText, schema };
}
