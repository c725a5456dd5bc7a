import { createContext, use } from 'react';

import type { Formatter } from '@/i18n/createFormatter';

export const FormatterContext = createContext<Formatter | null>(null);

/** Returns formatters for the user's language, region, time zone and units. */
export function useFormat(): Formatter {
  const formatter = use(FormatterContext);
  if (!formatter) throw new Error('useFormat requires a FormatterContext provider.');
  return formatter;
}
