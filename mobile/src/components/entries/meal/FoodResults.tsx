import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ProductResults } from '@/components/products/ProductResults';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Food } from '@/domain/entries/mealItems';
import { foldText } from '@/domain/text';
import { useTracking } from '@/hooks/useTracking';
import { sizes, spacing } from '@/theme/tokens';

import { ChoiceRow } from './ChoiceRow';
import { FoodRow } from './FoodRow';
import { RowList } from './RowList';
import { useFoodChoices, type FoodChoice } from './useFoodChoices';
import { useFoodSearch } from './useFoodSearch';

const INITIAL_OWN_COUNT = 3;
const INITIAL_FOOD_COUNT = 5;
const INITIAL_PRODUCT_COUNT = 3;

interface FoodResultsProps {
  query: string;
  /** The saved and recent foods, which need no network. */
  ownChoices: FoodChoice[];
  onOpen(choice: FoodChoice): void;
  onAdd(choice: FoodChoice): void;
  onAddManualItem(name: string): void;
}

/** The user's own matching foods, the catalog's, products, weak matches, and manual entry. */
export function FoodResults({ query, ownChoices, ...actions }: FoodResultsProps) {
  const { t } = useTranslation();
  const { calories: showsCalories } = useTracking();
  const { buildCatalogChoice } = useFoodChoices();
  const search = useFoodSearch(query);
  const [expandedQuery, setExpandedQuery] = useState<string>();
  const isExpanded = query === expandedQuery;
  const ownMatches = ownChoices.filter((choice) => matchesQuery(choice, query));
  const results = search.data ?? [];
  const foods = results.filter((food) => !food.product);
  const products = results
    .flatMap((food) => food.product ?? [])
    .filter(({ barcode }) => !ownMatches.some((choice) => choice.savedFood?.barcode === barcode));
  const visibleOwn = isExpanded ? ownMatches : ownMatches.slice(0, INITIAL_OWN_COUNT);
  const visibleFoods = isExpanded ? foods : foods.slice(0, INITIAL_FOOD_COUNT);
  const visibleProducts = isExpanded ? products : products.slice(0, INITIAL_PRODUCT_COUNT);
  const visibleCount = visibleOwn.length + visibleFoods.length + visibleProducts.length;
  const matches = visibleFoods.filter((food) => !food.isApproximate);
  const suggestions = visibleFoods.filter((food) => food.isApproximate);
  const hasMatch = visibleOwn.length + matches.length > 0;
  const isUnmatched = search.isSuccess && !hasMatch && products.length === 0;
  const manualHintKey = isUnmatched ? 'foods.noMatch' : 'foods.manualHint';

  const renderChoice = (choice: FoodChoice, key = choice.key) => (
    <ChoiceRow key={key} choice={choice} onOpen={actions.onOpen} onToggle={actions.onAdd} />
  );
  const renderFood = (food: Food) => renderChoice(buildCatalogChoice(food), `catalog:${food.id}`);

  return (
    <>
      {(hasMatch || search.isPending) && (
        <RowList>
          {visibleOwn.map((choice) => renderChoice(choice))}
          {matches.map(renderFood)}
          {search.isPending && (
            <Column style={styles.skeleton}>
              <Skeleton height={sizes.compactControl} />
            </Column>
          )}
        </RowList>
      )}
      {products.length > 0 && (
        <ProductResults products={visibleProducts} onOpen={actions.onOpen} onAdd={actions.onAdd} />
      )}
      {suggestions.length > 0 && (
        <Column gap="sm">
          <Text variant="label" tone="textMuted" role="heading" style={styles.heading}>
            {t('foods.didYouMean')}
          </Text>
          <RowList>{suggestions.map(renderFood)}</RowList>
        </Column>
      )}
      {visibleCount < ownMatches.length + foods.length + products.length && (
        <Button
          variant="text"
          tone="meal"
          label={t('foods.showMore')}
          onPress={() => setExpandedQuery(query)}
        />
      )}
      {search.isError && (
        <Notice
          icon="cloud-off-outline"
          area="weight"
          title={t('foods.searchFailed')}
          message={t(showsCalories ? 'foods.searchFailedHint' : 'tracking.searchFailedHint')}
          link={{ label: t('common.retry'), onPress: search.refetch }}
        />
      )}
      <RowList>
        <FoodRow
          name={t('foods.addManually', { name: query })}
          details={t(showsCalories ? manualHintKey : 'tracking.addByName')}
          onPress={() => actions.onAddManualItem(query)}
        />
      </RowList>
    </>
  );
}

/** Every word of `query` must occur in the name or the brand, in any order. */
function matchesQuery({ name, savedFood }: FoodChoice, query: string): boolean {
  const text = foldText(`${savedFood?.brand ?? ''} ${name}`);
  return query.split(/\s+/).every((word) => text.includes(foldText(word)));
}

const styles = StyleSheet.create({
  heading: { marginLeft: spacing.xs },
  skeleton: { paddingVertical: spacing.sm },
});
