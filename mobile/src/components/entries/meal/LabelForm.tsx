import { useState } from 'react';
import { useController, useFormState } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LabelOrigin } from '@/components/products/LabelOrigin';
import { LabelPhotoStep } from '@/components/products/LabelPhotoStep';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/fields/FormTextField';
import { Icon } from '@/components/ui/Icon';
import { SheetFooter } from '@/components/ui/overlays/SheetFooter';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { NUTRIENTS } from '@/domain/entries/nutrients';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useTracking } from '@/hooks/useTracking';

import { DeleteFoodButton } from './DeleteFoodButton';
import { FormNumberField } from './NumberField';
import { RowList } from './RowList';
import { StepTitle } from './StepTitle';
import { NUTRIENT_LABEL_KEYS, useLabelForm, type LabelFormProps } from './useLabelForm';

const BASES = ['per_100g', 'per_serving'] as const;

/** Creates or edits a food from its nutrition label. */
export function LabelForm(props: LabelFormProps) {
  const { food, onClose } = props;
  const { t } = useTranslation();
  const { calories: showsCalories } = useTracking();
  const { control, barcode, isFromPhoto, fillFromPhoto, saveFood } = useLabelForm(props);
  const [isTakingPhoto, setIsTakingPhoto] = useState(false);
  const { field: basis } = useController({ control, name: 'label.basis' });
  const { errors, isDirty, isSubmitted, isValid } = useFormState({ control });
  const hasNutrientError = NUTRIENTS.some((nutrient) => errors.label?.[nutrient]);
  const units = { kcal: t('units.kcal'), sodiumMg: t('savedFoods.mg') };
  const optional = t('entries.optional');
  const hasUnsavedInput = isDirty || isFromPhoto;
  useDiscardGuard(isTakingPhoto && hasUnsavedInput);

  if (isTakingPhoto) {
    const closePhotoStep = () => setIsTakingPhoto(false);
    return (
      <LabelPhotoStep
        onRead={(reading) => {
          fillFromPhoto(reading);
          closePhotoStep();
        }}
        onTypeInstead={closePhotoStep}
        onBack={closePhotoStep}
      />
    );
  }

  return (
    <>
      <StepTitle
        title={t(food ? 'savedFoods.editFood' : 'savedFoods.createFood')}
        hasUnsavedInput={hasUnsavedInput}
        onBack={onClose}
        accessory={food && <DeleteFoodButton food={food} onDeleted={onClose} />}
      />
      {!food && (
        <LabelOrigin
          barcode={barcode}
          isFromPhoto={isFromPhoto}
          onReadLabel={() => setIsTakingPhoto(true)}
        />
      )}
      {food && barcode !== null && (
        <Row gap="sm">
          <Icon name="barcode" tone="textMuted" />
          <Text variant="label" tone="textMuted">
            {barcode}
          </Text>
        </Row>
      )}
      <FormTextField
        control={control}
        name="name"
        label={t('foods.itemName')}
        autoFocus={!food && !props.initialValues?.name && barcode === null && !isFromPhoto}
      />
      <FormTextField
        control={control}
        name="brand"
        label={t('savedFoods.brand')}
        placeholder={optional}
      />
      <SegmentedControl
        label={t('savedFoods.basis')}
        options={BASES.map((value) => ({ value, label: t(`savedFoods.bases.${value}`) }))}
        value={basis.value}
        onChange={basis.onChange}
      />
      <Row gap="md" align="flex-start">
        <Column grow>
          <FormTextField
            control={control}
            name="label.servingName"
            label={t('savedFoods.servingName')}
            placeholder={t('savedFoods.oneServing')}
          />
        </Column>
        <Column grow>
          <FormTextField
            control={control}
            name="label.servingGrams"
            label={t('savedFoods.servingGrams')}
            placeholder={optional}
            unit={t('units.g')}
            inputMode="decimal"
          />
        </Column>
      </Row>
      {showsCalories ? (
        <>
          <RowList>
            {NUTRIENTS.map((nutrient) => (
              <FormNumberField
                key={nutrient}
                control={control}
                name={`label.${nutrient}`}
                label={t(NUTRIENT_LABEL_KEYS[nutrient])}
                unit={
                  nutrient === 'kcal' || nutrient === 'sodiumMg' ? units[nutrient] : t('units.g')
                }
              />
            ))}
          </RowList>
          <Text variant="caption" tone="textMuted" align="center">
            {t(food ? 'savedFoods.pastEntriesStay' : 'savedFoods.labelHint')}
          </Text>
        </>
      ) : (
        <Text variant="caption" tone={hasNutrientError ? 'danger' : 'textMuted'} align="center">
          {t(hasNutrientError ? 'tracking.labelMismatch' : 'tracking.labelHidden')}
        </Text>
      )}
      <SheetFooter>
        {isSubmitted && !isValid && (
          <Text variant="caption" tone="danger" align="center">
            {t('savedFoods.checkFields')}
          </Text>
        )}
        <Button tone="meal" label={t('savedFoods.saveFood')} onPress={saveFood} />
      </SheetFooter>
    </>
  );
}
