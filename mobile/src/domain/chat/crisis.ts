import {
  CRISIS_PATTERNS_BY_LOCALE,
  CRISIS_REPLIES,
  HELPLINE_DIRECTORY,
  HELPLINES_BY_REGION,
} from '@/api/generated/constants';
import type { Schemas } from '@/api/types';

const SIGNALS = Object.entries(CRISIS_PATTERNS_BY_LOCALE).map(([locale, patterns]) => ({
  locale: locale as Schemas['Locale'],
  pattern: new RegExp(patterns.join('|')),
}));

/** Returns the language of the self-harm or eating-disorder signal in `text`, as the server does. */
export function detectCrisisLocale(text: string): Schemas['Locale'] | undefined {
  const normalizedText = text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .replace(/’/g, "'");
  return SIGNALS.find(({ pattern }) => pattern.test(normalizedText))?.locale;
}

export function buildCrisisReply(locale: Schemas['Locale'], region: string | null): string {
  const helplines: Partial<Record<string, string>> = HELPLINES_BY_REGION;
  const helpline = helplines[region ?? ''] ?? HELPLINE_DIRECTORY;
  return CRISIS_REPLIES[locale].replace('{helpline}', helpline);
}
