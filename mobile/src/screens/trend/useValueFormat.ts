import { minutesInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { getMeasurementUnit } from '@/components/measurements/formatMeasurement';
import type { MetricProps } from '@/components/ui/Metric';
import { getNearestMood } from '@/domain/mood/moodTrend';
import type { TrendMetric } from '@/domain/stats/trends';
import { convertFromMetric, type DisplayUnit } from '@/domain/units';
import { useFormat } from '@/hooks/useFormat';

/** Every function takes a value of a `Trend`: metric, in minutes, or a mood's score. */
interface ValueFormat {
  /** How much of the metric is 1 on the axis, such as 60 to plot minutes as hours. */
  axisUnit: number;
  formatValue(value: number): string;
  buildHeadline(value: number): MetricProps;
}

export function useValueFormat(metric: TrendMetric): ValueFormat {
  const { t } = useTranslation();
  const format = useFormat();
  const { formatNumber } = format;

  function defineAmount(formatValue: (value: number) => string, unit: string): ValueFormat {
    return {
      axisUnit: 1,
      formatValue,
      buildHeadline: (value) => ({ value: formatNumber(value), unit }),
    };
  }

  function defineHours(unit: string): ValueFormat {
    return {
      axisUnit: minutesInHour,
      formatValue: format.formatDuration,
      buildHeadline: (minutes) => ({ value: format.formatDuration(minutes), unit }),
    };
  }

  function defineMeasure(displayUnit: DisplayUnit): ValueFormat {
    const unit = t(`units.${displayUnit.name}`);
    const formatAmount = (value: number) => formatNumber(convertFromMetric(value, displayUnit), 1);
    return {
      axisUnit: displayUnit.metricPerUnit,
      formatValue: (value) => t('units.quantity', { value: formatAmount(value), unit }),
      buildHeadline: (value) => ({
        value: formatAmount(value),
        unit: metric === 'weight' ? t('statsCharts.trend', { unit }) : unit,
      }),
    };
  }

  switch (metric) {
    case 'kcal':
      return defineAmount(format.formatKcal, t('statsCharts.kcalPerDay'));
    case 'protein':
    case 'carbs':
    case 'fat':
      return defineAmount(format.formatGrams, t('trends.gramsPerDay'));
    case 'steps':
      return defineAmount(
        (steps) => t('stats.stepCount', { steps: formatNumber(steps) }),
        t('statsCharts.stepsPerDay'),
      );
    case 'water':
      return {
        axisUnit: 1,
        formatValue: format.formatGlasses,
        buildHeadline: (count) => ({
          value: formatNumber(count, 1),
          unit: t('statsCharts.glassesPerDay', { count }),
        }),
      };
    case 'workout_minutes':
      return defineHours(t('trends.inTotal'));
    case 'fasting_hours':
      return defineHours(t('statsCharts.perFastingDay'));
    case 'sleep':
      return defineHours(t('statsCharts.perNight'));
    case 'mood': {
      const formatValue = (score: number) => t(`mood.moods.${getNearestMood(score)}`);
      return {
        axisUnit: 1,
        formatValue,
        buildHeadline: (score) => ({ value: formatValue(score), unit: t('mood.onAverage') }),
      };
    }
    case 'weight':
      return defineMeasure(format.weightUnit);
    case 'waist':
    case 'hips':
      return defineMeasure(format.lengthUnit);
    case 'body_fat':
      return defineMeasure(getMeasurementUnit('bodyFatPercent', format.lengthUnit));
  }
}
