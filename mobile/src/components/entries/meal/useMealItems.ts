import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';

import { bounds } from '@/api/generated/bounds';
import { buildManualItem, type Food, type MealItem } from '@/domain/entries/mealItems';
import { sumNutrients } from '@/domain/entries/nutrients';
import { parseNumber } from '@/domain/numbers';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/services/services';

import { useItemDrafts, type ItemDraft } from './useItemDrafts';
import { MACROS, type MacroField, type MealFormApi } from './useMealForm';

/**
 * Keeps a meal's items and totals consistent. A change to the items recomputes the totals, and
 * a total typed for a one-item meal becomes that item's value.
 */
export function useMealItems({ control, setValue }: MealFormApi) {
  const { formatInputNumber } = useFormat();
  const { haptics } = useServices();
  const { createDraft, changeKcal, overrideNutrients } = useItemDrafts();
  const drafts = useWatch({ control, name: 'drafts' });
  const onlyDraft = findOnlyDraft(drafts);
  const [expandedKey, setExpandedKey] = useState(onlyDraft?.key);
  const { isSubmitted } = useFormState({ control });
  const options = { shouldDirty: true, shouldValidate: isSubmitted };

  function setDrafts(nextDrafts: ItemDraft[]): void {
    const totals = nextDrafts.length > 0 ? sumNutrients(nextDrafts.map(({ item }) => item)) : null;
    setValue('drafts', nextDrafts, options);
    const kcalText = findOnlyDraft(nextDrafts)?.kcalText ?? formatInputNumber(totals?.kcal, 0);
    setValue('kcal', kcalText, options);
    for (const macro of MACROS) {
      setValue(`${macro}G`, formatInputNumber(totals?.[`${macro}G`]), options);
    }
  }

  function addDraft(draft: ItemDraft): void {
    haptics.playTap();
    Keyboard.dismiss();
    setValue('query', '', options);
    setDrafts([...drafts, draft]);
    setExpandedKey(draft.key);
  }

  return {
    drafts,
    expandedKey,
    isSubmitted,
    addItem: (item: MealItem, portions?: Food['portions']) => addDraft(createDraft(item, portions)),
    addManualItem: (name: string) =>
      addDraft({ ...createDraft(buildManualItem(name)), kcalText: '' }),
    toggleDraft: (key: string) => setExpandedKey(key === expandedKey ? undefined : key),
    removeDraft: (key: string) => setDrafts(drafts.filter((draft) => draft.key !== key)),
    replaceDraft: (next: ItemDraft) =>
      setDrafts(drafts.map((draft) => (draft.key === next.key ? next : draft))),

    changeTotalKcal(text: string): void {
      setValue('kcal', text, options);
      if (onlyDraft) setValue('drafts', [changeKcal(onlyDraft, text)], options);
    },

    changeTotalMacro(field: MacroField, text: string): void {
      setValue(field, text, options);
      const parsed = parseNumber(text || '0', bounds.MealWrite[field]);
      if (onlyDraft && parsed.status === 'valid') {
        setValue('drafts', [overrideNutrients(onlyDraft, { [field]: parsed.value })], options);
      }
    },
  };
}

function findOnlyDraft(drafts: ItemDraft[]): ItemDraft | undefined {
  return drafts.length === 1 ? drafts[0] : undefined;
}
