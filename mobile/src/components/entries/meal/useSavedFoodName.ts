import { useTranslation } from 'react-i18next';

import { bounds } from '@/api/generated/bounds';
import { MAX_SAVED_FOODS } from '@/api/generated/constants';
import { foldText } from '@/domain/text';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useRecords } from '@/hooks/useRecords';

/** Returns a builder of the name schema of the saved food `id`. Chat needs its name to be unique. */
export function useSavedFoodName(id?: string) {
  const { t } = useTranslation();
  const { buildTextSchema } = useFieldSchemas();
  const otherFoods = useRecords('savedFoods').filter((food) => food.id !== id);

  return (brand = '') =>
    buildTextSchema(bounds.SavedFoodWrite.name)
      .refine(
        () => otherFoods.length < MAX_SAVED_FOODS,
        t('errors.quota_exceeded', { limit: MAX_SAVED_FOODS }),
      )
      .refine(
        (name) =>
          !otherFoods.some(
            (food) => foldText((food.brand ?? '') + food.name) === foldText(brand + name),
          ),
        t('savedFoods.nameTaken'),
      );
}
