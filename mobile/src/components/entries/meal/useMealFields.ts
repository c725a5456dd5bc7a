import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, type Resolver, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { bounds } from '@/api/generated/bounds';
import type { Meal } from '@/api/types';
import {
  computeMaxEaten,
  isRecipe,
  MIN_EATEN_AMOUNT,
  readYield,
  YIELD_RULES,
  type BatchTexts,
  type YieldUnit,
} from '@/domain/entries/batches';
import type { MealItem } from '@/domain/entries/mealItems';
import { sumNutrients, type Nutrients } from '@/domain/entries/nutrients';
import type { SavedFoodFields } from '@/domain/entries/savedFoods';
import { useFieldSchemas, type NumberFieldRule } from '@/hooks/useFieldSchemas';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/services/services';

import { isKcalOmitted, useItemDrafts, type ItemDraft } from './useItemDrafts';
import { useSavedFoodName } from './useSavedFoodName';

export const MACROS = ['protein', 'carbs', 'fat'] as const;
export type MacroField = `${(typeof MACROS)[number]}G`;

interface MealInput extends BatchTexts, Record<'kcal' | MacroField, string> {
  /** The search text, which also names the item of a meal with only typed totals. */
  query: string;
  drafts: ItemDraft[];
  chosenMealType: Meal['mealType'] | null;
  at: Date;
  isKept: boolean;
  name: string;
}

export type MealValues = z.output<ReturnType<ReturnType<typeof useMealSchema>>>;
export type MealFormApi = UseFormReturn<MealInput, unknown, MealValues>;

interface MealFieldOptions {
  items: MealItem[];
  /** Defaults to the sum of `items`. */
  totals?: Nutrients;
  at: Date;
  mealType?: Meal['mealType'];
  savedFood?: SavedFoodFields;
  /** False in the form of a saved recipe, which logs nothing and is always kept. */
  isLogged: boolean;
  /** Allows "I ate" to be 0, to keep a recipe without logging it. */
  isNewEntry?: boolean;
}

const { maxLength } = bounds.MealWrite.description;

/** Returns a builder of the schema, whose bounds depend on the input. */
function useMealSchema(savedFoodId: string, { isLogged, isNewEntry }: MealFieldOptions) {
  const { t } = useTranslation();
  const { buildNumberSchema, buildOptionalNumberSchema, buildEntryTimeSchema } = useFieldSchemas();
  const { findErrors } = useItemDrafts();
  const buildNameSchema = useSavedFoodName(savedFoodId);
  const isDraftValid = (draft: ItemDraft) => !Object.values(findErrors(draft)).some(Boolean);

  /** Validates only the text of `unit`. A hidden field has no `rule`. */
  function buildUnitTextsSchema(unit: YieldUnit, rule: NumberFieldRule | false) {
    return z.custom<Record<YieldUnit, string>>().superRefine((texts, context) => {
      const message =
        rule && buildNumberSchema(rule).safeParse(texts[unit]).error?.issues[0]?.message;
      if (message) context.addIssue({ code: 'custom', path: [unit], message });
    });
  }

  return (input: MealInput) => {
    const { yieldUnit, isKept } = input;
    const hasItems = input.drafts.length > 0;
    const totalBounds = hasItems && isRecipe(input) ? bounds.Ingredient : bounds.MealWrite;
    const buildMacroSchema = (macro: (typeof MACROS)[number]) =>
      buildOptionalNumberSchema({
        ...totalBounds[`${macro}G`],
        label: t(`entries.fields.${macro}`),
      });
    const makesRule = { ...YIELD_RULES[yieldUnit], label: t('foods.amount') };
    const eatenRule = {
      label: t('foods.amount'),
      minimum: isKept && isNewEntry ? 0 : MIN_EATEN_AMOUNT,
      maximum: computeMaxEaten(
        input,
        input.drafts.map(({ item }) => item),
      ),
    };
    return z.object({
      query: z
        .string()
        .trim()
        .max(maxLength, t('validation.tooLong', { maxLength }))
        .refine((query) => !query || !hasItems, t('foods.unfinishedSearch')),
      drafts: z.array(z.custom<ItemDraft>().refine(isDraftValid)),
      kcal: hasOnlyOmittedKcal(input.drafts)
        ? z.string().transform(() => 0)
        : buildNumberSchema({
            ...totalBounds.kcal,
            isInteger: true,
            label: t('entries.fields.kcal'),
          }),
      proteinG: buildMacroSchema('protein'),
      carbsG: buildMacroSchema('carbs'),
      fatG: buildMacroSchema('fat'),
      chosenMealType: z.custom<MealInput['chosenMealType']>(),
      at: isLogged ? buildEntryTimeSchema() : z.date(),
      yieldUnit: z.custom<YieldUnit>(),
      makes: buildUnitTextsSchema(yieldUnit, hasItems && makesRule),
      eaten: buildUnitTextsSchema(yieldUnit, hasItems && isLogged && eatenRule),
      isKept: z.boolean(),
      name: hasItems && isKept ? buildNameSchema() : z.string(),
    });
  };
}

