import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import type { BarcodeCameraProps } from '@/services/media/BarcodeCamera';

/** A camera that scans whatever `showBarcode` is given. */
export function createFakeBarcodeCamera() {
  let mountedProps: BarcodeCameraProps | undefined;

  function FakeBarcodeCamera(props: BarcodeCameraProps) {
    useEffect(() => {
      mountedProps = props;
      return () => {
        mountedProps = undefined;
      };
    }, [props]);
    return (
      <View testID="barcode-camera" style={[styles.scene, props.isTorchOn && styles.litScene]}>
        <Icon name="barcode" size="xl" tone="textMuted" />
      </View>
    );
  }

  return Object.assign(FakeBarcodeCamera, {
    showBarcode: (text: string) => mountedProps?.onScan(text),
    reportFailure: () => mountedProps?.onFailure(),
  });
}

const styles = StyleSheet.create({
  scene: {
    ...StyleSheet.absoluteFill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: '#2B2926',
  },
  litScene: { backgroundColor: '#57524A' },
});
