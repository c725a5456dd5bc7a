import type { HealthDay } from '@/domain/health/healthDays';
import { joinDetails } from '@/domain/text';

import type { SummaryContext } from '../entries/useSummaryContext';

export function describeHealthDay(
  { steps, sleepMin }: HealthDay,
  { t, format }: Pick<SummaryContext, 't' | 'format'>,
): string {
  return joinDetails([
    steps !== null && t('stats.stepCount', { steps: format.formatNumber(steps) }),
    sleepMin !== null && `${t('health.sleep')} ${format.formatDuration(sleepMin)}`,
  ]);
}
