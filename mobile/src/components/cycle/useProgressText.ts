import { useTranslation } from 'react-i18next';

import type { CycleProgress } from '@/domain/cycle/cycle';
import { useFormat } from '@/hooks/useFormat';
import { useIsSmallWindow } from '@/hooks/useIsSmallWindow';
import { LONG_DATE } from '@/i18n/createFormatter';

export function useProgressText(progress: CycleProgress): { title: string; detail: string } {
  const { t } = useTranslation();
  const dateOptions = useIsSmallWindow() ? undefined : LONG_DATE;
  const date = useFormat().formatDate(progress.nextStart, dateOptions);
  const count = Math.abs(progress.daysUntilPeriod);
  const { unclampedLength: length } = progress;
  const clampedDetail = length === null ? null : t('cycle.status.clamped', { length, date });
  switch (progress.kind) {
    case 'learning':
      return {
        title: t('cycle.status.learningTitle'),
        detail: t('cycle.status.learning'),
      };
    case 'period':
      return {
        title: t('cycle.status.period'),
        detail: clampedDetail ?? t('cycle.status.nextAround', { date }),
      };
    case 'upcoming':
      return {
        title: t('cycle.status.upcoming', { count }),
        detail: clampedDetail ?? t('cycle.status.around', { date }),
      };
    case 'due':
      return { title: t('cycle.status.due'), detail: t('cycle.status.lateHelp') };
    case 'late':
      return { title: t('cycle.status.late', { count }), detail: t('cycle.status.lateHelp') };
  }
}
