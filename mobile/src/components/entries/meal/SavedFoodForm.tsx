import { useState } from 'react';
import { useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import type { SavedFoodFields } from '@/domain/entries/savedFoods';
import { useAccountSession } from '@/hooks/useAuth';
import { useWrites } from '@/hooks/useWrites';

import { DeleteFoodButton } from './DeleteFoodButton';
import { FoodComposer } from './FoodComposer';
import { LabelForm } from './LabelForm';
import { StepTitle } from './StepTitle';
import { useMealFields, type MealValues } from './useMealFields';

interface SavedFoodFormProps {
  /** Without it, the form creates a recipe. */
  food?: SavedFoodFields;
  onClose(): void;
}

/** Edits or deletes a saved food of any kind. Past entries hold their own values. */
export function SavedFoodForm({ food, onClose }: SavedFoodFormProps) {
  return food?.kind === 'food' ? (
    <LabelForm food={food} onSaved={onClose} onClose={onClose} />
  ) : (
    <RecipeForm food={food} onClose={onClose} />
  );
}

function RecipeForm({ food, onClose }: SavedFoodFormProps) {
  const { t } = useTranslation();
  const { saveEdit, saveRecord } = useWrites();
  const { clock } = useAccountSession();
  const [at] = useState(() => clock.getTime());
  const items = food?.items ?? [];
  const { form, buildSavedFood } = useMealFields({ items, at, savedFood: food, isLogged: false });
  const { isDirty } = useFormState({ control: form.control });

  async function saveFood(values: MealValues): Promise<void> {
    const fields = buildSavedFood(values);
    const write = food ? saveEdit('savedFoods', food, fields) : saveRecord('savedFoods', fields);
    if (await write) onClose();
  }

  return (
    <FoodComposer
      form={form}
      isLogged={false}
      entrySource="form"
      onSubmit={saveFood}
      title={
        <StepTitle
          title={food?.name ?? t('savedFoods.newRecipe')}
          hasUnsavedInput={isDirty}
          onBack={onClose}
          accessory={food && <DeleteFoodButton food={food} onDeleted={onClose} />}
        />
      }
    />
  );
}
