import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';

interface LabelOriginProps {
  barcode: string | null;
  isFromPhoto: boolean;
  onReadLabel(): void;
}

/** Heads the form of a new food: where its values come from, and the way to fill it by photo. */
export function LabelOrigin({ barcode, isFromPhoto, onReadLabel }: LabelOriginProps) {
  const { t } = useTranslation();
  const button = {
    tone: 'meal',
    icon: 'camera-outline',
    label: t('products.label.read'),
    onPress: onReadLabel,
  } as const;
  if (isFromPhoto) {
    const message = t('products.label.check');
    return (
      <Notice icon="creation" area="meal" title={t('products.label.done')} message={message} />
    );
  }
  if (barcode === null) return <Button {...button} variant="outlined" />;
  return (
    <Notice
      icon="barcode"
      area="meal"
      title={t('products.newBarcode', { barcode })}
      message={t('products.newBarcodeHint')}
    >
      <Button {...button} isCompact />
    </Notice>
  );
}
