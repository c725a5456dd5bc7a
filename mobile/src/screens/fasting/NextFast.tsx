import { minutesInDay, minutesInHour } from 'date-fns/constants';
import { useTranslation } from 'react-i18next';

import { openStartFastForm } from '@/components/fasting/openFastForm';
import { PlanControl } from '@/components/fasting/PlanControl';
import { useFastingPlan } from '@/components/fasting/useFasting';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { FASTING_HOURS } from '@/domain/fasting/fasting';
import { useFormat } from '@/hooks/useFormat';
import { useWrites } from '@/hooks/useWrites';

import { FastRing } from './FastRing';
import { openScheduleForm } from './ScheduleForm';
import { useSchedule } from './useSchedule';

export function NextFast() {
  const { t } = useTranslation();
  const { formatDuration } = useFormat();
  const { updateProfile } = useWrites();
  const { startTime, formatWindow } = useSchedule();
  const plan = useFastingPlan();
  const fastingMinutes = FASTING_HOURS[plan] * minutesInHour;
  return (
    <>
      <PlanControl value={plan} onChange={(fastingPlan) => updateProfile({ fastingPlan })} />
      <FastRing
        progress={0}
        label={t('fasting.timer.fastFor')}
        value={formatDuration(fastingMinutes)}
        detail={t('fasting.timer.eatingWindow', {
          duration: formatDuration(minutesInDay - fastingMinutes),
        })}
      />
      <Button label={t('fasting.actions.start')} tone="fasting" onPress={openStartFastForm} />
      <Section>
        <ListRow
          icon="bell-outline"
          area="fasting"
          title={t('fasting.schedule.title')}
          subtitle={startTime ? formatWindow(plan, startTime) : t('fasting.schedule.off')}
          onPress={openScheduleForm}
        />
      </Section>
    </>
  );
}
