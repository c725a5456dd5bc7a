import { render, screen } from '@testing-library/react-native';

import { parseBarcode } from '@/domain/entries/barcodes';

import { NativeBarcodeCamera } from './BarcodeCamera';

function renderCamera() {
  const onScan = jest.fn();
  render(<NativeBarcodeCamera isTorchOn onScan={onScan} onFailure={jest.fn()} />);
  const nativeView = screen.UNSAFE_root.find((node) => typeof node.type === 'string');
  return { onScan, nativeProps: nativeView.props };
}

test('the native view scans, with the torch on', () => {
  expect(renderCamera().nativeProps).toMatchObject({
    barcodeScannerEnabled: true,
    enableTorch: true,
  });
});

test.each([
  ['iOS', 'ean13', '042100005264'],
  ['Android', 'upc_a', '042100005264'],
  ['both platforms', 'upc_e', '04252614'],
])('the event of %s for %s gives the same barcode', (_platform, type, data) => {
  const { onScan, nativeProps } = renderCamera();

  nativeProps.onBarcodeScanned({ nativeEvent: { type, data } });

  expect(parseBarcode(onScan.mock.lastCall[0])).toEqual({ barcode: '0042100005264' });
});
