import isDeepEqual from 'fast-deep-equal';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { bounds } from '@/api/generated/bounds';
import type { Meal } from '@/api/types';
import { toZonedDate } from '@/domain/dates';
import { readEatenShare, readYield } from '@/domain/entries/batches';
import { inferMealType } from '@/domain/entries/entries';
import {
  buildManualItem,
  describeItems,
  scaleItem,
  type MealItem,
} from '@/domain/entries/mealItems';
import { listFittedItems } from '@/domain/entries/mealTotals';
import { buildNutrients, roundNutrients, sumNutrients } from '@/domain/entries/nutrients';
import { listSavedFoodItems } from '@/domain/entries/savedFoods';
import { useRecord } from '@/hooks/useRecords';
import { useWrites } from '@/hooks/useWrites';
import { closeSheet, showToast } from '@/stores/overlays';

import { useEntryEditor, type EntryFormProps } from '../useEntryEditor';
import { listDraftItems, useMealFields, type MealValues } from './useMealFields';

export interface MealFormProps extends EntryFormProps<'meals'> {
  mealType?: Meal['mealType'];
  /** The items that a new meal starts with. */
  items?: MealItem[];
  initialView?: 'picker' | 'calories';
  /** A step to show first, such as the scanner. */
  initialStep?: ReactElement;
}

const { maxLength } = bounds.MealWrite.description;

export function useMealForm(props: MealFormProps) {
  const record = useMealWithCurrentPhoto(props.record);
  const { t } = useTranslation();
  const { saveRecord } = useWrites();
  const editor = useEntryEditor('meals', { ...props, record });
  const [storedItems] = useState(() => (record ? listFittedItems(record) : []));
  const { form, buildSavedFood } = useMealFields({
    items: props.items ?? storedItems,
    totals: record,
    at: editor.initialTime,
    mealType: record?.mealType ?? props.mealType,
    isLogged: true,
    isNewEntry: !record,
  });
  const [chosenMealType, at] = useWatch({ control: form.control, name: ['chosenMealType', 'at'] });
  const mealType = chosenMealType ?? inferMealType(toZonedDate(at, editor.timezone).getHours());

  function listEatenItems(values: MealValues, share: number): MealItem[] {
    const { drafts, query, yieldUnit: unit } = values;
    if (drafts.length === 0) return [buildManualItem(query || t('foods.unnamedMeal'), values)];
    const items = listDraftItems(drafts);
    if (!values.isKept) return share === 1 ? items : items.map((item) => scaleItem(item, share));
    const amount = Number((share * (readYield(values, unit) ?? 1)).toFixed(3));
    return listSavedFoodItems(buildSavedFood(values), t('savedFoods.oneServing'), { unit, amount });
  }

  function buildDescription(items: MealItem[]): string {
    const names = describeItems(items, maxLength);
    return record && names === describeItems(storedItems, maxLength) ? record.description : names;
  }

  /** A meal whose items are untouched keeps its stored values. */
  function buildNutritionFields(items: MealItem[], typedKcal?: number) {
    const totals = sumNutrients(items);
    return record && isDeepEqual(items, storedItems)
      ? { ...buildNutrients((nutrient) => record[nutrient]), items: record.items }
      : { ...roundNutrients(totals), kcal: typedKcal ?? Math.round(totals.kcal), items };
  }

  async function saveMeal(values: MealValues): Promise<void> {
    const isKept = values.isKept && values.drafts.length > 0;
    if (isKept && !(await saveRecord('savedFoods', buildSavedFood(values)))) return;
    const share = readEatenShare(values) ?? 1;
    if (isKept && share === 0) {
      closeSheet();
      showToast({ message: t('savedFoods.kept', { name: values.name }) });
      return;
    }
    const items = listEatenItems(values, share);
    const meal = {
      ...editor.buildSharedFields(values.at),
      eatenAt: values.at.toISOString(),
      mealType,
      description: isKept ? values.name : buildDescription(items),
      ...buildNutritionFields(items, share === 1 ? values.kcal : undefined),
      photoId: record?.photoId ?? null,
    };
    await editor.saveEntry(meal, meal.description);
  }

  return { editor, form, mealType, saveMeal };
}

/** Deleting a photo clears `photoId` without changing `updatedAt`, so no conflict reveals it. */
function useMealWithCurrentPhoto(meal: Meal | undefined): Meal | undefined {
  const storedMeal = useRecord('meals', meal?.id ?? '');
  return meal && storedMeal ? { ...meal, photoId: storedMeal.photoId } : meal;
}
