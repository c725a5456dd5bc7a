import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { SheetFooter } from '@/components/ui/overlays/SheetFooter';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { Text } from '@/components/ui/Text';
import { useServices } from '@/services/services';
import { showToast } from '@/stores/overlays';
import type { Area } from '@/theme/palettes';

import { CameraCapture } from './CameraCapture';

const VIEWFINDER_HEIGHT_SHARE = 0.52;

interface PhotoSourceProps {
  area: Area;
  help: string;
  deniedMessage: string;
  /** Gets a temporary file. A rejection is shown as an unreadable photo. */
  onPhoto(uri: string): Promise<void>;
}

/** Opens straight on the camera, with the library one tap away. */
export function PhotoSource({ area, help, deniedMessage, onPhoto }: PhotoSourceProps) {
  const { t } = useTranslation();
  const { photos } = useServices();
  const viewfinderHeight = useWindowDimensions().height * VIEWFINDER_HEIGHT_SHARE;
  const [cameraState, setCameraState] = useState<'active' | 'denied' | 'failed'>('active');

  async function handleUnavailableCamera(): Promise<void> {
    const status = await photos.cameraPermission.getStatus();
    setCameraState(status === 'granted' ? 'failed' : 'denied');
  }

  async function passPhoto(getUri: () => Promise<string | null>): Promise<void> {
    try {
      const uri = await getUri();
      if (uri !== null) await onPhoto(uri);
    } catch {
      showToast({ message: t('errors.photo_invalid') });
    }
  }

  return (
    <>
      <Text tone="textMuted">{cameraState === 'failed' ? t('media.cameraUnavailable') : help}</Text>
      {cameraState === 'active' && (
        <View style={{ height: viewfinderHeight }}>
          <CameraCapture
            onCapture={(uri) => passPhoto(async () => uri)}
            onUnavailable={handleUnavailableCamera}
          />
        </View>
      )}
      {cameraState === 'denied' && (
        <PermissionNotice
          icon="camera-off-outline"
          area={area}
          title={t('media.cameraDeniedTitle')}
          message={deniedMessage}
        />
      )}
      <SheetFooter>
        <Button
          label={t('media.choosePhoto')}
          icon="image-outline"
          variant="outlined"
          tone="text"
          onPress={() => passPhoto(photos.pickFromLibrary)}
        />
      </SheetFooter>
    </>
  );
}
