import { randomUUID } from 'expo-crypto';
import { getCalendars, getLocales } from 'expo-localization';
import { Linking, Share } from 'react-native';

import type { Locale, Schemas } from '@/api/types';
import { LOCALES } from '@/i18n/defineMessages';

import { trackSystemDialog } from './systemDialog';

const ISO_SUNDAY = 7;

export type DeviceSettings = Required<
  Pick<Schemas['AccountPatch'], 'locale' | 'region' | 'units' | 'timezone'>
>;

/** The user's choices in the system's settings. Null if the platform does not report one. */
export interface CalendarSettings {
  uses24HourClock: boolean | null;
  /** An ISO weekday: Monday is 1. */
  firstWeekday: number | null;
}

export interface Device {
  getSettings(): DeviceSettings;
  getCalendarSettings(): CalendarSettings;
  createUuid(): string;
  openSystemSettings(): void;
  /** Opens the system's share sheet. */
  shareText(text: string): Promise<void>;
}

function isSupportedLocale(languageCode: string | null): languageCode is Locale {
  return LOCALES.some((locale) => locale === languageCode);
}

export const nativeDevice: Device = {
  getSettings() {
    const locales = getLocales();
    return {
      locale: locales.map((locale) => locale.languageCode).find(isSupportedLocale) ?? 'en',
      region: locales[0].regionCode,
      units: locales[0].measurementSystem === 'us' ? 'imperial' : 'metric',
      timezone: getCalendars()[0].timeZone ?? 'UTC',
    };
  },
  getCalendarSettings() {
    const { uses24hourClock, firstWeekday } = getCalendars()[0];
    return {
      uses24HourClock: uses24hourClock,
      // The library counts weekdays from Sunday.
      firstWeekday: firstWeekday && (firstWeekday - 1 || ISO_SUNDAY),
    };
  },
  createUuid: randomUUID,
  openSystemSettings: () => void Linking.openSettings(),
  async shareText(text) {
    await trackSystemDialog(Share.share({ message: text }));
  },
};
