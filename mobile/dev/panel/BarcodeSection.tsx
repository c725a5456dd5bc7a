import { Chip } from '@/components/ui/Chip';

import { PanelSection, type PanelProps } from './PanelSection';

/** The known codes are in backend/dev/demo/products.tsv. */
const BARCODES_BY_LABEL = {
  'Protein bar': '2000000000015',
  Granola: '2000000000022',
  'Tea (UPC-E)': '04000103',
  Unknown: '2000000000992',
};

export function BarcodeSection({ services }: PanelProps) {
  const { BarcodeCamera } = services;
  if (!('showBarcode' in BarcodeCamera)) return null;
  return (
    <PanelSection title="Show the open scanner a barcode">
      {Object.entries(BARCODES_BY_LABEL).map(([label, barcode]) => (
        <Chip key={label} label={label} onPress={() => BarcodeCamera.showBarcode(barcode)} />
      ))}
      <Chip label="Camera fails" onPress={BarcodeCamera.reportFailure} />
    </PanelSection>
  );
}
