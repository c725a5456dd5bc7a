import { useNavigation } from '@react-navigation/native';

import type { LocalDate } from '@/domain/dates';
import { closeAllSheets } from '@/stores/overlays';

import { QuickAddTile } from './QuickAddTile';
import { openCycleDayForm } from '../cycle/openCycleDayForm';
import { useIsCycleTracked } from '../cycle/useCycle';

/** While tracking is off, the tile leads to the Cycle screen, which offers to switch it on. */
export function CycleQuickAddTile({ date }: { date: LocalDate }) {
  const navigation = useNavigation();
  const isTracked = useIsCycleTracked();

  function openCycleScreen(): void {
    closeAllSheets();
    navigation.navigate('Cycle');
  }

  return (
    <QuickAddTile
      collection="cycleDays"
      onPress={isTracked ? () => openCycleDayForm(date) : openCycleScreen}
    />
  );
}
