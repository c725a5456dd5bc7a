import { useRef, useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { bounds } from '@/api/generated/bounds';
import type { Meal } from '@/api/types';
import { buildManualItem, type Food, type MealItem } from '@/domain/entries/mealItems';
import { applyStatedTotals } from '@/domain/entries/mealTotals';
import { sumNutrients, type Nutrients } from '@/domain/entries/nutrients';
import { parseNumber } from '@/domain/numbers';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/services/services';

import { useItemDrafts, type ItemDraft } from './useItemDrafts';
import { MACROS, type MacroField, type MealFormApi } from './useMealForm';

/** The totals typed since the items last changed. Each keystroke scales `baseItems` anew. */
interface TotalsEdit {
  baseItems: MealItem[];
  totals: Partial<Nutrients>;
}

/** Keeps a meal's totals equal to its items: either one recomputes the other. */
export function useMealItems({ control, setValue }: MealFormApi, entrySource: Meal['source']) {
  const { t } = useTranslation();
  const { formatInputNumber } = useFormat();
  const { haptics } = useServices();
  const { kcalRule, createDraft, replaceItem } = useItemDrafts();
  const drafts = useWatch({ control, name: 'drafts' });
  const [expandedKey, setExpandedKey] = useState(findOnlyDraft(drafts)?.key);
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

    const items = applyStatedTotals(baseItems, totals, entrySource);
    const nextDrafts = drafts.map((draft, index) => replaceItem(draft, items[index] ?? draft.item));
    const onlyDraft = field === 'kcal' && findOnlyDraft(nextDrafts);
    setValue('drafts', onlyDraft ? [{ ...onlyDraft, kcalText: text }] : nextDrafts, options);
    showTotals(nextDrafts, totals);
  }

  /** Returns the totals that were typed before the meal had any item, as an item. */
  function findTypedDraft(name: string): ItemDraft | undefined {
    const totals = totalsEdit.current?.totals;
    if (drafts.length > 0 || !totals?.kcal) return undefined;
    return createDraft(buildManualItem(name, totals));
  }

  function addDraft(earlierDrafts: ItemDraft[], draft: ItemDraft): void {
    haptics.playTap();
    Keyboard.dismiss();
    setValue('query', '', options);
    setDrafts([...earlierDrafts, draft]);
    setExpandedKey(draft.key);
  }

  return {
    drafts,
    expandedKey,
    isSubmitted,
    changeTotal,
    toggleDraft: (key: string) => setExpandedKey(key === expandedKey ? undefined : key),
    removeDraft: (key: string) => setDrafts(drafts.filter((draft) => draft.key !== key)),
    replaceDraft: (next: ItemDraft) =>
      setDrafts(drafts.map((draft) => (draft.key === next.key ? next : draft))),

    addItem(item: MealItem, portions?: Food['portions']): void {
      const typedDraft = findTypedDraft(t('foods.unnamedMeal'));
      addDraft(typedDraft ? [typedDraft] : drafts, createDraft(item, portions));
    },

    addManualItem(name: string): void {
      addDraft(
        drafts,
        findTypedDraft(name) ?? { ...createDraft(buildManualItem(name)), kcalText: '' },
      );
    },
  };
}

function findOnlyDraft(drafts: ItemDraft[]): ItemDraft | undefined {
  return drafts.length === 1 ? drafts[0] : undefined;
}
