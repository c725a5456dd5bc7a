// Hermes has no Intl.PluralRules.
import 'intl-pluralrules';

import { createInstance, type i18n } from 'i18next';

import type { Locale } from '@/api/types';

import * as catalog from './catalog';

type Catalog = typeof catalog;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: { [Topic in keyof Catalog]: Catalog[Topic]['en'] } };
  }
}

export function createI18n(locale: Locale): i18n {
  const translation = Object.fromEntries(
    Object.entries(catalog).map(([topic, messages]) => [topic, messages[locale]]),
  );
  const instance = createInstance();
  void instance.init({
    lng: locale,
    resources: { [locale]: { translation } },
    initAsync: false,
    // React Native renders strings as text, so HTML escaping would show as entities.
    interpolation: { escapeValue: false },
  });
  return instance;
}
