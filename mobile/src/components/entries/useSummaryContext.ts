import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';

import { localizeActivityName } from '@/domain/entries/activities';
import { useAccount } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useTracking } from '@/hooks/useTracking';

import { useActivities } from './workout/useActivities';
import { useFastFormat } from '../fasting/useFastFormat';

export interface EntrySummary {
  title: string;
  details: string[];
  /** Empty, as is `unit`, if the user hides the entry's metric. */
  value: string;
  unit: string;
}

export function formatSummaryValue({ value, unit }: EntrySummary, t: TFunction): string {
  return value && t('units.quantity', { value, unit });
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
    tracking: useTracking(),
  };
}
