import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ChoiceRow } from '@/components/entries/meal/ChoiceRow';
import { RowList } from '@/components/entries/meal/RowList';
import { useFoodChoices, type FoodChoice } from '@/components/entries/meal/useFoodChoices';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';

import { ProductCredit } from './ProductCredit';
import { convertProductToFood, useProductFoods, type Product } from './useProductFoods';

interface ProductResultsProps {
  products: Product[];
  onOpen(choice: FoodChoice): void;
  onAdd(choice: FoodChoice): void;
}

export function ProductResults({ products, onOpen, onAdd }: ProductResultsProps) {
  const { t } = useTranslation();
  const { buildSavedChoice } = useFoodChoices();
  const { saveProduct } = useProductFoods();

  function renderProduct(product: Product) {
    const choice = buildSavedChoice(convertProductToFood(product, product.barcode));

    async function chooseProduct(onChosen: (choice: FoodChoice) => void): Promise<void> {
      const food = await saveProduct(product);
      if (food) onChosen(buildSavedChoice(food));
    }

    return (
      <ChoiceRow
        key={product.barcode}
        choice={{ ...choice, savedFood: undefined }}
        onOpen={() => chooseProduct(onOpen)}
        onToggle={() => chooseProduct(onAdd)}
      />
    );
  }

  return (
    <Column gap="sm">
      <Text variant="label" tone="textMuted" role="heading" style={styles.heading}>
        {t('products.title')}
      </Text>
      <RowList>{products.map(renderProduct)}</RowList>
      <ProductCredit />
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { marginLeft: spacing.xs } });
