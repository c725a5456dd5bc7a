import type { LocalDate } from '@/domain/dates';
import { useToday } from '@/hooks/useClock';
import { useHasFeature, useOpenPaywall } from '@/hooks/useFeature';

import { QuickAddTile } from './QuickAddTile';
import { openEndFastForm, openPastFastForm, openStartFastForm } from '../fasting/openFastForm';
import { useActiveFast } from '../fasting/useFasting';

/** Starts or ends today's fast, or adds one that ended on an earlier `date`. */
export function FastingQuickAddTile({ date }: { date: LocalDate }) {
  const isToday = useToday() === date;
  const activeFast = useActiveFast();
  const hasFasting = useHasFeature('fasting');
  const openPaywall = useOpenPaywall();

  if (activeFast && isToday) {
    return <QuickAddTile collection="fasts" onPress={() => openEndFastForm(activeFast)} />;
  }
  if (!hasFasting) return <QuickAddTile collection="fasts" isLocked onPress={openPaywall} />;
  return (
    <QuickAddTile
      collection="fasts"
      onPress={isToday ? openStartFastForm : () => openPastFastForm(date)}
    />
  );
}
