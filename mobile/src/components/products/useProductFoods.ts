import type { Schemas } from '@/api/types';
import { useFoodActions } from '@/components/entries/meal/foodActions';
import { useSavedFoodName } from '@/components/entries/meal/useSavedFoodName';
import type { SavedFoodFields } from '@/domain/entries/savedFoods';
import { useRecords } from '@/hooks/useRecords';
import { useWrites } from '@/hooks/useWrites';
import { useServices } from '@/services/services';

export type Product = Schemas['ProductRead'];

export function convertProductToFood(product: Product, id: string): SavedFoodFields {
  return { ...product, id, kind: 'food', items: [], servingCount: null, cookedGrams: null };
}

/** A chosen product becomes a saved food, so that it works offline and chat knows its name. */
export function useProductFoods() {
  const { device } = useServices();
  const { saveRecord } = useWrites();
  const { showLabelForm } = useFoodActions();
  const savedFoods = useRecords('savedFoods');
  const buildNameSchema = useSavedFoodName();

  function findSavedFood(barcode: string): SavedFoodFields | undefined {
    return savedFoods.find((food) => food.barcode === barcode);
  }

  /** Resolves to undefined if the write failed, or if the label form must ask for another name. */
  async function saveProduct(product: Product): Promise<SavedFoodFields | undefined> {
    const savedFood = findSavedFood(product.barcode);
    if (savedFood) return savedFood;
    if (!buildNameSchema(product.brand ?? '').safeParse(product.name).success) {
      showLabelForm(product);
      return undefined;
    }
    const food = convertProductToFood(product, device.createUuid());
    return (await saveRecord('savedFoods', food)) ? food : undefined;
  }

  return { findSavedFood, saveProduct };
}
