import { useTranslation } from 'react-i18next';

import { bounds } from '@/api/generated/bounds';
import {
  getItemKey,
  hasKnownKcal,
  markKcalKnown,
  scaleItem,
  type MealItem,
} from '@/domain/entries/mealItems';
import { applyStatedTotals } from '@/domain/entries/mealTotals';
import { parseNumber } from '@/domain/numbers';
import { useFieldSchemas, type NumberFieldRule } from '@/hooks/useFieldSchemas';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/services/services';

import { useAmountUnits, type AmountUnit } from './useAmountUnits';
import type { FoodChoice } from './useFoodChoices';

const GRAM_BOUNDS = bounds.MealItem.grams;
const MIN_AMOUNT = 0.1;
const MAX_UNWEIGHED_AMOUNT = 100;
const AMOUNT_FRACTION_DIGITS = 2;

/** An item of the Meal form, with the text of its fields. */
export interface ItemDraft {
  key: string;
  /** The picker's row that added the item. A saved meal adds several. */
  choice: Pick<FoodChoice, 'key' | 'savedFood' | 'isFromCatalog'>;
  /** The values for `amount`. */
  item: MealItem;
  /** `item` before its kcal were typed. Each keystroke scales this one, so a 0 loses no macros. */
  baseItem: MealItem;
  units: AmountUnit[];
  unit: AmountUnit;
  /** The last valid value of `amountText`. */
  amount: number;
  amountText: string;
  kcalText: string;
}

/** A food that was logged only by name can be saved with its kcal field still empty. */
export function isKcalOmitted({ item, kcalText }: ItemDraft): boolean {
  return !hasKnownKcal(item) && kcalText === '';
}

/** Returns the operations on an `ItemDraft`. None of them changes its argument. */
export function useItemDrafts() {
  const { t } = useTranslation();
  const { formatInputNumber } = useFormat();
  const { buildNumberSchema } = useFieldSchemas();
  const { device } = useServices();
  const { getEnteredAmount, listUnits } = useAmountUnits();
  const kcalRule = { ...bounds.Ingredient.kcal, isInteger: true, label: t('entries.fields.kcal') };

  function createDraft(item: MealItem, choice?: FoodChoice): ItemDraft {
    const { unit, amount } = getEnteredAmount(item);
    return {
      key: device.createUuid(),
      choice: choice ?? { key: getItemKey(item) },
      item,
      baseItem: item,
      units: listUnits(unit, choice?.portions ?? []),
      unit,
      amount,
      amountText: formatInputNumber(amount, AMOUNT_FRACTION_DIGITS),
      kcalText: hasKnownKcal(item) ? formatInputNumber(item.kcal, 0) : '',
    };
  }

  function getAmountRule({ grams }: AmountUnit): NumberFieldRule {
    return {
      label: t('foods.amount'),
      minimum: Math.max(MIN_AMOUNT, grams ? GRAM_BOUNDS.minimum / grams : 0),
      maximum: grams ? Math.floor(GRAM_BOUNDS.maximum / grams) : MAX_UNWEIGHED_AMOUNT,
    };
  }

  /** The kcal field of a manual item stays empty until the item has a value. */
  function replaceItem(draft: ItemDraft, item: MealItem): ItemDraft {
    const hasKcal = draft.kcalText !== '' || item.kcal > 0;
    return {
      ...draft,
      item,
      baseItem: item,
      kcalText: hasKcal ? formatInputNumber(item.kcal, 0) : '',
    };
  }

  function resizeDraft(
    draft: ItemDraft,
    unit: AmountUnit,
    amount: number,
    factor: number,
  ): ItemDraft {
    const quantity = { ...unit.quantity, amount };
    const item = { ...scaleItem(draft.item, factor), portion: unit.portion, quantity };
    return { ...replaceItem(draft, item), unit, amount };
  }

  function changeAmount(draft: ItemDraft, amountText: string): ItemDraft {
    const parsed = parseNumber(amountText, getAmountRule(draft.unit));
    if (parsed.status !== 'valid') return { ...draft, amountText };
    return {
      ...resizeDraft(draft, draft.unit, parsed.value, parsed.value / draft.amount),
      amountText,
    };
  }

  /** A unit of weight or volume keeps the item's weight; a portion starts at one. */
  function changeUnit(draft: ItemDraft, unit: AmountUnit): ItemDraft {
    if (!draft.item.grams || !unit.grams) return draft;
    const equivalentAmount = draft.item.grams / unit.grams;
    const amount = unit.kind === 'measure' ? equivalentAmount : 1;
    const amountText = formatInputNumber(amount);
    return { ...resizeDraft(draft, unit, amount, amount / equivalentAmount), amountText };
  }

  function changeKcal(draft: ItemDraft, kcalText: string): ItemDraft {
    const parsed = parseNumber(kcalText, kcalRule);
    if (parsed.status !== 'valid') return { ...draft, item: draft.baseItem, kcalText };
    const [item = draft.item] = applyStatedTotals([draft.baseItem], { kcal: parsed.value }, 'form');
    return { ...draft, item: markKcalKnown(item), kcalText };
  }

  function changeName(draft: ItemDraft, name: string): ItemDraft {
    return replaceItem(draft, { ...draft.item, name });
  }

  function findErrors(draft: ItemDraft): { name?: string; amount?: string; kcal?: string } {
    const findError = (text: string, rule: NumberFieldRule) =>
      buildNumberSchema(rule).safeParse(text).error?.issues[0]?.message;
    return {
      name: draft.item.name.trim() ? undefined : t('validation.required'),
      amount: findError(draft.amountText, getAmountRule(draft.unit)),
      kcal: isKcalOmitted(draft) ? undefined : findError(draft.kcalText, kcalRule),
    };
  }

  return {
    kcalRule,
    createDraft,
    replaceItem,
    changeAmount,
    changeUnit,
    changeKcal,
    changeName,
    findErrors,
  };
}
