import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';

import { readData } from '@/api/client';
import { toFailure } from '@/api/errors';
import { useFoodActions } from '@/components/entries/meal/foodActions';
import { useAccountSession } from '@/hooks/useAuth';
import { useServices } from '@/services/services';

import { useProductFoods, type Product } from './useProductFoods';

/** Looks in the user's foods, then in the server's products, and then opens the label form. */
export function useBarcodeLookup() {
  const { api } = useAccountSession();
  const { haptics } = useServices();
  const { addSavedFood, showLabelForm } = useFoodActions();
  const { findSavedFood, saveProduct } = useProductFoods();
  // The camera can report a code several times before the next render.
  const isBusyRef = useRef(false);
  const request = useMutation({
    mutationFn: (barcode: string) =>
      readData(api.GET('/products/{barcode}', { params: { path: { barcode } } })),
  });

  async function addProduct(product: Product): Promise<void> {
    const food = await saveProduct(product);
    if (food) addSavedFood(food);
    else isBusyRef.current = false;
  }

  function lookUpBarcode(barcode: string): void {
    if (isBusyRef.current) return;
    isBusyRef.current = true;
    haptics.playSuccess();
    const savedFood = findSavedFood(barcode);
    if (savedFood) return addSavedFood(savedFood);
    // These callbacks do not run if the user has left the scanner.
    request.mutate(barcode, {
      onSuccess: (product) => void addProduct(product),
      onError(error) {
        if (toFailure(error).code === 'not_found') showLabelForm({ barcode });
        else isBusyRef.current = false;
      },
    });
  }

  return {
    lookUpBarcode,
    isPending: request.isPending,
    failedLookup: request.isError && {
      barcode: request.variables,
      failure: toFailure(request.error),
    },
    clearFailure: request.reset,
  };
}
