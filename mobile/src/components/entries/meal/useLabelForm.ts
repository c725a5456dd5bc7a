import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { bounds } from '@/api/generated/bounds';
import { findLabelProblem } from '@/domain/entries/foodLabels';
import { buildNutrients, type Nutrient } from '@/domain/entries/nutrients';
import { getLabelGrams, type FoodLabel, type SavedFoodFields } from '@/domain/entries/savedFoods';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormat } from '@/hooks/useFormat';
import { useTracking } from '@/hooks/useTracking';
import { useWrites } from '@/hooks/useWrites';
import { useServices } from '@/services/services';

import { useSavedFoodName } from './useSavedFoodName';

export interface LabelValues {
  name?: string | null;
  brand?: string | null;
  barcode?: string | null;
  label?: { [Field in keyof FoodLabel]?: FoodLabel[Field] | null } | null;
  isFromPhoto?: boolean;
}

export interface LabelFormProps {
  /** The food to edit. Without it, the form creates one from `initialValues`. */
  food?: SavedFoodFields;
  initialValues?: LabelValues;
  onSaved(food: SavedFoodFields): void;
  onClose(): void;
}

export const NUTRIENT_LABEL_KEYS = {
  kcal: 'entries.fields.kcal',
  proteinG: 'entries.fields.protein',
  carbsG: 'entries.fields.carbs',
  fatG: 'entries.fields.fat',
  sugarG: 'savedFoods.sugar',
  fiberG: 'savedFoods.fiber',
  sodiumMg: 'savedFoods.sodium',
} as const satisfies Record<Nutrient, string>;

function useLabelSchema(id: string) {
  const { t } = useTranslation();
  const { formatGrams } = useFormat();
  const { buildNumberSchema, buildOptionalNumberSchema } = useFieldSchemas();
  const buildNameSchema = useSavedFoodName(id);
  const { maxLength } = bounds.SavedFoodWrite.brand;
  const optionalText = z.string().trim().max(maxLength, t('validation.tooLong', { maxLength }));
  const getRule = (field: Nutrient) => ({
    ...bounds.FoodLabel[field],
    label: t(NUTRIENT_LABEL_KEYS[field]),
  });

  const labelSchema = z
    .object({
      basis: z.custom<FoodLabel['basis']>(),
      servingName: optionalText.transform((text) => text || null),
      servingGrams: buildOptionalNumberSchema({
        ...bounds.FoodLabel.servingGrams,
        label: t('savedFoods.servingGrams'),
      }),
      kcal: buildNumberSchema(getRule('kcal')),
      proteinG: buildOptionalNumberSchema(getRule('proteinG')).transform((grams) => grams ?? 0),
      carbsG: buildOptionalNumberSchema(getRule('carbsG')).transform((grams) => grams ?? 0),
      fatG: buildOptionalNumberSchema(getRule('fatG')).transform((grams) => grams ?? 0),
      sugarG: buildOptionalNumberSchema(getRule('sugarG')),
      fiberG: buildOptionalNumberSchema(getRule('fiberG')),
      sodiumMg: buildOptionalNumberSchema(getRule('sodiumMg')),
    })
    .superRefine((label, context) => {
      const grams = getLabelGrams(label);
      const problem = findLabelProblem(
        buildNutrients((nutrient) => label[nutrient]),
        grams,
      );
      if (!problem) return;
      const message = t(`savedFoods.labelProblems.${problem.reason}`, {
        field: t(NUTRIENT_LABEL_KEYS[problem.field]),
        weight: formatGrams(grams ?? 0),
      });
      context.addIssue({ code: 'custom', path: [problem.field], message });
    });

  return z.object({ name: z.string().trim(), brand: optionalText, label: labelSchema }).superRefine(
    ({ name, brand }, context) => {
      const message = buildNameSchema(brand).safeParse(name).error?.issues[0]?.message;
      if (message) context.addIssue({ code: 'custom', path: ['name'], message });
    },
    // Also reports the name while another field is invalid.
    { when: () => true },
  );
}

export function useLabelForm({ food, initialValues, onSaved }: LabelFormProps) {
  const { formatInputNumber } = useFormat();
  const { calories: showsCalories } = useTracking();
  const { device } = useServices();
  const { saveEdit, saveRecord } = useWrites();
  const [id] = useState(() => food?.id ?? device.createUuid());
  const { name, brand, barcode = null, label } = food ?? initialValues ?? {};
  const [isFromPhoto, setIsFromPhoto] = useState(initialValues?.isFromPhoto ?? false);

  function formatLabel(values: LabelValues['label']) {
    const formatValue = (field: Nutrient | 'servingGrams') => formatInputNumber(values?.[field], 2);
    return {
      basis: values?.basis ?? 'per_100g',
      servingName: values?.servingName ?? '',
      servingGrams: formatValue('servingGrams'),
      // The field is required, so it needs a value while it is hidden.
      kcal: formatValue('kcal') || (showsCalories ? '' : '0'),
      proteinG: formatValue('proteinG'),
      carbsG: formatValue('carbsG'),
      fatG: formatValue('fatG'),
      sugarG: formatValue('sugarG'),
      fiberG: formatValue('fiberG'),
      sodiumMg: formatValue('sodiumMg'),
    };
  }

  const form = useForm({
    resolver: zodResolver(useLabelSchema(id)),
    defaultValues: { name: name ?? '', brand: brand ?? '', label: formatLabel(label) },
  });

  /** The photo's values replace the typed ones. A typed name or brand stays. */
  function fillFromPhoto(reading: LabelValues): void {
    const typed = form.getValues();
    const values = {
      name: typed.name || (reading.name ?? ''),
      brand: typed.brand || (reading.brand ?? ''),
      label: formatLabel(reading.label),
    };
    form.reset(values, { keepDefaultValues: true });
    setIsFromPhoto(true);
  }

  const saveFood = form.handleSubmit(async (values) => {
    const fields: SavedFoodFields = {
      ...values,
      id,
      kind: 'food',
      brand: values.brand || null,
      barcode,
      items: [],
      servingCount: null,
      cookedGrams: null,
    };
    const write = food ? saveEdit('savedFoods', food, fields) : saveRecord('savedFoods', fields);
    if (await write) onSaved(fields);
  });

  return { control: form.control, barcode, isFromPhoto, fillFromPhoto, saveFood };
}
