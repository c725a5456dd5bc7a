import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { bounds } from '@/api/generated/bounds';
import type { Meal } from '@/api/types';
import { toZonedDate } from '@/domain/dates';
import { inferMealType } from '@/domain/entries/entries';
import { describeItems, type MealItem } from '@/domain/entries/mealItems';
import { sumNutrients } from '@/domain/entries/nutrients';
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
      // The search text, which also names a meal that has no items.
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
  const [defaultValues] = useState(() => ({
    query: record?.items.length === 0 ? record.description : '',
    drafts: record?.items.map((item) => createDraft(item)) ?? [],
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

  function buildDescription(items: MealItem[], query: string): string {
    if (items.length === 0) return query || t('foods.unnamedMeal');
    const names = describeItems(items, maxLength);
    return record && names === describeItems(record.items, maxLength) ? record.description : names;
  }

  /** An untouched field keeps its unrounded stored value. */
  function resolveMacro(field: MacroField, typedValue: number | null): number {
    return record && form.getValues(field) === defaultValues[field]
      ? record[field]
      : (typedValue ?? 0);
  }

  const saveMeal = form.handleSubmit((values) => {
    const items = values.drafts.map((draft) => draft.item);
    const isUnitemised = record?.items.length === 0 && items.length === 0;
    const { sugarG, fiberG, sodiumMg } = isUnitemised ? record : sumNutrients(items);
    const meal = {
      ...editor.buildSharedFields(values.at),
      eatenAt: values.at.toISOString(),
      mealType,
      description: buildDescription(items, values.query),
      items,
      kcal: values.kcal,
      proteinG: resolveMacro('proteinG', values.proteinG),
      carbsG: resolveMacro('carbsG', values.carbsG),
      fatG: resolveMacro('fatG', values.fatG),
      sugarG,
      fiberG,
      sodiumMg,
      photoId: record?.photoId ?? null,
    };
    return editor.saveEntry(meal, meal.description);
  });

  return { editor, form, mealType, saveMeal };
}
