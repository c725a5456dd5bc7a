import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';

/** The Delete button in a form's title row. */
export function DeleteButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  return (
    <IconButton
      icon="trash-can-outline"
      label={t('common.delete')}
      tone="danger"
      onPress={onPress}
    />
  );
}
