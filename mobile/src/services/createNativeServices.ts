import { systemClock } from './clock';
import { createNetInfoConnectivity } from './connectivity';
import { NativeDateTimePicker } from './DateTimePicker';
import { nativeDevice } from './device';
import { nativeHaptics } from './haptics';
import { deviceStorage } from './keyValueStorage';
import type { Services } from './services';
import { secureTokenStorage } from './tokenStorage';
import { createHttpTransport } from './transport';

export function createNativeServices(apiUrl: string): Services {
  return {
    clock: systemClock,
    connectivity: createNetInfoConnectivity(),
    DateTimePicker: NativeDateTimePicker,
    device: nativeDevice,
    haptics: nativeHaptics,
    storage: deviceStorage,
    tokenStorage: secureTokenStorage,
    transport: createHttpTransport(apiUrl),
  };
}
