import { useState } from 'react';
import { useController, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '@/components/ui/SegmentedControl';
import type { SavedFoodFields } from '@/domain/entries/savedFoods';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';

import { DeleteRecordButton } from '../DeleteRecordButton';
import { TimeChipTitle } from '../TimeChipTitle';
import { FoodComposer } from './FoodComposer';
import { SavedFoodForm } from './SavedFoodForm';
import { useMealForm, type MealFormProps } from './useMealForm';

const MEAL_TYPES = ['breakfast', 'lunch', 'dinner', 'snack'] as const;

export function MealForm(props: MealFormProps) {
  const { record } = props;
  const { t } = useTranslation();
  const { editor, form, mealType, saveMeal } = useMealForm(props);
  const { control } = form;
  const time = useController({ control, name: 'at' });
  const [isKept, name] = useWatch({ control, name: ['isKept', 'name'] });
  const [edited, setEdited] = useState<{ food?: SavedFoodFields }>();
  useDiscardGuard(useFormState({ control }).isDirty);

  return (
    <FoodComposer
      form={form}
      isLogged
      entrySource={record?.source ?? 'form'}
      initialView={props.initialView}
      initialStep={props.initialStep}
      onSubmit={saveMeal}
      onEditSavedFood={(food) => setEdited({ food })}
      cover={edited && <SavedFoodForm food={edited.food} onClose={() => setEdited(undefined)} />}
      title={
        <TimeChipTitle
          title={(isKept && name.trim()) || t('entries.types.meals')}
          typeLabel={t(`entries.mealTypes.${mealType}`)}
          value={time.field.value}
          timezone={editor.timezone}
          error={time.fieldState.error?.message}
          onChange={time.field.onChange}
          accessory={record && <DeleteRecordButton collection="meals" record={record} />}
        >
          <SegmentedControl
            label={t('foods.mealType')}
            options={MEAL_TYPES.map((value) => ({ value, label: t(`entries.mealTypes.${value}`) }))}
            value={mealType}
            onChange={(value) => form.setValue('chosenMealType', value, { shouldDirty: true })}
          />
        </TimeChipTitle>
      }
    />
  );
}