/** The fields that the Meal form and the form of a saved meal or recipe share. */
export function useMealFields(options: MealFieldOptions) {
  const { items, savedFood } = options;
  const { formatInputNumber } = useFormat();
  const { device } = useServices();
  const { createDraft } = useItemDrafts();
  const [savedFoodId] = useState(() => savedFood?.id ?? device.createUuid());
  const buildSchema = useMealSchema(savedFoodId, options);

  const [defaultValues] = useState((): MealInput => {
    const totals = options.totals ?? (items.length > 0 ? sumNutrients(items) : undefined);
    const drafts = items.map((item) => createDraft(item));
    return {
      query: '',
      drafts,
      kcal: hasOnlyOmittedKcal(drafts) ? '' : formatInputNumber(totals?.kcal, 0),
      proteinG: formatInputNumber(totals?.proteinG),
      carbsG: formatInputNumber(totals?.carbsG),
      fatG: formatInputNumber(totals?.fatG),
      chosenMealType: options.mealType ?? null,
      at: options.at,
      yieldUnit: savedFood?.cookedGrams && !savedFood.servingCount ? 'g' : 'serving',
      makes: {
        serving: formatInputNumber(savedFood?.servingCount ?? 1, 2),
        g: formatInputNumber(savedFood?.cookedGrams),
      },
      eaten: { serving: '1', g: '' },
      isKept: !options.isLogged,
      name: savedFood?.name ?? '',
    };
  });
  const resolver: Resolver<MealInput, unknown, MealValues> = (input, ...rest) =>
    zodResolver(buildSchema(input))(input, ...rest);
  const form = useForm({ resolver, defaultValues });

  /** The default of one serving is no yield once the recipe has a cooked weight. */
  function buildSavedFood(values: MealValues): SavedFoodFields {
    const servingCount = readYield(values, 'serving');
    const hasYield = isRecipe(values);
    const hasServings = values.yieldUnit === 'serving' || servingCount !== 1;
    return {
      id: savedFoodId,
      kind: hasYield ? 'recipe' : 'meal',
      name: values.name,
      brand: null,
      barcode: null,
      label: null,
      items: listDraftItems(values.drafts),
      servingCount: hasYield && hasServings ? servingCount : null,
      cookedGrams: readYield(values, 'g'),
    };
  }

  return { form, buildSavedFood };
}

/** The meal's Calories field is then that of its only item, and is empty too. */
function hasOnlyOmittedKcal(drafts: ItemDraft[]): boolean {
  return drafts.length === 1 && drafts.every(isKcalOmitted);
}

export function listDraftItems(drafts: ItemDraft[]): MealItem[] {
  return drafts.map(({ item }) => ({ ...item, name: item.name.trim() }));
}
