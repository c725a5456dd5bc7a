import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { PermissionNotice } from '@/components/ui/PermissionNotice';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { usePermission } from '@/hooks/usePermission';
import { useServices } from '@/services/services';
import { fixedColors } from '@/theme/palettes';
import { radius, spacing } from '@/theme/tokens';

const HEIGHT_SHARE = 0.4;

/** The scanner's camera. It asks for the permission when it appears. */
export function Viewfinder({ onScan }: { onScan(text: string): void }) {
  const { t } = useTranslation();
  const { BarcodeCamera, photos } = useServices();
  const { status, requestAccess } = usePermission(photos.cameraPermission);
  const height = useWindowDimensions().height * HEIGHT_SHARE;
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    void requestAccess();
  }, [requestAccess]);

  const notice = { icon: 'camera-off-outline', area: 'meal' } as const;
  if (status === 'denied') {
    const message = t('products.cameraDenied');
    return <PermissionNotice {...notice} title={t('media.cameraDeniedTitle')} message={message} />;
  }
  if (hasFailed) {
    const message = t('products.cameraFailedHint');
    return <Notice {...notice} title={t('products.cameraFailed')} message={message} />;
  }
  return (
    <Column gap="sm">
      <Column align="center" justify="center" style={[styles.camera, { height }]}>
        {status === 'granted' && (
          <BarcodeCamera
            isTorchOn={isTorchOn}
            onScan={onScan}
            onFailure={() => setHasFailed(true)}
          />
        )}
        <View style={styles.frame} />
        <View style={styles.torch}>
          <IconButton
            icon={isTorchOn ? 'flashlight-off' : 'flashlight'}
            label={t(isTorchOn ? 'products.torchOff' : 'products.torchOn')}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
      </Column>
      <Text variant="label" weight="regular" tone="textMuted" align="center">
        {t('products.aim')}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  camera: { borderRadius: radius.sheet, overflow: 'hidden', backgroundColor: fixedColors.black },
  frame: {
    width: '72%',
    height: '42%',
    borderRadius: radius.bubble,
    borderWidth: spacing.xxs,
    borderColor: fixedColors.white,
  },
  torch: { position: 'absolute', right: spacing.md, bottom: spacing.md },
});
