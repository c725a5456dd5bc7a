import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { bounds } from '@/api/generated/bounds';
import { ScanButton } from '@/components/products/ScanButton';
import { ScannerStep } from '@/components/products/ScannerStep';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { SavedFoodFields } from '@/domain/entries/savedFoods';

import { useFoodActions } from './foodActions';
import { FoodList } from './FoodList';
import { FoodResults } from './FoodResults';
import { FoodSearchField } from './FoodSearchField';
import { PickerLinks } from './PickerLinks';
import type { FoodChoice } from './useFoodChoices';
import type { MealFormApi } from './useMealFields';
import type { MealItemsApi } from './useMealItems';
import { FOOD_TABS, useOwnChoices, type FoodTab } from './useOwnChoices';

const { maxLength } = bounds.MealWrite.description;

interface FoodPickerProps {
  control: MealFormApi['control'];
  items: MealItemsApi;
  tab: FoodTab;
  onChangeTab(tab: FoodTab): void;
  onOpen(choice: FoodChoice): void;
  onAddManualItem(name: string): void;
  onEdit?(food?: SavedFoodFields): void;
}

export function FoodPicker({ control, items, tab, ...props }: FoodPickerProps) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name: 'query' });
  const { showStep } = useFoodActions();
  const choicesByTab = useOwnChoices();
  const query = field.value.trim();
  const isTooLong = query.length > maxLength;
  const { recent, saved, recipes } = choicesByTab;
  const ownChoices = [...saved, ...recipes, ...recent.filter(({ savedFood }) => !savedFood)];
  const selectedChoices = items.listSelectedChoices();

  function isSelected({ key }: FoodChoice): boolean {
    return selectedChoices.some((choice) => choice.key === key);
  }

  function toggleChoice(choice: FoodChoice): void {
    Keyboard.dismiss();
    if (isSelected(choice)) items.removeChoice(choice);
    else items.addChoice(choice);
  }

  return (
    <>
      <FoodSearchField
        value={field.value}
        error={isTooLong ? t('validation.tooLong', { maxLength }) : fieldState.error?.message}
        onChange={field.onChange}
        accessory={<ScanButton onPress={() => showStep(<ScannerStep />)} />}
      />
      {query === '' && (
        <>
          <SegmentedControl
            label={t('foods.lists')}
            options={FOOD_TABS.map((value) => ({ value, label: t(`foods.tabs.${value}`) }))}
            value={tab}
            onChange={props.onChangeTab}
          />
          <FoodList
            key={tab}
            tab={tab}
            choices={choicesByTab[tab]}
            selectedChoices={selectedChoices}
            onOpen={props.onOpen}
            onToggle={toggleChoice}
            onEdit={props.onEdit}
          />
        </>
      )}
      {query !== '' && !isTooLong && (
        <FoodResults
          query={query}
          ownChoices={ownChoices}
          onOpen={props.onOpen}
          onAdd={items.addChoice}
          onAddManualItem={props.onAddManualItem}
        />
      )}
      <PickerLinks query={query} />
    </>
  );
}
