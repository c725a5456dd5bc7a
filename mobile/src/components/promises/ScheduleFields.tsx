import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '@/components/ui/fields/DateTimeField';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { getLocalDate } from '@/domain/dates';
import { getWallTime, resolveWallTime } from '@/domain/wallTime';
import { EVERY_WEEKDAY } from '@/domain/weekdays';

import type { PromiseFormControl } from './usePromiseForm';
import { WeekdayPicker } from './WeekdayPicker';

/** A promise's date and time belong to no time zone, so the picker edits them in one without DST. */
const PICKER_TIMEZONE = 'UTC';

export function ScheduleFields({ control }: { control: PromiseFormControl }) {
  const { t } = useTranslation();
  const repeatDays = useController({ control, name: 'repeatDays', rules: { deps: 'time' } }).field;
  const date = useController({ control, name: 'date' }).field;
  const { field: time, fieldState } = useController({ control, name: 'time' });
  const isRepeating = repeatDays.value.length > 0;
  const [hiddenRepeatDays, setHiddenRepeatDays] = useState(EVERY_WEEKDAY);

  function changeMode(mode: 'repeat' | 'once'): void {
    if (isRepeating === (mode === 'repeat')) return;
    if (isRepeating) setHiddenRepeatDays(repeatDays.value);
    repeatDays.onChange(isRepeating ? [] : hiddenRepeatDays);
  }

  return (
    <>
      <SegmentedControl
        label={t('promises.form.repeat')}
        options={[
          { value: 'repeat', label: t('promises.form.repeat') },
          { value: 'once', label: t('promises.form.once') },
        ]}
        value={isRepeating ? 'repeat' : 'once'}
        onChange={changeMode}
      />
      {isRepeating && <WeekdayPicker value={repeatDays.value} onChange={repeatDays.onChange} />}
      <DateTimeField
        modes={isRepeating ? ['time'] : ['date', 'time']}
        value={resolveWallTime(date.value, time.value, PICKER_TIMEZONE)}
        timezone={PICKER_TIMEZONE}
        error={fieldState.error?.message}
        onChange={(value) => {
          date.onChange(getLocalDate(value, PICKER_TIMEZONE));
          time.onChange(getWallTime(value, PICKER_TIMEZONE));
        }}
      />
    </>
  );
}
