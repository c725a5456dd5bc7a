import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';

export function ScanButton({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  return (
    <IconButton variant="plain" icon="barcode-scan" label={t('products.scan')} onPress={onPress} />
  );
}
