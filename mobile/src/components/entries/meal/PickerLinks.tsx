import { useTranslation } from 'react-i18next';

import { LabelPhotoStep } from '@/components/products/LabelPhotoStep';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';

import { useFoodActions } from './foodActions';

/** The ways to add a food that no list has. `query` becomes its name. */
export function PickerLinks({ query }: { query: string }) {
  const { t } = useTranslation();
  const { showStep, closeStep, showLabelForm } = useFoodActions();
  const showEmptyForm = () => showLabelForm({ name: query });

  function showPhotoStep(): void {
    showStep(
      <LabelPhotoStep
        onRead={(reading) =>
          showLabelForm({ ...reading, name: reading.name ?? query, isFromPhoto: true })
        }
        onTypeInstead={showEmptyForm}
        onBack={closeStep}
      />,
    );
  }

  return (
    <Row justify="center" wrap>
      <Button
        variant="text"
        tone="meal"
        icon="pencil-outline"
        label={t('savedFoods.createFood')}
        onPress={showEmptyForm}
      />
      <Button
        variant="text"
        tone="meal"
        icon="camera-outline"
        label={t('products.label.read')}
        onPress={showPhotoStep}
      />
    </Row>
  );
}
