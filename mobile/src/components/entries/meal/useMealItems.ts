import { useRef, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { bounds } from '@/api/generated/bounds';
import type { Meal } from '@/api/types';
import {
  buildManualItem,
  buildNameOnlyItem,
  hasKnownKcal,
  markKcalKnown,
  type MealItem,
} from '@/domain/entries/mealItems';
import { applyStatedTotals } from '@/domain/entries/mealTotals';
import { sumNutrients, type Nutrients } from '@/domain/entries/nutrients';
import { parseNumber } from '@/domain/numbers';
import { useAccount } from '@/hooks/useAccount';
import { useFormat } from '@/hooks/useFormat';
import { useTracking } from '@/hooks/useTracking';
import { useServices } from '@/services/services';
import { showToast } from '@/stores/overlays';

import { useFoodChoices, type FoodChoice } from './useFoodChoices';
import { useItemDrafts, type ItemDraft } from './useItemDrafts';
import { MACROS, type MacroField, type MealFormApi } from './useMealFields';

export type MealItemsApi = ReturnType<typeof useMealItems>;

const { maxItems } = bounds.MealWrite.items;

/** The totals typed since the items last changed. Each keystroke scales `baseItems` anew. */
interface TotalsEdit {
  baseItems: MealItem[];
  totals: Partial<Nutrients>;
}

/** Keeps a meal's totals equal to its items: either one recomputes the other. */
export function useMealItems(form: MealFormApi, entrySource: Meal['source']) {
  const { control, getValues, setValue } = form;
  const { t } = useTranslation();
  const { calories: showsCalories } = useTracking();
  const { formatInputNumber } = useFormat();
  const { haptics } = useServices();
  const { kcalRule, changeUnit, createDraft, replaceItem } = useItemDrafts();
  const { buildSelectedChoice } = useFoodChoices();
  const isMetric = useAccount((account) => account.units === 'metric');
  const drafts = useWatch({ control, name: 'drafts' });
  const unknownKcalDraft = drafts.find(({ item }) => showsCalories && !hasKnownKcal(item));
  const [expandedKey, setExpandedKey] = useState((findOnlyDraft(drafts) ?? unknownKcalDraft)?.key);
  const [focusedKey, setFocusedKey] = useState(unknownKcalDraft?.key);
  const totalsEdit = useRef<TotalsEdit>(null);
  const { isSubmitted } = useFormState({ control });
  const options = { shouldDirty: true, shouldValidate: isSubmitted };

  function showTotals(nextDrafts: ItemDraft[], typedTotals: Partial<Nutrients> = {}): void {
    const totals = nextDrafts.length > 0 ? sumNutrients(nextDrafts.map(({ item }) => item)) : null;
    const kcalText = findOnlyDraft(nextDrafts)?.kcalText ?? formatInputNumber(totals?.kcal, 0);
    if (!('kcal' in typedTotals)) setValue('kcal', kcalText, options);
    for (const field of MACROS.map((macro): MacroField => `${macro}G`)) {
      if (!(field in typedTotals)) setValue(field, formatInputNumber(totals?.[field]), options);
    }
  }

  function setDrafts(nextDrafts: ItemDraft[]): void {
    totalsEdit.current = null;
    setValue('drafts', nextDrafts, options);
    showTotals(nextDrafts);
  }

  function changeTotal(field: 'kcal' | MacroField, text: string): void {
    setValue(field, text, options);
    const parsed =
      field === 'kcal'
        ? parseNumber(text, kcalRule)
        : parseNumber(text || '0', bounds.MealWrite[field]);
    const baseItems = totalsEdit.current?.baseItems ?? drafts.map(({ item }) => item);
    const value = parsed.status === 'valid' ? parsed.value : undefined;
    const totals = { ...totalsEdit.current?.totals, [field]: value };
    totalsEdit.current = { baseItems, totals };
    if (drafts.length === 0) return;

    const fittedItems = applyStatedTotals(baseItems, totals, entrySource);
    const items = totals.kcal === 0 ? fittedItems.map(markKcalKnown) : fittedItems;
    const nextDrafts = drafts.map((draft, index) => replaceItem(draft, items[index] ?? draft.item));
    const onlyDraft = field === 'kcal' && findOnlyDraft(nextDrafts);
    setValue('drafts', onlyDraft ? [{ ...onlyDraft, kcalText: text }] : nextDrafts, options);
    showTotals(nextDrafts, totals);
  }

  /** Returns false, and says why, if the meal has no room for `newDrafts`. */
  function addDrafts(newDrafts: ItemDraft[]): boolean {
    if (drafts.length + newDrafts.length > maxItems) {
      showToast({ message: t('foods.itemLimit', { maxItems }) });
      return false;
    }
    haptics.playTap();
    setValue('query', '', options);
    setDrafts([...drafts, ...newDrafts]);
    return true;
  }

  function createDrafts(choice: FoodChoice): ItemDraft[] {
    return choice.items.map((item) => createDraft(item, choice));
  }

  /** A catalog food opens as a weight, ready to be typed over, where grams are the usual unit. */
  function prepareAmount(draft: ItemDraft, choice: FoodChoice): ItemDraft {
    const gramUnit = draft.units.find((unit) => unit.quantity.unit === 'g');
    return choice.isFromCatalog && isMetric && gramUnit ? changeUnit(draft, gramUnit) : draft;
  }

  function expandDraft(draft: ItemDraft | undefined): void {
    setExpandedKey(draft?.key);
    setFocusedKey(draft?.key);
  }

  function listChoiceDrafts(key: string): ItemDraft[] {
    return drafts.filter(({ choice }) => choice.key === key);
  }

  return {
    drafts,
    expandedKey,
    focusedKey,
    isSubmitted,
    changeTotal,
    toggleDraft: (key: string) => {
      setExpandedKey(key === expandedKey ? undefined : key);
      setFocusedKey(undefined);
    },
    removeDraft: (key: string) => setDrafts(drafts.filter((draft) => draft.key !== key)),
    replaceDraft: (next: ItemDraft) =>
      setDrafts(drafts.map((draft) => (draft.key === next.key ? next : draft))),

    addChoice(choice: FoodChoice): void {
      if (addDrafts(createDrafts(choice))) expandDraft(undefined);
    },

    removeChoice: ({ key }: FoodChoice) =>
      setDrafts(drafts.filter(({ choice }) => choice.key !== key)),

    /** Expands the item of `choice`, after adding it unless the meal has it. */
    openChoice(choice: FoodChoice): void {
      const addedDrafts = choice.isFromCatalog ? [] : listChoiceDrafts(choice.key);
      if (addedDrafts.length > 0) {
        setValue('query', '', options);
        return expandDraft(findOnlyDraft(addedDrafts));
      }
      const newDrafts = createDrafts(choice).map((draft) => prepareAmount(draft, choice));
      if (addDrafts(newDrafts)) expandDraft(findOnlyDraft(newDrafts));
    },

    /** Returns one choice for each food of the meal, with its amount as edited. */
    listSelectedChoices: () =>
      [...new Map(drafts.map(({ choice }) => [choice.key, choice])).values()].map((choice) =>
        buildSelectedChoice(
          choice,
          listChoiceDrafts(choice.key).map(({ item }) => item),
        ),
      ),

    addManualItem(name: string): void {
      const draft = showsCalories
        ? { ...createDraft(buildManualItem(name)), kcalText: '' }
        : createDraft(buildNameOnlyItem(name));
      if (addDrafts([draft])) expandDraft(draft);
    },

    /** Turns the totals of "Calories only" into an item, so that further foods add to them. */
    keepTypedTotals(): void {
      const totals = totalsEdit.current?.totals;
      const name = getValues('query').trim() || t('foods.unnamedMeal');
      if (totals?.kcal) addDrafts([createDraft(buildManualItem(name, totals))]);
    },
  };
}

function findOnlyDraft(drafts: ItemDraft[]): ItemDraft | undefined {
  return drafts.length === 1 ? drafts[0] : undefined;
}
