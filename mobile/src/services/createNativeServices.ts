import { NativeModules, Platform } from 'react-native';

import { nativeAppearance } from './appearance';
import { nativeAppleSignIn } from './appleSignIn';
import { NativeAppleSignInButton } from './AppleSignInButton';
import { nativeBiometrics } from './biometrics';
import { systemClock } from './clock';
import { createNetInfoConnectivity } from './connectivity';
import { createSentryCrashReporter } from './crashReporter';
import { NativeDateTimePicker } from './DateTimePicker';
import { nativeDevice } from './device';
import { createExpoPush } from './expoPush';
import { nativeFileSharing } from './fileSharing';
import { nativeHaptics } from './haptics';
import { healthConnect } from './healthConnect';
import { createHealthKit } from './healthKit';
import { deviceStorage } from './keyValueStorage';
import { nativePhotos } from './photos';
import type { Services } from './services';
import { nativeSpeech } from './speech';
import { createStoreBilling } from './storeBilling';
import { secureTokenStorage } from './tokenStorage';
import { createHttpTransport } from './transport';
import { storeBillingModule } from '../../modules/store-billing';

export function createNativeServices(apiUrl: string, sentryDsn?: string): Services {
  return {
    appearance: nativeAppearance,
    appleSignIn: nativeAppleSignIn,
    AppleSignInButton: NativeAppleSignInButton,
    billing: createStoreBilling(
      storeBillingModule,
      Platform.OS === 'ios' ? 'app_store' : 'play_store',
    ),
    biometrics: nativeBiometrics,
    clock: systemClock,
    connectivity: createNetInfoConnectivity(),
    crashReporter: createSentryCrashReporter(sentryDsn),
    DateTimePicker: NativeDateTimePicker,
    device: nativeDevice,
    fileSharing: nativeFileSharing,
    haptics: nativeHaptics,
    health: Platform.OS === 'ios' ? createHealthKit(NativeModules.AppleHealthKit) : healthConnect,
    photos: nativePhotos,
    push: createExpoPush(),
    speech: nativeSpeech,
    storage: deviceStorage,
    tokenStorage: secureTokenStorage,
    transport: createHttpTransport(apiUrl),
  };
}
