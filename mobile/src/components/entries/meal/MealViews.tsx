import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/fields/FormTextField';
import { Text } from '@/components/ui/Text';
import { isRecipe, readEatenShare, readYield } from '@/domain/entries/batches';
import { scaleNutrients, sumNutrients } from '@/domain/entries/nutrients';
import { useFormat } from '@/hooks/useFormat';
import { useTracking } from '@/hooks/useTracking';

import { BatchFields } from './BatchFields';
import { ItemList } from './ItemList';
import { MealTotals, TotalFields } from './MealTotals';
import type { MealFormApi } from './useMealFields';
import type { MealItemsApi } from './useMealItems';

interface ViewProps {
  form: MealFormApi;
  items: MealItemsApi;
  onAddFood(): void;
}

export function CaloriesView({ form: { control }, items, onAddFood }: ViewProps) {
  const { t } = useTranslation();

  function addFood(): void {
    items.keepTypedTotals();
    onAddFood();
  }

  return (
    <>
      <TotalFields control={control} hasMacros shouldFocus onChange={items.changeTotal} />
      <FormTextField
        control={control}
        name="query"
        label={t('entries.fields.description')}
        placeholder={t('entries.optional')}
      />
      <Button variant="text" tone="meal" icon="plus" label={t('foods.addFood')} onPress={addFood} />
    </>
  );
}

export function ItemsView({ form, items, isLogged, onAddFood }: ViewProps & { isLogged: boolean }) {
  const { control } = form;
  const { t } = useTranslation();
  const { calories: showsCalories } = useTracking();
  const { formatKcal } = useFormat();
  const [yieldUnit, makes, eaten, isKept] = useWatch({
    control,
    name: ['yieldUnit', 'makes', 'eaten', 'isKept'],
  });
  const texts = { yieldUnit, makes, eaten };
  const { drafts } = items;
  const totals = sumNutrients(drafts.map(({ item }) => item));
  // A recipe that logs nothing shows one serving, or 100 g.
  const referenceShare = (yieldUnit === 'g' ? 100 : 1) / (readYield(texts, yieldUnit) ?? Infinity);
  const eatenShare = isLogged ? readEatenShare(texts) : null;
  const nutrients = scaleNutrients(totals, eatenShare || referenceShare);
  const isWholeMeal = !isRecipe(texts) && eatenShare === 1;

  return (
    <>
      <ItemList items={items} onAddFood={onAddFood} />
      {(drafts.length > 1 || isKept || !isWholeMeal) && (
        <BatchFields control={control} isLogged={isLogged} />
      )}
      {showsCalories && !eatenShare && referenceShare > 0 && (
        <Text variant="label" tone="textMuted" align="center">
          {t(yieldUnit === 'g' ? 'savedFoods.kcalPer100g' : 'savedFoods.kcalPerServing', {
            kcal: formatKcal(nutrients.kcal),
          })}
        </Text>
      )}
      <MealTotals
        control={control}
        nutrients={nutrients}
        isEditable={isWholeMeal || (drafts.length === 1 && !isLogged)}
        shouldFocus={drafts.length === 1 && drafts[0]?.kcalText === ''}
        onChange={items.changeTotal}
      />
    </>
  );
}
