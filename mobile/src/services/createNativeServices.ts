import { systemClock } from './clock';
import { createNetInfoConnectivity } from './connectivity';
import { NativeDateTimePicker } from './DateTimePicker';
import { nativeDevice } from './device';
import { nativeHaptics } from './haptics';
import { deviceStorage } from './keyValueStorage';
import { nativePhotos } from './photos';
import type { Services } from './services';
import { nativeSpeech } from './speech';
import { secureTokenStorage } from './tokenStorage';
import { createHttpTransport } from './transport';

export function createNativeServices(apiUrl: string): Services {
  return {
    clock: systemClock,
    connectivity: createNetInfoConnectivity(),
    DateTimePicker: NativeDateTimePicker,
    device: nativeDevice,
    haptics: nativeHaptics,
    photos: nativePhotos,
    speech: nativeSpeech,
    storage: deviceStorage,
    tokenStorage: secureTokenStorage,
    transport: createHttpTransport(apiUrl),
  };
}
