import type { Phone } from './Phone';

/** From backend/dev/demo/products.tsv. */
export const GRANOLA_BARCODE = '2000000000022';
export const UNKNOWN_BARCODE = '2000000000992';

export async function openScanner(phone: Phone): Promise<void> {
  await phone.openQuickAdd();
  await phone.getButton(phone.t('products.scan')).click();
}

export async function scanBarcode({ page }: Phone, barcode: string): Promise<void> {
  await page.getByTestId('barcode-camera').waitFor();
  await page.evaluate((text) => {
    const { BarcodeCamera } = haruServices;
    if ('showBarcode' in BarcodeCamera) BarcodeCamera.showBarcode(text);
  }, barcode);
}
