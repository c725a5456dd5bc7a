import { useNavigation } from '@react-navigation/native';

import type { LocalDate } from '@/domain/dates';
import { useCalendarDate, useToday } from '@/hooks/useClock';
import { closeAllSheets } from '@/stores/overlays';

import { QuickAddTile } from './QuickAddTile';
import { openCycleDayForm } from '../cycle/openCycleDayForm';
import { useIsCycleTracked } from '../cycle/useCycle';

/** While tracking is off, the tile leads to the Cycle screen, which offers to switch it on. */
export function CycleQuickAddTile({ date }: { date: LocalDate }) {
  const navigation = useNavigation();
  const isTracked = useIsCycleTracked();
  const calendarDate = useCalendarDate();
  const cycleDate = date === useToday() ? calendarDate : date;

  function openCycleScreen(): void {
    closeAllSheets();
    navigation.navigate('Cycle');
  }

  return (
    <QuickAddTile
      collection="cycleDays"
      onPress={isTracked ? () => openCycleDayForm(cycleDate) : openCycleScreen}
    />
  );
}
