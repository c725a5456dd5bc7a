import { zodResolver } from '@hookform/resolvers/zod';
import isDeepEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { bounds } from '@/api/generated/bounds';
import type { Meal } from '@/api/types';
import { toZonedDate } from '@/domain/dates';
import { inferMealType } from '@/domain/entries/entries';
import { buildManualItem, describeItems, type MealItem } from '@/domain/entries/mealItems';
import { listMealItems } from '@/domain/entries/mealTotals';
import { buildNutrients, sumNutrients } from '@/domain/entries/nutrients';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormat } from '@/hooks/useFormat';

import { useEntryEditor, type EntryFormProps } from '../useEntryEditor';
import { useItemDrafts, type ItemDraft } from './useItemDrafts';

export const MACROS = ['protein', 'carbs', 'fat'] as const;
export type MacroField = `${(typeof MACROS)[number]}G`;
export type MealFormApi = ReturnType<typeof useMealForm>['form'];

const { maxLength } = bounds.MealWrite.description;

function useMealSchema() {
  const { t } = useTranslation();
  const { buildNumberSchema, buildOptionalNumberSchema, buildEntryTimeSchema } = useFieldSchemas();
  const { kcalRule, findErrors } = useItemDrafts();
  const buildMacroSchema = (macro: (typeof MACROS)[number]) =>
    buildOptionalNumberSchema({
      ...bounds.MealWrite[`${macro}G`],
      label: t(`entries.fields.${macro}`),
    });
  const isDraftValid = (draft: ItemDraft) => !Object.values(findErrors(draft)).some(Boolean);
  return z
    .object({
      // The search text, which also names the item of a meal with only typed totals.
      query: z.string().trim().max(maxLength, t('validation.tooLong', { maxLength })),
      drafts: z.array(z.custom<ItemDraft>().refine(isDraftValid)),
      kcal: buildNumberSchema(kcalRule),
      proteinG: buildMacroSchema('protein'),
      carbsG: buildMacroSchema('carbs'),
      fatG: buildMacroSchema('fat'),
      chosenMealType: z.custom<Meal['mealType'] | null>(),
      at: buildEntryTimeSchema(),
    })
    .refine(({ query, drafts }) => !query || drafts.length === 0, {
      path: ['query'],
      message: t('foods.unfinishedSearch'),
    });
}

export function useMealForm(props: EntryFormProps<'meals'>) {
  const { record } = props;
  const { t } = useTranslation();
  const { formatInputNumber } = useFormat();
  const { createDraft } = useItemDrafts();
  const editor = useEntryEditor('meals', props);
  const [storedItems] = useState(() => (record ? listMealItems(record) : []));
  const [defaultValues] = useState(() => ({
    query: '',
    drafts: storedItems.map((item) => createDraft(item)),
    kcal: formatInputNumber(record?.kcal),
    proteinG: formatInputNumber(record?.proteinG),
    carbsG: formatInputNumber(record?.carbsG),
    fatG: formatInputNumber(record?.fatG),
    chosenMealType: record?.mealType ?? null,
    at: editor.initialTime,
  }));
  const form = useForm({ resolver: zodResolver(useMealSchema()), defaultValues });
  const [chosenMealType, at] = useWatch({ control: form.control, name: ['chosenMealType', 'at'] });
  const mealType = chosenMealType ?? inferMealType(toZonedDate(at, editor.timezone).getHours());

  function buildDescription(items: MealItem[]): string {
    const names = describeItems(items, maxLength);
    return record && names === describeItems(storedItems, maxLength) ? record.description : names;
  }

  /** A meal whose items are untouched keeps its stored values. */
  function buildNutritionFields(items: MealItem[], kcal: number) {
    return record && isDeepEqual(items, storedItems)
      ? { ...buildNutrients((nutrient) => record[nutrient]), items: record.items }
      : { ...sumNutrients(items), kcal, items };
  }

  const saveMeal = form.handleSubmit((values) => {
    const { drafts, query } = values;
    const items =
      drafts.length > 0
        ? drafts.map(({ item }) => ({ ...item, name: item.name.trim() }))
        : [buildManualItem(query || t('foods.unnamedMeal'), values)];
    const meal = {
      ...editor.buildSharedFields(values.at),
      eatenAt: values.at.toISOString(),
      mealType,
      description: buildDescription(items),
      ...buildNutritionFields(items, values.kcal),
      photoId: record?.photoId ?? null,
    };
    return editor.saveEntry(meal, meal.description);
  });

  return { editor, form, mealType, saveMeal };
}
