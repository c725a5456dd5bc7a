import { useTranslation } from 'react-i18next';

import { useTracking } from '@/hooks/useTracking';

import { HEALTH_APPEARANCES } from './healthAppearances';
import { RECORD_APPEARANCES } from '../entries/recordAppearances';

/** Returns the label, icon and area of the sleep and steps form, which omits a hidden metric. */
export function useHealthDayHeading() {
  const { t } = useTranslation();
  const { sleep, steps } = useTracking();
  if (sleep === steps)
    return { ...RECORD_APPEARANCES.healthDays, label: t('entries.types.healthDays') };
  const metric = sleep ? 'sleep' : 'steps';
  return { ...HEALTH_APPEARANCES[metric], label: t(`health.${metric}`) };
}
