import { useState, type ReactElement, type ReactNode } from 'react';
import type { FieldErrors } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import type { Meal } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { SheetFooter } from '@/components/ui/overlays/SheetFooter';
import { Column, Row } from '@/components/ui/Stack';
import type { SavedFoodFields } from '@/domain/entries/savedFoods';
import { useTracking } from '@/hooks/useTracking';

import { FoodActionsContext, useFoodActions, type FoodActions } from './foodActions';
import { FoodPicker } from './FoodPicker';
import { LabelForm } from './LabelForm';
import { CaloriesView, ItemsView } from './MealViews';
import { useFoodChoices, type FoodChoice } from './useFoodChoices';
import type { LabelValues } from './useLabelForm';
import type { MealFormApi, MealValues } from './useMealFields';
import { useMealItems } from './useMealItems';
import type { FoodTab } from './useOwnChoices';
import { useSaveLabel } from './useSaveLabel';

type View = 'picker' | 'items' | 'calories';

interface FoodComposerProps {
  form: MealFormApi;
  title: ReactNode;
  /** False in the form of a saved recipe, which logs nothing. */
  isLogged: boolean;
  entrySource: Meal['source'];
  initialView?: View;
  initialStep?: ReactElement;
  /** Shown in place of the form, which keeps its state. */
  cover?: ReactNode;
  onSubmit(values: MealValues): Promise<void>;
  onEditSavedFood?(food?: SavedFoodFields): void;
}

/** Switches between the picker, the chosen items, "Calories only" and steps such as a label. */
export function FoodComposer({ form, isLogged, ...props }: FoodComposerProps) {
  const { t } = useTranslation();
  const { calories: showsCalories } = useTracking();
  const { buildCatalogChoice, buildSavedChoice } = useFoodChoices();
  const items = useMealItems(form, props.entrySource);
  const [chosenView, setView] = useState<View>(
    props.initialView ?? (items.drafts.length > 0 ? 'items' : 'picker'),
  );
  const [step, setStep] = useState(props.initialStep);
  const [tab, setTab] = useState<FoodTab>('recent');
  const hasItems = items.drafts.length > 0;
  const view = chosenView === 'items' && !hasItems ? 'picker' : chosenView;
  const saveLabel = useSaveLabel(form, { isLogged, hasFoodCount: view === 'picker' });

  function showView(nextView: View): void {
    Keyboard.dismiss();
    setStep(undefined);
    setView(nextView);
  }

  function openChoice(choice: FoodChoice): void {
    items.openChoice(choice);
    showView('items');
  }

  /** Shows the view that has the invalid field. The title row shows the time in every view. */
  function showErrors(errors: FieldErrors<MealValues>): void {
    if (!hasItems) return;
    if (errors.query) setView('picker');
    else if (!errors.at) setView('items');
  }

  const actions: FoodActions = {
    showStep: setStep,
    closeStep: () => setStep(undefined),
    showLabelForm: (initialValues) =>
      setStep(<NewLabelStep key={JSON.stringify(initialValues)} initialValues={initialValues} />),
    addSavedFood: (food) => openChoice(buildSavedChoice(food)),
    addFood: (food) => openChoice(buildCatalogChoice(food)),
  };

  function renderView() {
    switch (view) {
      case 'calories':
        return <CaloriesView form={form} items={items} onAddFood={() => showView('picker')} />;
      case 'items':
        return (
          <ItemsView
            form={form}
            items={items}
            isLogged={isLogged}
            onAddFood={() => showView('picker')}
          />
        );
      case 'picker':
        return (
          <FoodPicker
            control={form.control}
            items={items}
            tab={tab}
            onChangeTab={setTab}
            onOpen={openChoice}
            onEdit={props.onEditSavedFood}
            onAddManualItem={(name) => {
              items.addManualItem(name);
              showView('items');
            }}
          />
        );
    }
  }

  function renderButtons() {
    if (view === 'picker' && !hasItems) {
      const label = t('foods.caloriesOnly');
      return (
        isLogged &&
        showsCalories && (
          <Button
            variant="outlined"
            tone="meal"
            label={label}
            onPress={() => showView('calories')}
          />
        )
      );
    }
    return (
      <Row gap="sm">
        {view === 'picker' && (
          <IconButton
            icon="tune-variant"
            tone="meal"
            label={t('foods.review')}
            onPress={() => showView('items')}
          />
        )}
        <Column grow>
          <Button
            tone="meal"
            label={saveLabel}
            onPress={form.handleSubmit(props.onSubmit, showErrors)}
          />
        </Column>
      </Row>
    );
  }

  return (
    <FoodActionsContext value={actions}>
      {props.cover ?? step ?? (
        <>
          {props.title}
          <Column gap="md">{renderView()}</Column>
          <SheetFooter>{renderButtons()}</SheetFooter>
        </>
      )}
    </FoodActionsContext>
  );
}

function NewLabelStep({ initialValues }: { initialValues?: LabelValues }) {
  const { addSavedFood, closeStep } = useFoodActions();
  return <LabelForm initialValues={initialValues} onSaved={addSavedFood} onClose={closeStep} />;
}
