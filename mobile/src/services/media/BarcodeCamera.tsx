import { CameraView, type BarcodeSettings } from 'expo-camera';
import { StyleSheet } from 'react-native';

export interface BarcodeCameraProps {
  isTorchOn: boolean;
  /** Repeats while a code is in view. iOS reports a UPC-A as an EAN-13 of 12 digits. */
  onScan(text: string): void;
  onFailure(): void;
}

const SCANNER_SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'ean8', 'upc_a', 'upc_e'] };

/** Fills its parent. The caller has obtained the camera permission. */
export function NativeBarcodeCamera({ isTorchOn, onScan, onFailure }: BarcodeCameraProps) {
  return (
    <CameraView
      barcodeScannerSettings={SCANNER_SETTINGS}
      enableTorch={isTorchOn}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}
