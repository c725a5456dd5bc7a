import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';

/** The Open Database License requires this notice wherever products are shown. */
export function ProductCredit() {
  const { t } = useTranslation();
  return (
    <Text variant="caption" tone="textMuted" align="center">
      {t('products.credit')}
    </Text>
  );
}
