import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { PLAN_OPTIONS } from '@/components/fasting/PlanControl';
import { useFastingPlan } from '@/components/fasting/useFasting';
import { Button } from '@/components/ui/Button';
import { DateTimeField } from '@/components/ui/fields/DateTimeField';
import { PickerField } from '@/components/ui/fields/PickerField';
import { SheetFooter } from '@/components/ui/overlays/SheetFooter';
import { SheetTitle } from '@/components/ui/overlays/SheetTitle';
import { Section } from '@/components/ui/Section';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { getWallTime, resolveWallTime } from '@/domain/wallTime';
import { useToday } from '@/hooks/useClock';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useWrites } from '@/hooks/useWrites';
import { closeSheet, openSheet } from '@/stores/overlays';
import { useStores } from '@/stores/stores';

import { useSchedule } from './useSchedule';

const DEFAULT_START_TIME = '20:00';

export function openScheduleForm(): void {
  openSheet(<ScheduleForm />);
}

function ScheduleForm() {
  const { t } = useTranslation();
  const { updateProfile } = useWrites();
  const { startTime, formatWindow } = useSchedule();
  const { preferences } = useStores();
  const today = useToday();
  const { control, handleSubmit, formState } = useForm({
    defaultValues: {
      plan: useFastingPlan(),
      isDaily: startTime !== null,
      time: startTime ?? DEFAULT_START_TIME,
    },
  });
  const plan = useController({ control, name: 'plan' }).field;
  const isDaily = useController({ control, name: 'isDaily' }).field;
  const time = useController({ control, name: 'time' }).field;
  useDiscardGuard(formState.isDirty);

  const saveSchedule = handleSubmit(async (values) => {
    if (values.isDaily) preferences.setState({ areFastingRemindersEnabled: true });
    const fastingStartTime = values.isDaily ? values.time : null;
    if (await updateProfile({ fastingPlan: values.plan, fastingStartTime })) closeSheet();
  });

  return (
    <>
      <SheetTitle title={t('fasting.schedule.title')} />
      <Section>
        <SwitchRow
          icon="bell-outline"
          area="fasting"
          title={t('fasting.schedule.remind')}
          subtitle={
            isDaily.value ? formatWindow(plan.value, time.value) : t('fasting.schedule.off')
          }
          value={isDaily.value}
          onChange={isDaily.onChange}
        />
      </Section>
      {isDaily.value && (
        <DateTimeField
          modes={['time']}
          labels={{ time: t('fasting.form.startTime') }}
          value={resolveWallTime(today, time.value, 'UTC')}
          timezone="UTC"
          onChange={(instant) => time.onChange(getWallTime(instant, 'UTC'))}
        />
      )}
      <PickerField
        label={t('fasting.plan')}
        options={PLAN_OPTIONS}
        value={plan.value}
        onChange={plan.onChange}
      />
      <Text variant="caption" tone="textMuted" align="center">
        {t('fasting.schedule.help')}
      </Text>
      <SheetFooter>
        <Button label={t('common.save')} tone="fasting" onPress={saveSchedule} />
      </SheetFooter>
    </>
  );
}
