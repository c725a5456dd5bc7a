import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { MAX_TIMES_PER_WEEK } from '@/api/generated/constants';
import { DateTimeField } from '@/components/ui/fields/DateTimeField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { getLocalDate } from '@/domain/dates';
import { getWallTime, resolveWallTime } from '@/domain/wallTime';
import { EVERY_WEEKDAY } from '@/domain/weekdays';
import { useFormat } from '@/hooks/useFormat';

import type { PromiseFormControl } from './usePromiseForm';
import { WeekdayPicker } from './WeekdayPicker';

/** A promise's date and time belong to no time zone, so the picker edits them in one without DST. */
const PICKER_TIMEZONE = 'UTC';
const MODES = ['fixedDays', 'weekly', 'once'] as const;
const DEFAULT_TIMES_PER_WEEK = 3;
const WEEKLY_TARGETS = Array.from({ length: MAX_TIMES_PER_WEEK }, (_, index) => index + 1);

export function ScheduleFields({ control }: { control: PromiseFormControl }) {
  const { t } = useTranslation();
  const repeatDays = useController({ control, name: 'repeatDays', rules: { deps: 'time' } }).field;
  const timesPerWeek = useController({ control, name: 'timesPerWeek' }).field;
  const [hiddenRepeatDays, setHiddenRepeatDays] = useState(EVERY_WEEKDAY);
  const fixedMode = repeatDays.value.length > 0 ? 'fixedDays' : 'once';
  const mode = timesPerWeek.value ? 'weekly' : fixedMode;

  function changeMode(nextMode: (typeof MODES)[number]): void {
    if (nextMode === mode) return;
    if (mode === 'fixedDays') setHiddenRepeatDays(repeatDays.value);
    timesPerWeek.onChange(nextMode === 'weekly' ? DEFAULT_TIMES_PER_WEEK : null);
    repeatDays.onChange({ fixedDays: hiddenRepeatDays, weekly: EVERY_WEEKDAY, once: [] }[nextMode]);
  }

  return (
    <>
      <SegmentedControl
        label={t('promises.form.repeat')}
        options={MODES.map((value) => ({ value, label: t(`promises.form.${value}`) }))}
        value={mode}
        onChange={changeMode}
      />
      {mode === 'fixedDays' && (
        <WeekdayPicker value={repeatDays.value} onChange={repeatDays.onChange} />
      )}
      {timesPerWeek.value ? (
        <WeeklyTargetPicker value={timesPerWeek.value} onChange={timesPerWeek.onChange} />
      ) : null}
      <TimeFields control={control} hasDate={mode === 'once'} />
    </>
  );
}

function WeeklyTargetPicker({ value, onChange }: { value: number; onChange(count: number): void }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  return (
    <Column gap="xs">
      <SegmentedControl
        label={t('promises.form.timesPerWeek')}
        options={WEEKLY_TARGETS.map((count) => ({ value: `${count}`, label: formatNumber(count) }))}
        value={`${value}`}
        onChange={(count) => onChange(Number(count))}
      />
      <Text variant="caption" tone="textMuted" align="center">
        {t('promises.form.weeklyHint', { days: t('promises.days.perWeek', { count: value }) })}
      </Text>
    </Column>
  );
}

function TimeFields({ control, hasDate }: { control: PromiseFormControl; hasDate: boolean }) {
  const { t } = useTranslation();
  const isAnyTime = useController({ control, name: 'isAnyTime', rules: { deps: 'time' } }).field;
  const date = useController({ control, name: 'date' }).field;
  const { field: time, fieldState } = useController({ control, name: 'time' });
  const modes = (['date', 'time'] as const).filter((mode) =>
    mode === 'date' ? hasDate : !isAnyTime.value,
  );
  return (
    <>
      <SegmentedControl
        label={t('promises.form.when')}
        options={[
          { value: 'fixed', label: t('promises.form.fixedTime') },
          { value: 'any', label: t('promises.anyTime') },
        ]}
        value={isAnyTime.value ? 'any' : 'fixed'}
        onChange={(value) => isAnyTime.onChange(value === 'any')}
      />
      {modes.length > 0 && (
        <DateTimeField
          key={modes.join()}
          modes={modes}
          value={resolveWallTime(date.value, time.value, PICKER_TIMEZONE)}
          timezone={PICKER_TIMEZONE}
          error={fieldState.error?.message}
          onChange={(value) => {
            date.onChange(getLocalDate(value, PICKER_TIMEZONE));
            time.onChange(getWallTime(value, PICKER_TIMEZONE));
          }}
        />
      )}
    </>
  );
}
