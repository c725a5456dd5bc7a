import { createContext, use, type ComponentType } from 'react';

import type { Appearance } from './appearance';
import type { AppleSignIn } from './appleSignIn';
import type { AppleSignInButtonProps } from './AppleSignInButton';
import type { Billing } from './billing';
import type { Biometrics } from './biometrics';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { CrashReporter } from './crashReporter';
import type { DateTimePickerProps } from './DateTimePicker';
import type { Device } from './device';
import type { FileSharing } from './fileSharing';
import type { Haptics } from './haptics';
import type { Health } from './health';
import type { KeyValueStorage } from './keyValueStorage';
import type { Photos } from './photos';
import type { Push } from './push';
import type { Speech } from './speech';
import type { TokenStorage } from './tokenStorage';
import type { Transport } from './transport';

/** Everything outside the JavaScript runtime. An entry point passes these to `App`. */
export interface Services {
  appearance: Appearance;
  appleSignIn: AppleSignIn;
  AppleSignInButton: ComponentType<AppleSignInButtonProps>;
  billing: Billing;
  biometrics: Biometrics;
  clock: Clock;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  device: Device;
  fileSharing: FileSharing;
  haptics: Haptics;
  health: Health;
  photos: Photos;
  push: Push;
  speech: Speech;
  storage: KeyValueStorage;
  tokenStorage: TokenStorage;
  transport: Transport;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider.');
  return services;
}
