import type { KeyValueStorage } from '@/services/keyValueStorage';
import type { Services } from '@/services/services';

import { FakeAppleSignIn, FakeAppleSignInButton } from './appleSignIn';
import { FakeBilling } from './billing';
import { createShiftableClock } from './clock';
import { silentHaptics } from './haptics';
import { createFakePhotos } from './photos';
import { FakeSpeech } from './speech';
import { createPlainTokenStorage } from './tokenStorage';

/** The fakes that the dev entry and the Jest tests share. */
export function createFakeServices(storage: KeyValueStorage) {
  const clock = createShiftableClock();
  return {
    appleSignIn: new FakeAppleSignIn(),
    AppleSignInButton: FakeAppleSignInButton,
    billing: new FakeBilling(storage, clock),
    clock,
    haptics: silentHaptics,
    photos: createFakePhotos(),
    speech: new FakeSpeech(),
    storage,
    tokenStorage: createPlainTokenStorage(storage),
  } satisfies Partial<Services>;
}
