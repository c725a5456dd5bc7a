import { Image, type ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { useAccountSession } from '@/hooks/useAuth';
import { useServices } from '@/services/services';
import { useTheme } from '@/theme/theme';
import { radius, sizes } from '@/theme/tokens';

/** A photo that is still only on this device. */
export function QueuedPhoto({
  photoKey,
  isThumbnail,
}: {
  photoKey: string;
  isThumbnail?: boolean;
}) {
  const uri = useServices().photos.getStoredPhotoUri(photoKey);
  return <PhotoFrame source={{ uri }} isThumbnail={isThumbnail} />;
}

export function UploadedPhoto({ photoUrl }: { photoUrl: string }) {
  const { baseUrl } = useServices().transport;
  const token = useAccountSession().getToken();
  const source = useMemo(
    () => ({ uri: baseUrl + photoUrl, headers: { Authorization: `Bearer ${token}` } }),
    [baseUrl, photoUrl, token],
  );
  return <PhotoFrame source={source} />;
}

function PhotoFrame({ source, isThumbnail }: { source: ImageSource; isThumbnail?: boolean }) {
  const { t } = useTranslation();
  const backgroundColor = useTheme().colors.surfaceMuted;
  return (
    <Column
      align="center"
      justify="center"
      style={[styles.frame, isThumbnail && styles.thumbnail, { backgroundColor }]}
    >
      <Icon name="image-outline" size="xl" tone="textMuted" />
      {/* A disk cache would keep the photo after a sign-out. */}
      <Image
        source={source}
        cachePolicy="memory"
        accessible
        accessibilityLabel={t('media.photo')}
        style={StyleSheet.absoluteFill}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignSelf: 'flex-end',
    width: '62%',
    aspectRatio: 4 / 3,
    borderRadius: radius.bubble,
    overflow: 'hidden',
  },
  thumbnail: { width: sizes.ring.lg },
});
