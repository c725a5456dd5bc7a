import type { Locale } from '@/api/types';

export const LOCALES = ['en', 'es', 'ko', 'ja'] as const satisfies readonly Locale[];

type Translation<English> = {
  [Key in keyof English]: English[Key] extends string ? string : Translation<English[Key]>;
};

/** Korean and Japanese have one plural form, `_other`. */
type TranslationWithoutSingular<English> = {
  [Key in keyof English as Exclude<Key, `${string}_one`>]: English[Key] extends string
    ? string
    : TranslationWithoutSingular<English[Key]>;
};

/**
 * Declares one topic's text. A key that is missing from a language, or is not in English, is a
 * type error. Translations are model-written.
 */
export function defineMessages<English>(messages: {
  en: English;
  es: NoInfer<Translation<English>>;
  ko: NoInfer<TranslationWithoutSingular<English>>;
  ja: NoInfer<TranslationWithoutSingular<English>>;
}) {
  return messages;
}
