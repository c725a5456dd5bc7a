import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { CameraCapture } from '@/components/camera/CameraCapture';
import { Button } from '@/components/ui/Button';
import { SheetTitle } from '@/components/ui/overlays/SheetTitle';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/services/services';
import { closeSheet, showToast } from '@/stores/overlays';

const VIEWFINDER_HEIGHT_SHARE = 0.52;

/** Opens straight on the camera, with the library one tap away. */
export function PhotoSheet({ onStored }: { onStored(photoKey: string): void }) {
  const { t } = useTranslation();
  const { photos } = useServices();
  const viewfinderHeight = useWindowDimensions().height * VIEWFINDER_HEIGHT_SHARE;
  const [cameraState, setCameraState] = useState<'active' | 'denied' | 'failed'>('active');

  async function handleUnavailableCamera(): Promise<void> {
    const status = await photos.cameraPermission.getStatus();
    setCameraState(status === 'granted' ? 'failed' : 'denied');
  }

  async function attachPhoto(getUri: () => Promise<string | null>): Promise<void> {
    try {
      const uri = await getUri();
      if (uri === null) return;
      closeSheet();
      onStored(await photos.storePhoto(uri));
    } catch {
      showToast({ message: t('errors.photo_invalid') });
    }
  }

  return (
    <>
      <SheetTitle title={t('media.photo')} />
      <Text tone="textMuted">
        {t(cameraState === 'failed' ? 'media.cameraUnavailable' : 'media.photoHelp')}
      </Text>
      {cameraState === 'active' && (
        <View style={{ height: viewfinderHeight }}>
          <CameraCapture
            onCapture={(uri) => attachPhoto(async () => uri)}
            onUnavailable={handleUnavailableCamera}
          />
        </View>
      )}
      {cameraState === 'denied' && (
        <PermissionNotice
          icon="camera-off-outline"
          area="coach"
          title={t('media.cameraDeniedTitle')}
          message={t('media.cameraDeniedMessage')}
        />
      )}
      <Button
        label={t('media.choosePhoto')}
        icon="image-outline"
        variant="outlined"
        tone="text"
        onPress={() => attachPhoto(photos.pickFromLibrary)}
      />
    </>
  );
}
