import { Platform } from 'react-native';

import { nativeAppleSignIn } from './appleSignIn';
import { NativeAppleSignInButton } from './AppleSignInButton';
import { systemClock } from './clock';
import { createNetInfoConnectivity } from './connectivity';
import { NativeDateTimePicker } from './DateTimePicker';
import { nativeDevice } from './device';
import { nativeHaptics } from './haptics';
import { deviceStorage } from './keyValueStorage';
import { nativePhotos } from './photos';
import type { Services } from './services';
import { nativeSpeech } from './speech';
import { createStoreBilling } from './storeBilling';
import { secureTokenStorage } from './tokenStorage';
import { createHttpTransport } from './transport';
import { storeBillingModule } from '../../modules/store-billing';

export function createNativeServices(apiUrl: string): Services {
  return {
    appleSignIn: nativeAppleSignIn,
    AppleSignInButton: NativeAppleSignInButton,
    billing: createStoreBilling(
      storeBillingModule,
      Platform.OS === 'ios' ? 'app_store' : 'play_store',
    ),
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
