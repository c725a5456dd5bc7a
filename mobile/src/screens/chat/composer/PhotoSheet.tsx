import { useTranslation } from 'react-i18next';

import { PhotoSource } from '@/components/camera/PhotoSource';
import { SheetTitle } from '@/components/ui/overlays/SheetTitle';
import { useServices } from '@/services/services';
import { closeSheet } from '@/stores/overlays';

export function PhotoSheet({ onStored }: { onStored(photoKey: string): void }) {
  const { t } = useTranslation();
  const { photos } = useServices();

  async function attachPhoto(uri: string): Promise<void> {
    closeSheet();
    onStored(await photos.storePhoto(uri));
  }

  return (
    <>
      <SheetTitle title={t('media.photo')} />
      <PhotoSource
        area="coach"
        help={t('media.photoHelp')}
        deniedMessage={t('media.cameraDeniedMessage')}
        onPhoto={attachPhoto}
      />
    </>
  );
}
