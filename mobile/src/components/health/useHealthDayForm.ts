import { zodResolver } from '@hookform/resolvers/zod';
import { minutesInHour } from 'date-fns/constants';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { bounds } from '@/api/generated/bounds';
import { TYPED_DEVICE_ID } from '@/api/generated/constants';
import type { LocalDate } from '@/domain/dates';
import { useCalendarDate } from '@/hooks/useClock';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormat } from '@/hooks/useFormat';
import { getRetentionStart } from '@/sync/replica/retention';

import { useDailyEditor } from '../daily/useDailyEditor';

const MAX_SLEEP_MINUTES = bounds.HealthDayWrite.sleepMin.maximum;

export function useHealthDayForm(initialDate?: LocalDate) {
  const { formatInputNumber } = useFormat();
  const today = useCalendarDate();
  // The device holds no older reading, so a save would replace one unseen.
  const earliestDate = getRetentionStart(today);
  const editor = useDailyEditor('healthDays', {
    initialDate,
    earliestDate,
    ownerId: TYPED_DEVICE_ID,
  });
  const { id, date, record } = editor;
  const storedSleepMin = record?.sleepMin ?? null;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(useHealthDaySchema()),
    values: {
      hours: formatInputNumber(storedSleepMin && Math.floor(storedSleepMin / minutesInHour)),
      minutes: formatInputNumber(storedSleepMin && storedSleepMin % minutesInHour),
      steps: formatInputNumber(record?.steps),
    },
    resetOptions: { keepDirtyValues: true },
  });
  const isDirty = Object.keys(formState.dirtyFields).length > 0;
  useDiscardGuard(isDirty);

  const saveDay = handleSubmit(({ steps, sleepMin }) => {
    if (steps === null && sleepMin === null) return editor.saveFields(null);
    const isStepMinimum = steps === record?.steps ? record.isStepMinimum : date === today;
    const deviceId = TYPED_DEVICE_ID;
    return editor.saveFields({ id, deviceId, date, steps, sleepMin, isStepMinimum });
  });

  return { editor, control, isDirty, saveDay };
}

function useHealthDaySchema() {
  const { t } = useTranslation();
  const { formatRangeError } = useFormat();
  const { buildOptionalNumberSchema } = useFieldSchemas();
  const hoursRule = {
    label: t('health.sleep'),
    unit: t('units.h'),
    minimum: 0,
    maximum: MAX_SLEEP_MINUTES / minutesInHour,
  };
  return z
    .object({
      hours: buildOptionalNumberSchema(hoursRule),
      minutes: buildOptionalNumberSchema({
        label: t('typedHealth.sleepMinutes'),
        isInteger: true,
        minimum: 0,
        maximum: minutesInHour - 1,
      }),
      steps: buildOptionalNumberSchema({
        ...bounds.HealthDayWrite.steps,
        label: t('health.steps'),
        isInteger: true,
      }),
    })
    .transform(({ hours, minutes, steps }) => ({
      steps,
      sleepMin:
        hours === null && minutes === null
          ? null
          : Math.round((hours ?? 0) * minutesInHour + (minutes ?? 0)),
    }))
    .refine(({ sleepMin }) => (sleepMin ?? 0) <= MAX_SLEEP_MINUTES, {
      path: ['hours'],
      message: formatRangeError(hoursRule),
    });
}
