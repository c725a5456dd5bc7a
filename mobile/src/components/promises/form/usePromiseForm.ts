import { zodResolver } from '@hookform/resolvers/zod';
import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { bounds } from '@/api/generated/bounds';
import { toZonedDate } from '@/domain/dates';
import { canScheduleAlarm } from '@/domain/notifications/planNotifications';
import {
  applyPromiseChange,
  pauseIfDeleted,
  type DailyPromise,
  type Mission,
  type PromiseFields,
} from '@/domain/promises/promises';
import { getWallTime, resolveWallTime } from '@/domain/wallTime';
import { EVERY_WEEKDAY } from '@/domain/weekdays';
import { useAccount } from '@/hooks/useAccount';
import { useCalendarDate } from '@/hooks/useClock';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useRecord, useRecords } from '@/hooks/useRecords';
import { useWrites } from '@/hooks/useWrites';
import { useServices } from '@/services/services';
import { closeSheet } from '@/stores/overlays';

export interface PromiseFormProps {
  promise?: DailyPromise;
  /** The initial values of a new promise. */
  defaults?: Partial<
    Pick<PromiseFields, 'title' | 'time' | 'isAnyTime' | 'repeatDays' | 'timesPerWeek' | 'goalId'>
  >;
  /** The unsaved input of an earlier form for the same promise. */
  draft?: FormValues;
}

type FormValues = z.infer<ReturnType<typeof usePromiseSchema>>;

export function usePromiseForm({ promise, defaults, draft }: PromiseFormProps) {
  const { t } = useTranslation();
  const { clock, device } = useServices();
  const writes = useWrites();
  const timezone = useAccount((account) => account.timezone);
  const today = useCalendarDate();
  // The id is fixed when the form opens, so a double tap on Save writes one promise.
  const [initial] = useState<PromiseFields>(() => ({
    id: device.createUuid(),
    title: '',
    time: getWallTime(startOfHour(addHours(toZonedDate(clock.getTime(), timezone), 1)), timezone),
    isAnyTime: false,
    repeatDays: EVERY_WEEKDAY,
    timesPerWeek: null,
    startDate: today,
    alarm: true,
    mission: 'none',
    active: true,
    goalId: null,
    pastSchedules: [],
    alarmChangedAt: null,
    ...(promise ?? defaults),
  }));
  const stored = useRecord('promises', initial.id);
  const form = useForm<FormValues>({
    resolver: zodResolver(usePromiseSchema(initial, promise === undefined)),
    defaultValues: {
      ...initial,
      // The switch is hidden without a time, and is on once a time is set.
      alarm: initial.alarm || initial.isAnyTime,
      date: initial.repeatDays.length === 0 ? initial.startDate : today,
    },
  });

  useEffect(() => {
    if (draft) form.reset(draft, { keepDefaultValues: true });
  }, [draft, form]);

  function chooseStartDate({ repeatDays, date }: FormValues): string {
    if (repeatDays.length === 0) return date;
    return promise?.repeatDays.length ? promise.startDate : today;
  }

  async function savePromise(values: FormValues): Promise<void> {
    const { date, ...editedFields } = values;
    const edited = {
      ...initial,
      ...editedFields,
      alarm: hasAlarm(values),
      startDate: chooseStartDate(values),
    };
    if (promise && writes.isUntouched<'promises'>(initial, edited)) return closeSheet();
    if (promise && !(await writes.confirmOverwrite('promises', promise))) return;
    const fields = applyPromiseChange(
      stored && pauseIfDeleted(stored, timezone),
      edited,
      clock.getTime(),
      timezone,
    );
    const isSaved = promise
      ? await writes.saveRecord('promises', fields)
      : await writes.createWithUndo('promises', fields, t('promises.created'));
    if (isSaved) closeSheet();
  }

  async function deletePromise(): Promise<void> {
    if (await writes.deleteWithUndo('promises', initial)) closeSheet();
  }

  return { form, savePromise, deletePromise };
}

export type PromiseFormControl = ReturnType<typeof usePromiseForm>['form']['control'];

function hasAlarm({ alarm, isAnyTime }: Pick<PromiseFields, 'alarm' | 'isAnyTime'>): boolean {
  return alarm && !isAnyTime;
}

function usePromiseSchema(initial: PromiseFields, isNew: boolean) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { buildTextSchema } = useFieldSchemas();
  const timezone = useAccount((account) => account.timezone);
  const today = useCalendarDate();
  const promises = useRecords('promises');
  return z
    .object({
      title: buildTextSchema(bounds.PromiseWrite.title),
      time: z.string(),
      isAnyTime: z.boolean(),
      repeatDays: z.array(z.number()),
      timesPerWeek: z.number().nullable(),
      /** The date of a promise that does not repeat. */
      date: z.string(),
      alarm: z.boolean(),
      mission: z.custom<Mission>(),
      active: z.boolean(),
    })
    .refine(
      ({ repeatDays, date, time, isAnyTime }) => {
        const isUnchanged = !isNew && date === initial.startDate && time === initial.time;
        if (repeatDays.length > 0 || isUnchanged) return true;
        if (isAnyTime) return date >= today;
        return resolveWallTime(date, time, timezone) > clock.getTime();
      },
      { path: ['time'], message: t('promises.form.timeHasPassed') },
    )
    .refine(
      (values) =>
        canScheduleAlarm(
          { ...initial, ...values, alarm: hasAlarm(values), startDate: values.date },
          promises,
          today,
        ),
      { path: ['alarm'], message: t('promises.form.tooManyAlarms') },
    );
}
