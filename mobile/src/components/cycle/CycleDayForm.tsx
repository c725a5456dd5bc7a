import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { bounds } from '@/api/generated/bounds';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/fields/FormTextField';
import { ListRow } from '@/components/ui/ListRow';
import { SheetFooter } from '@/components/ui/overlays/SheetFooter';
import { SheetTitle } from '@/components/ui/overlays/SheetTitle';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { FLOWS } from '@/domain/cycle/cycle';
import type { LocalDate } from '@/domain/dates';
import { deriveDailyId } from '@/domain/records';
import { useAccount } from '@/hooks/useAccount';
import { useCalendarDate } from '@/hooks/useClock';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useFormat } from '@/hooks/useFormat';
import { useRecords } from '@/hooks/useRecords';
import { useRejectedRecord } from '@/hooks/useRejectedRecord';
import { useWrites } from '@/hooks/useWrites';
import { closeSheet } from '@/stores/overlays';
import { spacing } from '@/theme/tokens';

import { FlowField } from './FlowField';
import { DateChipTitle } from '../daily/DateChipTitle';
import { DeleteRecordButton } from '../entries/DeleteRecordButton';
import { RECORD_APPEARANCES } from '../entries/recordAppearances';
import { describeMoodDay } from '../mood/describeMoodDay';
import { openMoodForm } from '../mood/MoodForm';

const NOTE_BOUNDS = bounds.CycleDayWrite.note;

/** Edits the record of `date`, or creates one if that date has none. */
export function CycleDayForm(props: { date: LocalDate }) {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormat();
  const { confirmOverwrite, saveRecord, createWithUndo } = useWrites();
  const today = useCalendarDate();
  const userId = useAccount((account) => account.id);
  const days = useRecords('cycleDays');
  const findDay = (date: LocalDate) => days.find((day) => day.date === date);
  const [editedDay] = useState(() => findDay(props.date));
  const rejectedDay = useRejectedRecord<'cycleDays'>(
    deriveDailyId(userId, 'cycleDays', props.date),
  );
  const initialDay = rejectedDay ?? editedDay;

  const schema = z.object({
    date: z.string().refine((date) => date <= today, t('cycle.form.futureDate')),
    flow: z.enum(FLOWS),
    isPeriodStart: z.boolean().nullable(),
    note: z.string().trim().max(NOTE_BOUNDS.maxLength, t('validation.tooLong', NOTE_BOUNDS)),
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: {
      date: props.date,
      flow: initialDay?.flow ?? 'medium',
      isPeriodStart: initialDay?.isPeriodStart ?? null,
      note: initialDay?.note ?? '',
    },
  });
  const dateInput = useController({ control, name: 'date' });
  const flowInput = useController({ control, name: 'flow' });
  const startInput = useController({ control, name: 'isPeriodStart' });
  const moodDay = useRecords('moodDays').find(({ date }) => date === dateInput.field.value);
  useDiscardGuard(formState.isDirty);

  const saveDay = handleSubmit(async ({ date, flow, note, isPeriodStart }) => {
    if (editedDay && !rejectedDay && !formState.isDirty) return closeSheet();
    if (editedDay && !(await confirmOverwrite('cycleDays', editedDay))) return;
    const storedDay = findDay(date);
    // A date picked in the form can have a note that the form never showed.
    const unseenNote = editedDay ? null : (storedDay?.note ?? null);
    const fields = {
      id: deriveDailyId(userId, 'cycleDays', date),
      date,
      flow,
      note: note || unseenNote,
      isCycleExcluded: storedDay?.isCycleExcluded ?? false,
      isPeriodStart: isPeriodStart ?? storedDay?.isPeriodStart ?? null,
    };
    const name = t(flow === 'spotting' ? 'cycle.flows.spotting' : 'cycle.marks.period');
    const isSaved = storedDay
      ? await saveRecord('cycleDays', fields)
      : await createWithUndo('cycleDays', fields, t('entries.added', { name }));
    if (isSaved) closeSheet();
  });

  return (
    <>
      {editedDay ? (
        <SheetTitle
          title={formatRelativeDate(editedDay.date, today)}
          badge={RECORD_APPEARANCES.cycleDays}
          accessory={<DeleteRecordButton collection="cycleDays" record={editedDay} />}
        />
      ) : (
        <DateChipTitle
          title={t('cycle.logPeriod')}
          date={dateInput.field.value}
          today={today}
          error={dateInput.fieldState.error?.message}
          onChange={dateInput.field.onChange}
        />
      )}
      <FlowField value={flowInput.field.value} onChange={flowInput.field.onChange} />
      {startInput.field.value !== null && (
        <SwitchRow
          icon="calendar-start"
          area="cycle"
          title={t('cycle.earlyFlow.switch')}
          value={startInput.field.value}
          onChange={startInput.field.onChange}
        />
      )}
      <FormTextField
        control={control}
        name="note"
        label={t('cycle.form.note')}
        placeholder={t('cycle.form.notePlaceholder')}
        multiline
        scrollEnabled={false}
        style={styles.note}
      />
      {moodDay && (
        <ListRow
          {...RECORD_APPEARANCES.moodDays}
          title={t('entries.types.moodDays')}
          subtitle={describeMoodDay(moodDay, t)}
          // Another sheet would replace this one, and its input.
          onPress={formState.isDirty ? undefined : () => openMoodForm(moodDay.date)}
        />
      )}
      <SheetFooter>
        <Button label={t('common.save')} tone="cycle" onPress={saveDay} />
      </SheetFooter>
    </>
  );
}

const styles = StyleSheet.create({ note: { paddingVertical: spacing.md } });
