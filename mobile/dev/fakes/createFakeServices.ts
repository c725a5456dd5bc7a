import type { KeyValueStorage } from '@/services/keyValueStorage';
import type { Services } from '@/services/services';

import { FakeAppearance } from './appearance';
import { FakeAppleSignIn, FakeAppleSignInButton } from './appleSignIn';
import { createFakeBarcodeCamera } from './barcodeCamera';
import { FakeBilling } from './billing';
import { FakeBiometrics } from './biometrics';
import { createShiftableClock } from './clock';
import { FakeCrashReporter } from './crashReporter';
import { FakeDocuments } from './documents';
import { FakeFileSharing } from './fileSharing';
import { silentHaptics } from './haptics';
import { FakeHealth } from './health';
import { createFakePhotos } from './photos';
import { FakePush } from './push';
import { FakeQuickActions } from './quickActions';
import { FakeSpeech } from './speech';
import { createPlainTokenStorage } from './tokenStorage';

/** The fakes that the dev entry and the Jest tests share. */
export function createFakeServices(storage: KeyValueStorage) {
  const clock = createShiftableClock();
  return {
    appearance: new FakeAppearance(),
    appleSignIn: new FakeAppleSignIn(),
    AppleSignInButton: FakeAppleSignInButton,
    BarcodeCamera: createFakeBarcodeCamera(),
    billing: new FakeBilling(storage, clock),
    biometrics: new FakeBiometrics(),
    clock,
    crashReporter: new FakeCrashReporter(),
    documents: new FakeDocuments(),
    fileSharing: new FakeFileSharing(),
    haptics: silentHaptics,
    health: new FakeHealth(),
    photos: createFakePhotos(),
    push: new FakePush(clock),
    quickActions: new FakeQuickActions(),
    speech: new FakeSpeech(),
    storage,
    tokenStorage: createPlainTokenStorage(storage),
  } satisfies Partial<Services>;
}
