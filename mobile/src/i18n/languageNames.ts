import type { Locale } from '@/api/types';

/** Each name is in its own language, so that it is readable whichever language is active. */
export const LANGUAGE_NAMES: Record<Locale, string> = {
  en: 'English',
  es: 'Español',
  ko: '한국어',
  ja: '日本語',
};
