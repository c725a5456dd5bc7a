import * as catalog from './catalog';
import { createI18n } from './createI18n';

function flattenMessages(messages: object, prefix: string): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [[`${prefix}.${key}`, value]]
      : flattenMessages(value, `${prefix}.${key}`),
  );
}

function listPlaceholders(locale: 'en' | 'es' | 'ko' | 'ja') {
  const messages = Object.entries(catalog).flatMap(([topic, texts]) =>
    flattenMessages(texts[locale], topic),
  );
  return Object.fromEntries(messages.map(([key, text]) => [key, new Set(text.match(/{{\w+/g))]));
}

test.each(['es', 'ko', 'ja'] as const)('%s uses the placeholders of English', (locale) => {
  expect(listPlaceholders('en')).toMatchObject(listPlaceholders(locale));
});

test.each([
  ['en', 'glass'],
  ['es', 'vaso'],
  ['ko', '잔'],
  ['ja', '杯'],
] as const)('%s has a form for a count of one', (locale, expected) => {
  expect(createI18n(locale).t('units.glasses', { count: 1 })).toBe(expected);
});
