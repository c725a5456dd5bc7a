import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { readData } from '@/api/client';
import { findServing, getSavedFoodId } from '@/domain/entries/savedFoods';
import { useAccount } from '@/hooks/useAccount';
import { useAccountSession } from '@/hooks/useAuth';
import { useRecords } from '@/hooks/useRecords';

import { useAmountUnits, type AmountUnit } from './useAmountUnits';
import type { ItemDraft } from './useItemDrafts';

/**
 * Returns the units that `draft` can be counted in. A stored item holds only the portion that it
 * was entered in, so its food's other portions are looked up once the editor `isExpanded`.
 */
export function useDraftUnits(draft: ItemDraft, isExpanded: boolean): AmountUnit[] {
  const { t } = useTranslation();
  const { api } = useAccountSession();
  const { listUnits } = useAmountUnits();
  const locale = useAccount((account) => account.locale);
  const foodId = draft.item.foodId ?? '';
  const savedFood = useRecords('savedFoods').find((food) => getSavedFoodId(food) === foodId);
  const { data: catalogPortions = [] } = useQuery({
    queryKey: ['catalog', 'portions', locale, foodId],
    queryFn: () => readData(api.GET('/foods/portions', { params: { query: { foodId, locale } } })),
    enabled: isExpanded && foodId !== '' && !savedFood && !draft.choice.isFromCatalog,
  });

  const serving = savedFood && findServing(savedFood, t('savedFoods.oneServing'));
  const portions = serving ? [serving] : catalogPortions;
  const [enteredUnit = draft.unit] = draft.units;
  return portions.length > 0 ? listUnits(enteredUnit, portions) : draft.units;
}
