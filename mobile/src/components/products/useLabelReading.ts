import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { readData } from '@/api/client';
import { AppError, toFailure } from '@/api/errors';
import type { Schemas } from '@/api/types';
import { useAccountSession } from '@/hooks/useAuth';
import { useServices } from '@/services/services';
import { sendPendingConsent } from '@/sync/chat/chatOutbox';

export type LabelReading = Schemas['LabelReadingRead'];

/** A retry repeats `clientId`, so a lost response costs no second AI use. */
interface LabelPhoto {
  uri: string;
  clientId: string;
}

export function useLabelReading(onRead: (reading: LabelReading) => void) {
  const { api, replica } = useAccountSession();
  const { device, photos } = useServices();
  const [photo, setPhoto] = useState<LabelPhoto>();

  useEffect(() => () => photo && photos.deletePhoto(photo.uri), [photo, photos]);

  async function requestReading({ uri, clientId }: LabelPhoto): Promise<LabelReading> {
    const file = await photos.readPhoto(uri);
    if (!file) throw new AppError('photo_invalid', 'The file of the label photo is missing.');
    const form = new FormData();
    form.append('clientId', clientId);
    form.append('photo', file);
    await sendPendingConsent(replica);
    const { reading, aiUsage } = await readData(
      api.POST('/label-readings', { body: { clientId, photo: uri }, bodySerializer: () => form }),
    );
    replica.mergeServerChanges({ account: { ...replica.getServerAccount(), aiUsage } });
    return reading;
  }

  const request = useMutation({ mutationFn: requestReading });

  function sendPhoto(labelPhoto: LabelPhoto): void {
    request.mutate(labelPhoto, { onSuccess: (reading) => onRead(reading) });
  }

  return {
    photoUri: photo?.uri,
    failure: request.isError ? toFailure(request.error) : undefined,

    async readPhoto(temporaryUri: string): Promise<void> {
      const uri = photos.getStoredPhotoUri(await photos.storePhoto(temporaryUri));
      const labelPhoto = { uri, clientId: device.createUuid() };
      setPhoto(labelPhoto);
      sendPhoto(labelPhoto);
    },

    retryReading: () => photo && sendPhoto(photo),

    discardPhoto(): void {
      setPhoto(undefined);
      request.reset();
    },
  };
}
