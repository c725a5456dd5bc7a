import { useTranslation } from 'react-i18next';

import type { Report } from '@/api/types';
import { RECORD_APPEARANCES } from '@/components/entries/recordAppearances';
import { HEALTH_APPEARANCES } from '@/components/health/healthAppearances';
import { useFormat } from '@/hooks/useFormat';
import { useTracking } from '@/hooks/useTracking';

const APPEARANCES = { ...RECORD_APPEARANCES, ...HEALTH_APPEARANCES };
const MAX_METRIC_COUNT = 3;

/** Returns the first metrics that the report has and the user tracks, formatted for display. */
export function useReportMetrics(figures: Report['figures']) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const tracking = useTracking();
  const target = figures.waterTargetGlasses;
  const candidates = [
    ['meals', tracking.calories, figures.kcalIn, t('units.kcal')],
    ['workouts', tracking.workouts, figures.workoutMin, t('reports.figures.minutesUnit')],
    ['water', tracking.water, figures.glasses, t('units.glasses', { count: figures.glasses ?? 0 })],
    ['fasts', tracking.fasting, figures.fastingHours, t('reports.figures.hoursUnit')],
    ['steps', tracking.steps, figures.steps, t('reports.figures.stepsUnit')],
  ] as const;
  return candidates
    .flatMap(([name, isTracked, value, unit]) => {
      if (!isTracked || value === null) return [];
      return {
        ...APPEARANCES[name],
        label: t(`reports.figures.${name}`),
        value: formatNumber(value, Number.isInteger(value) ? 0 : 1),
        unit,
        caption:
          name === 'water' ? t('reports.figures.glassesUnit', { target, count: target }) : unit,
      };
    })
    .slice(0, MAX_METRIC_COUNT);
}
