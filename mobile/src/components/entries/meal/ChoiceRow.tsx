import { useTranslation } from 'react-i18next';

import { hasKnownKcal } from '@/domain/entries/mealItems';
import { sumNutrients } from '@/domain/entries/nutrients';
import { joinDetails } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';
import { useTracking } from '@/hooks/useTracking';

import { FoodRow, RowAction } from './FoodRow';
import type { FoodChoice } from './useFoodChoices';

interface ChoiceRowProps {
  choice: FoodChoice;
  isSelected?: boolean;
  /** Opens the amount, after adding the food if it is not selected. */
  onOpen(choice: FoodChoice): void;
  onToggle(choice: FoodChoice): void;
}

export function ChoiceRow({ choice, isSelected = false, onOpen, onToggle }: ChoiceRowProps) {
  const { t } = useTranslation();
  const { calories: showsCalories } = useTracking();
  const { formatGrams } = useFormat();
  const { kcal, proteinG } = sumNutrients(choice.items);
  const protein =
    showsCalories && proteinG >= 0.5 && t('foods.proteinAmount', { amount: formatGrams(proteinG) });
  return (
    <FoodRow
      name={choice.name}
      details={joinDetails([choice.amountText, protein])}
      kcal={choice.items.some(hasKnownKcal) ? kcal : undefined}
      isSaved={choice.savedFood !== undefined}
      onPress={() => onOpen(choice)}
      action={
        <RowAction
          role="checkbox"
          aria-label={choice.name}
          aria-checked={isSelected}
          icon={isSelected ? 'check' : 'plus'}
          onPress={() => onToggle(choice)}
        />
      }
    />
  );
}
