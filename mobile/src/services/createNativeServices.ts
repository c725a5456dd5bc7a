import { NativeModules, Platform } from 'react-native';

import { nativeAppearance } from './appearance';
import { nativeAppleSignIn } from './auth/appleSignIn';
import { NativeAppleSignInButton } from './auth/AppleSignInButton';
import { nativeBiometrics } from './auth/biometrics';
import { secureTokenStorage } from './auth/tokenStorage';
import { createStoreBilling } from './billing/storeBilling';
import { systemClock } from './clock';
import { createNetInfoConnectivity } from './connectivity';
import { createSentryCrashReporter } from './crashReporter';
import { NativeDateTimePicker } from './dateTimePicker/DateTimePicker';
import { nativeDevice } from './device';
import { nativeHaptics } from './haptics';
import { healthConnect } from './health/healthConnect';
import { createHealthKit } from './health/healthKit';
import { deviceStorage } from './keyValueStorage';
import { NativeBarcodeCamera } from './media/BarcodeCamera';
import { nativeDocuments } from './media/documents';
import { nativeFileSharing } from './media/fileSharing';
import { nativePhotos } from './media/photos';
import { nativeSpeech } from './media/speech';
import { createExpoPush } from './push/expoPush';
import { nativeQuickActions } from './quickActions/nativeQuickActions';
import type { Services } from './services';
import { createHttpTransport } from './transport';
import { storeBillingModule } from '../../modules/store-billing';

export function createNativeServices(apiUrl: string, sentryDsn?: string): Services {
  return {
    appearance: nativeAppearance,
    appleSignIn: nativeAppleSignIn,
    AppleSignInButton: NativeAppleSignInButton,
    BarcodeCamera: NativeBarcodeCamera,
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
    documents: nativeDocuments,
    fileSharing: nativeFileSharing,
    haptics: nativeHaptics,
    health: Platform.OS === 'ios' ? createHealthKit(NativeModules.AppleHealthKit) : healthConnect,
    photos: nativePhotos,
    push: createExpoPush(),
    quickActions: nativeQuickActions,
    speech: nativeSpeech,
    storage: deviceStorage,
    tokenStorage: secureTokenStorage,
    transport: createHttpTransport(apiUrl),
  };
}
