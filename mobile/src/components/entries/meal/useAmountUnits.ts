import { useTranslation } from 'react-i18next';

import { GRAMS_PER_OUNCE } from '@/api/generated/constants';
import {
  countPortions,
  findMeasuredAmount,
  type Measure,
  type Quantity,
} from '@/domain/entries/itemQuantities';
import type { Food, MealItem } from '@/domain/entries/mealItems';
import { useAccount } from '@/hooks/useAccount';

import { MEASURE_KEYS } from './useItemText';

/** What an item's amount counts: a household portion, or a unit of weight or volume. */
export interface AmountUnit {
  kind: 'portion' | 'measure';
  label: string;
  /** Null for an item of unknown weight, which has no other unit. */
  grams: number | null;
  /** What an item stores to reopen in this unit. */
  portion: MealItem['portion'];
  quantity: Omit<Quantity, 'amount'>;
}

export function useAmountUnits() {
  const { t } = useTranslation();
  const isImperial = useAccount((account) => account.units === 'imperial');

  function buildPortionUnit(portion: MealItem['portion']): AmountUnit {
    return {
      kind: 'portion',
      label: portion?.label ?? t('foods.portion'),
      grams: portion?.grams ?? null,
      portion,
      quantity: { unit: null, size: null },
    };
  }

  function buildMeasureUnit(measure: Measure, grams: number): AmountUnit {
    const quantity = { unit: measure, size: null };
    return { kind: 'measure', label: t(MEASURE_KEYS[measure]), grams, portion: null, quantity };
  }

  /** Returns the unit and the amount that `item` was entered in. The default is one of itself. */
  function getEnteredAmount(item: MealItem): { unit: AmountUnit; amount: number } {
    const measured = findMeasuredAmount(item);
    if (measured && item.grams) {
      const { amount, measure } = measured;
      return { unit: buildMeasureUnit(measure, item.grams / amount), amount };
    }
    const count = countPortions(item);
    const amount = count ?? 1;
    const unit = buildPortionUnit(count ? item.portion : null);
    const quantity = (count && item.quantity) || unit.quantity;
    return { unit: { ...unit, quantity, grams: item.grams && item.grams / amount }, amount };
  }

  /** Returns `enteredUnit`, then the other `portions` and the units of weight. */
  function listUnits(enteredUnit: AmountUnit, portions: Food['portions']): AmountUnit[] {
    if (enteredUnit.grams === null) return [enteredUnit];
    const ounces = isImperial ? [buildMeasureUnit('oz', GRAMS_PER_OUNCE)] : [];
    const units = [...portions.map(buildPortionUnit), ...ounces, buildMeasureUnit('g', 1)];
    return [enteredUnit, ...units.filter((unit) => unit.label !== enteredUnit.label)];
  }

  return { getEnteredAmount, listUnits };
}
