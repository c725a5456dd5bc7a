import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button } from '@/components/ui/Button';
import { LocalDateField } from '@/components/ui/fields/LocalDateField';
import { SheetFooter } from '@/components/ui/overlays/SheetFooter';
import { SheetTitle } from '@/components/ui/overlays/SheetTitle';
import { countRangeDays, FLOWS, listUnloggedDates, type PeriodRange } from '@/domain/cycle/cycle';
import { countDaysBetween, shiftDate, type LocalDate } from '@/domain/dates';
import { deriveDailyId } from '@/domain/records';
import { useAccount } from '@/hooks/useAccount';
import { useCalendarDate } from '@/hooks/useClock';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useRecords } from '@/hooks/useRecords';
import { useWrites } from '@/hooks/useWrites';
import { closeSheet } from '@/stores/overlays';

import { FlowField } from './FlowField';
import { RECORD_APPEARANCES } from '../entries/recordAppearances';

const MAX_RANGE_DAYS = 14;

/** Logs one flow on every day of a range. A day that is already logged stays as it is. */
export function PeriodRangeForm({ initialRange }: { initialRange: PeriodRange }) {
  const { t } = useTranslation();
  const { saveRecord, deleteRecord, offerUndo } = useWrites();
  const today = useCalendarDate();
  const userId = useAccount((account) => account.id);
  const days = useRecords('cycleDays');

  function findRangeError(range: PeriodRange): string | null {
    if (range.lastDate > today) return t('cycle.form.futureDate');
    if (range.lastDate < range.firstDate) return t('cycle.form.endBeforeStart');
    if (countRangeDays(range) > MAX_RANGE_DAYS) {
      return t('cycle.form.tooLong', { maximum: MAX_RANGE_DAYS });
    }
    return listUnloggedDates(range, days).length === 0 ? t('cycle.form.alreadyLogged') : null;
  }

  const schema = z
    .object({ firstDate: z.string(), lastDate: z.string(), flow: z.enum(FLOWS) })
    .superRefine((range, context) => {
      const message = findRangeError(range);
      if (message) context.addIssue({ code: 'custom', path: ['lastDate'], message });
    });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { ...initialRange, flow: 'medium' as const },
  });
  const first = useController({ control, name: 'firstDate' });
  const last = useController({ control, name: 'lastDate' });
  const flowInput = useController({ control, name: 'flow' });
  useDiscardGuard(formState.isDirty);

  /** The last day moves with the first, as far as today. */
  function moveRange(firstDate: LocalDate): void {
    const lastDate = shiftDate(last.field.value, countDaysBetween(first.field.value, firstDate));
    first.field.onChange(firstDate);
    last.field.onChange(lastDate < today ? lastDate : today);
  }

  const savePeriod = handleSubmit(async ({ flow, ...range }) => {
    const newDays = listUnloggedDates(range, days).map((date) => ({
      id: deriveDailyId(userId, 'cycleDays', date),
      date,
      flow,
      note: null,
      isCycleExcluded: false,
      isPeriodStart: null,
    }));
    const writeDays = async (write: typeof saveRecord<'cycleDays'>) =>
      (await Promise.all(newDays.map((day) => write('cycleDays', day)))).every(Boolean);

    if (!(await writeDays(saveRecord))) return;
    closeSheet();
    const name = t('cycle.days', { count: newDays.length });
    offerUndo(t('entries.added', { name }), () => writeDays(deleteRecord));
  });

  return (
    <>
      <SheetTitle title={t('cycle.addPastPeriod')} badge={RECORD_APPEARANCES.cycleDays} />
      <LocalDateField
        label={t('cycle.form.firstDay')}
        value={first.field.value}
        onChange={moveRange}
      />
      <LocalDateField
        label={t('cycle.form.lastDay')}
        value={last.field.value}
        error={last.fieldState.error?.message}
        onChange={last.field.onChange}
      />
      <FlowField value={flowInput.field.value} onChange={flowInput.field.onChange} />
      <SheetFooter>
        <Button label={t('common.save')} tone="cycle" onPress={savePeriod} />
      </SheetFooter>
    </>
  );
}
