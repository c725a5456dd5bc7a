import { Platform } from 'react-native';

import { nativeAppearance } from '@/services/appearance';
import { nativeBiometrics } from '@/services/auth/biometrics';
import { secureTokenStorage } from '@/services/auth/tokenStorage';
import { createNetInfoConnectivity } from '@/services/connectivity';
import { NativeDateTimePicker } from '@/services/dateTimePicker/DateTimePicker';
import { nativeDevice } from '@/services/device';
import { nativeHaptics } from '@/services/haptics';
import { deviceStorage } from '@/services/keyValueStorage';
import { NativeBarcodeCamera } from '@/services/media/BarcodeCamera';
import { nativeDocuments } from '@/services/media/documents';
import { nativeFileSharing } from '@/services/media/fileSharing';
import { nativePhotos } from '@/services/media/photos';
import type { Services } from '@/services/services';
import { createHttpTransport } from '@/services/transport';

import { BrowserDateTimePicker } from './browser/BrowserDateTimePicker';
import { browserDevice } from './browser/browserDevice';
import { BrowserDocuments } from './browser/BrowserDocuments';
import { browserFileSharing } from './browser/browserFileSharing';
import { createFakeServices } from './fakes/createFakeServices';

export type DevServices = ReturnType<typeof createDevServices>;

/** The fakes, with the real API and whichever real adapters this platform can run. */
export function createDevServices(apiUrl: string) {
  const platformServices =
    Platform.OS === 'web'
      ? {
          DateTimePicker: BrowserDateTimePicker,
          device: browserDevice,
          documents: new BrowserDocuments(),
          fileSharing: browserFileSharing,
        }
      : {
          appearance: nativeAppearance,
          BarcodeCamera: NativeBarcodeCamera,
          biometrics: nativeBiometrics,
          DateTimePicker: NativeDateTimePicker,
          device: nativeDevice,
          documents: nativeDocuments,
          fileSharing: nativeFileSharing,
          haptics: nativeHaptics,
          photos: nativePhotos,
          tokenStorage: secureTokenStorage,
        };
  return {
    ...createFakeServices(deviceStorage),
    ...platformServices,
    connectivity: createNetInfoConnectivity(),
    transport: createHttpTransport(apiUrl),
  } satisfies Services;
}
