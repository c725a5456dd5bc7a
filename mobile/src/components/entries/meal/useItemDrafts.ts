import { useTranslation } from 'react-i18next';

import { bounds } from '@/api/generated/bounds';
import { countPortions, scaleItem, type Food, type MealItem } from '@/domain/entries/mealItems';
import type { Nutrients } from '@/domain/entries/nutrients';
import { parseNumber } from '@/domain/numbers';
import { useAccount } from '@/hooks/useAccount';
import { useFieldSchemas, type NumberFieldRule } from '@/hooks/useFieldSchemas';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/services/services';

const GRAM_BOUNDS = bounds.MealItem.grams;
const GRAMS_PER_OUNCE = 28.349523125;
const MIN_AMOUNT = 0.1;
const MAX_UNWEIGHED_AMOUNT = 100;
const PORTION_STEP = 0.5;

/** What an item's amount counts: a household portion, grams or ounces. */
export interface AmountUnit {
  kind: 'portion' | 'weight';
  label: string;
  /** Null for an item of unknown weight, which has no other unit. */
  grams: number | null;
  step: number;
}

/** An item of the Meal form, with the text of its fields. */
export interface ItemDraft {
  key: string;
  /** The values for `amount`. */
  item: MealItem;
  units: AmountUnit[];
  unit: AmountUnit;
  /** The last valid value of `amountText`. */
  amount: number;
  amountText: string;
  kcalText: string;
}

/** Returns the operations on an `ItemDraft`. None of them changes its argument. */
export function useItemDrafts() {
  const { t } = useTranslation();
  const { formatInputNumber } = useFormat();
  const { buildNumberSchema } = useFieldSchemas();
  const { device } = useServices();
  const isImperial = useAccount((account) => account.units === 'imperial');
  const kcalRule = { ...bounds.MealWrite.kcal, isInteger: true, label: t('entries.fields.kcal') };
  const gram: AmountUnit = { kind: 'weight', label: t('foods.grams'), grams: 1, step: 10 };
  const ounce: AmountUnit = { ...gram, label: t('foods.ounces'), grams: GRAMS_PER_OUNCE, step: 1 };

  /** `portions` starts with `item.portion`. An item without a portion count is its own portion. */
  function createDraft(item: MealItem, portions: Food['portions'] = []): ItemDraft {
    const count = countPortions(item);
    const portion = (count && item.portion) || { label: t('foods.portion'), grams: item.grams };
    const unit: AmountUnit = { ...portion, kind: 'portion', step: PORTION_STEP };
    const units = [unit, ...portions.slice(1).map((other) => ({ ...unit, ...other }))];
    if (item.grams) units.push(...(isImperial ? [ounce, gram] : [gram]));
    const kcalText = formatInputNumber(item.kcal, 0);
    const amount = count ?? 1;
    const amountText = formatInputNumber(amount);
    return { key: device.createUuid(), item, units, unit, amount, amountText, kcalText };
  }

  function getAmountRule({ grams }: AmountUnit): NumberFieldRule {
    return {
      label: t('foods.amount'),
      minimum: Math.max(MIN_AMOUNT, grams ? GRAM_BOUNDS.minimum / grams : 0),
      maximum: grams ? Math.floor(GRAM_BOUNDS.maximum / grams) : MAX_UNWEIGHED_AMOUNT,
    };
  }

  function scaleDraft(draft: ItemDraft, factor: number): ItemDraft {
    const item = scaleItem(draft.item, factor);
    return { ...draft, item, kcalText: draft.kcalText && formatInputNumber(item.kcal, 0) };
  }

  function changeAmount(draft: ItemDraft, amountText: string): ItemDraft {
    const parsed = parseNumber(amountText, getAmountRule(draft.unit));
    if (parsed.status !== 'valid') return { ...draft, amountText };
    return { ...scaleDraft(draft, parsed.value / draft.amount), amount: parsed.value, amountText };
  }

  /** A weight unit keeps the item's weight; a portion starts at one. */
  function changeUnit(draft: ItemDraft, unit: AmountUnit): ItemDraft {
    if (!draft.item.grams || !unit.grams) return draft;
    const equivalentAmount = draft.item.grams / unit.grams;
    const amount = unit.kind === 'weight' ? equivalentAmount : 1;
    const amountText = formatInputNumber(amount);
    return { ...scaleDraft(draft, amount / equivalentAmount), unit, amount, amountText };
  }

  function overrideNutrients(draft: ItemDraft, nutrients: Partial<Nutrients>): ItemDraft {
    return { ...draft, item: { ...draft.item, ...nutrients, nutritionSource: 'stated' } };
  }

  function changeKcal(draft: ItemDraft, kcalText: string): ItemDraft {
    const parsed = parseNumber(kcalText, kcalRule);
    if (parsed.status !== 'valid') return { ...draft, kcalText };
    return { ...overrideNutrients(draft, { kcal: parsed.value }), kcalText };
  }

  function findErrors(draft: ItemDraft): { amount?: string; kcal?: string } {
    const findError = (text: string, rule: NumberFieldRule) =>
      buildNumberSchema(rule).safeParse(text).error?.issues[0]?.message;
    return {
      amount: findError(draft.amountText, getAmountRule(draft.unit)),
      kcal: findError(draft.kcalText, kcalRule),
    };
  }

  return {
    kcalRule,
    createDraft,
    getAmountRule,
    changeAmount,
    changeUnit,
    changeKcal,
    overrideNutrients,
    findErrors,
  };
}
