import { useTranslation } from 'react-i18next';

import type { Workout } from '@/api/types';
import { LabeledValue } from '@/components/ui/LabeledValue';
import { useFormat } from '@/hooks/useFormat';
import { useTracking } from '@/hooks/useTracking';

interface EnergyValuesProps {
  workout: Pick<Workout, 'durationMin' | 'isDurationEstimated' | 'kcalBurned'>;
}

/** The duration and the kcal, as cells of a `Row`. */
export function EnergyValues({ workout }: EnergyValuesProps) {
  const { t } = useTranslation();
  const { calories: showsCalories } = useTracking();
  const { formatDuration, formatNumber } = useFormat();
  return (
    <>
      {workout.durationMin !== null && (
        <LabeledValue
          value={formatDuration(workout.durationMin)}
          label={t(workout.isDurationEstimated ? 'strength.estimated' : 'strength.duration')}
        />
      )}
      {showsCalories && (
        <LabeledValue value={formatNumber(workout.kcalBurned)} label={t('units.kcal')} />
      )}
    </>
  );
}
