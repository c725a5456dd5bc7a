import type { LocalDate } from '@/domain/dates';
import { useCalendarDate, useToday } from '@/hooks/useClock';

import { QuickAddTile } from './QuickAddTile';
import { openCycleDayForm } from '../cycle/openCycleDayForm';

export function CycleQuickAddTile({ date }: { date: LocalDate }) {
  const calendarDate = useCalendarDate();
  const cycleDate = date === useToday() ? calendarDate : date;
  return <QuickAddTile collection="cycleDays" onPress={() => openCycleDayForm(cycleDate)} />;
}
