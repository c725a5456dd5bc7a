import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { bounds } from '@/api/generated/bounds';
import { readEatenShare } from '@/domain/entries/batches';
import { parseNumber, sumBy } from '@/domain/numbers';
import { joinDetails } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';
import { useTracking } from '@/hooks/useTracking';

import type { MealFormApi } from './useMealFields';

/** Returns the text of the Save button, with the kcal that it logs. */
export function useSaveLabel(
  { control }: MealFormApi,
  { isLogged, hasFoodCount }: { isLogged: boolean; hasFoodCount: boolean },
): string {
  const { t } = useTranslation();
  const { calories: showsCalories } = useTracking();
  const { formatKcal } = useFormat();
  const [drafts, kcalText, yieldUnit, makes, eaten] = useWatch({
    control,
    name: ['drafts', 'kcal', 'yieldUnit', 'makes', 'eaten'],
  });

  function findKcal(): number | null {
    const total = parseNumber(kcalText, { ...bounds.Ingredient.kcal, isInteger: true });
    if (total.status !== 'valid') return null;
    if (drafts.length === 0) return total.value;
    const share = readEatenShare({ yieldUnit, makes, eaten });
    return share ? sumBy(drafts, ({ item }) => item.kcal) * share : null;
  }

  const kcal = isLogged && showsCalories ? findKcal() : null;
  const action = hasFoodCount ? t('foods.saveFoods', { count: drafts.length }) : t('common.save');
  return joinDetails([action, kcal !== null && formatKcal(kcal)]);
}
