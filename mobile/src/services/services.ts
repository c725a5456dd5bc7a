import { createContext, use, type ComponentType } from 'react';

import type { Appearance } from './appearance';
import type { AppleSignIn } from './auth/appleSignIn';
import type { AppleSignInButtonProps } from './auth/AppleSignInButton';
import type { Biometrics } from './auth/biometrics';
import type { TokenStorage } from './auth/tokenStorage';
import type { Billing } from './billing/billing';
import type { Clock } from './clock';
import type { Connectivity } from './connectivity';
import type { CrashReporter } from './crashReporter';
import type { DateTimePickerProps } from './dateTimePicker/DateTimePicker';
import type { Device } from './device';
import type { Haptics } from './haptics';
import type { Health } from './health/health';
import type { KeyValueStorage } from './keyValueStorage';
import type { BarcodeCameraProps } from './media/BarcodeCamera';
import type { Documents } from './media/documents';
import type { FileSharing } from './media/fileSharing';
import type { Photos } from './media/photos';
import type { Speech } from './media/speech';
import type { Push } from './push/push';
import type { QuickActions } from './quickActions/quickActions';
import type { Transport } from './transport';

/** Everything outside the JavaScript runtime. An entry point passes these to `App`. */
export interface Services {
  appearance: Appearance;
  appleSignIn: AppleSignIn;
  AppleSignInButton: ComponentType<AppleSignInButtonProps>;
  BarcodeCamera: ComponentType<BarcodeCameraProps>;
  billing: Billing;
  biometrics: Biometrics;
  clock: Clock;
  connectivity: Connectivity;
  crashReporter: CrashReporter;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  device: Device;
  documents: Documents;
  fileSharing: FileSharing;
  haptics: Haptics;
  health: Health;
  photos: Photos;
  push: Push;
  quickActions: QuickActions;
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
