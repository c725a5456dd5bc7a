import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { convertFoodToItem, type Food, type MealItem } from '@/domain/entries/mealItems';
import { foldText, joinDetails } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';
import { sizes } from '@/theme/tokens';

import { FoodRow } from './FoodRow';
import { useFoodSearch } from './useFoodSearch';

const MAX_RECENT_MATCHES = 2;
const INITIAL_FOOD_COUNT = 4;

interface FoodResultsProps {
  query: string;
  recentItems: MealItem[];
  onAddItem(item: MealItem, portions?: Food['portions']): void;
  onAddManualItem(name: string): void;
}

/** Matching recent items, then catalog foods, then manual entry. Only the catalog needs the network. */
export function FoodResults({ query, recentItems, onAddItem, onAddManualItem }: FoodResultsProps) {
  const { t } = useTranslation();
  const search = useFoodSearch(query);
  const [expandedQuery, setExpandedQuery] = useState<string>();
  const foods = search.data ?? [];
  const visibleFoods = query === expandedQuery ? foods : foods.slice(0, INITIAL_FOOD_COUNT);
  const recentMatches = recentItems
    .filter((item) => foldText(item.name).includes(foldText(query)))
    .slice(0, MAX_RECENT_MATCHES + (search.isError ? INITIAL_FOOD_COUNT : 0));
  const hasNoMatch = search.isSuccess && foods.length + recentMatches.length === 0;

  return (
    <>
      <Section>
        {recentMatches.map((item) => (
          <ResultRow
            key={item.name}
            item={item}
            label={t('foods.recent')}
            onPress={() => onAddItem(item)}
          />
        ))}
        {search.isPending && <Skeleton height={sizes.touchTarget} />}
        {visibleFoods.map((food) => {
          const item = convertFoodToItem(food);
          return (
            <ResultRow
              key={food.id}
              item={item}
              label={food.portions[0]?.label}
              onPress={() => onAddItem(item, food.portions)}
            />
          );
        })}
        {visibleFoods.length < foods.length && (
          <Button
            variant="text"
            tone="meal"
            label={t('foods.showMore')}
            onPress={() => setExpandedQuery(query)}
          />
        )}
        <FoodRow
          name={t('foods.addManually', { name: query })}
          details={t(hasNoMatch ? 'foods.noMatch' : 'foods.manualHint')}
          icon="pencil-circle-outline"
          onPress={() => onAddManualItem(query)}
        />
      </Section>
      {search.isError && (
        <Notice
          icon="cloud-off-outline"
          area="weight"
          title={t('foods.searchFailed')}
          message={t('foods.searchFailedHint')}
        >
          <Button variant="text" tone="weight" label={t('common.retry')} onPress={search.refetch} />
        </Notice>
      )}
    </>
  );
}

function ResultRow({ item, label, onPress }: { item: MealItem; label?: string; onPress(): void }) {
  const { formatGrams } = useFormat();
  const details = joinDetails([label, item.grams !== null && formatGrams(item.grams)]);
  return (
    <FoodRow
      name={item.name}
      details={details}
      kcal={item.kcal}
      icon="plus-circle"
      onPress={onPress}
    />
  );
}
