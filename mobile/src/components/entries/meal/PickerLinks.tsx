import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';

import { useFoodActions } from './foodActions';

/** The ways to add a food that no list has. `query` becomes its name. */
export function PickerLinks({ query }: { query: string }) {
  const { t } = useTranslation();
  const { showLabelForm } = useFoodActions();
  return (
    <Row justify="center" wrap>
      <Button
        variant="text"
        tone="meal"
        icon="pencil-outline"
        label={t('savedFoods.createFood')}
        onPress={() => showLabelForm({ name: query })}
      />
    </Row>
  );
}
