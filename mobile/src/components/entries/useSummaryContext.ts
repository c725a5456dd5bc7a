import { useTranslation } from 'react-i18next';

import { localizeActivityName } from '@/domain/entries/activities';
import { useAccount } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';

import { useActivities } from './workout/useActivities';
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
  const activities = useActivities();
  const locale = useAccount((account) => account.locale);
  return {
    t,
    formatActivity: (name: string) => localizeActivityName(activities, name, locale),
    format: useFormat(),
    fastFormat: useFastFormat(),
    today: useToday(),
  };
}
