import { useTranslation } from 'react-i18next';

import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';

import { useFastFormat } from '../fasting/useFastFormat';

export interface EntrySummary {
  title: string;
  details: string[];
  value: string;
  unit: string;
}

export type SummaryContext = ReturnType<typeof useSummaryContext>;

/** Returns the translator and formatters that the functions in `RECORD_TYPES` take. */
export function useSummaryContext() {
  const { t } = useTranslation();
  return { t, format: useFormat(), fastFormat: useFastFormat(), today: useToday() };
}
