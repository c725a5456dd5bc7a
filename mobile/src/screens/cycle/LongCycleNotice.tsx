import { useTranslation } from 'react-i18next';

import { openPeriodRangeForm } from '@/components/cycle/openCycleDayForm';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { estimateMissedPeriod, type Cycle } from '@/domain/cycle/cycle';
import { useFormat } from '@/hooks/useFormat';

import { useCycleExclusion } from './useCycleExclusion';

export function LongCycleNotice({ cycle, periodLength }: { cycle: Cycle; periodLength: number }) {
  const { t } = useTranslation();
  const date = useFormat().formatDate(cycle.start, { month: 'long', day: 'numeric' });
  const { isExcluded, setExcluded } = useCycleExclusion(cycle);
  if (isExcluded) return null;
  return (
    <Notice
      icon="calendar-question"
      area="weight"
      title={t('cycle.longCycle.title')}
      message={t('cycle.longCycle.message', { date, length: cycle.length })}
    >
      <Button
        label={t('cycle.longCycle.exclude')}
        variant="text"
        tone="weight"
        onPress={() => setExcluded(true)}
      />
      <Button
        label={t('cycle.longCycle.add')}
        tone="weight"
        isCompact
        onPress={() => openPeriodRangeForm(estimateMissedPeriod(cycle, periodLength))}
      />
    </Notice>
  );
}
