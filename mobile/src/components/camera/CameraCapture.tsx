import { CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { usePermission } from '@/hooks/usePermission';
import { useServices } from '@/services/services';
import { fixedColors } from '@/theme/palettes';
import { radius, sizes, spacing } from '@/theme/tokens';

interface CameraCaptureProps {
  /** Gets a temporary file, which the caller stores or deletes. */
  onCapture(uri: string): void;
  /** The permission was denied, or the camera failed. */
  onUnavailable(): void;
}

/** A viewfinder with a shutter button. It asks for the camera permission when it appears. */
export function CameraCapture({ onCapture, onUnavailable }: CameraCaptureProps) {
  const { t } = useTranslation();
  const { haptics, photos } = useServices();
  const { status, requestAccess } = usePermission(photos.cameraPermission);
  const cameraRef = useRef<CameraView>(null);
  const [isReady, setIsReady] = useState(false);

  const reportDenial = useEffectEvent(onUnavailable);
  useEffect(() => {
    void requestAccess().then((isGranted) => isGranted || reportDenial());
  }, [requestAccess]);

  async function takePhoto(): Promise<void> {
    setIsReady(false);
    haptics.playTap();
    const picture = await cameraRef.current?.takePictureAsync().catch(() => undefined);
    if (picture) onCapture(picture.uri);
    else onUnavailable();
  }

  return (
    <Column grow align="center" justify="flex-end" style={styles.viewfinder}>
      {status === 'granted' && (
        <CameraView
          ref={cameraRef}
          onCameraReady={() => setIsReady(true)}
          onMountError={onUnavailable}
          style={StyleSheet.absoluteFill}
        />
      )}
      <Touchable
        aria-label={t('media.takePhoto')}
        disabled={!isReady}
        onPress={takePhoto}
        style={styles.shutterRing}
      >
        <View style={styles.shutter} />
      </Touchable>
    </Column>
  );
}

const styles = StyleSheet.create({
  viewfinder: {
    minHeight: sizes.ring.xl,
    padding: spacing.xl,
    borderRadius: radius.sheet,
    overflow: 'hidden',
    backgroundColor: fixedColors.black,
  },
  shutterRing: {
    width: sizes.badge.lg,
    height: sizes.badge.lg,
    padding: spacing.xs,
    borderRadius: radius.pill,
    borderWidth: spacing.xs,
    borderColor: fixedColors.white,
  },
  shutter: { flex: 1, borderRadius: radius.pill, backgroundColor: fixedColors.white },
});
