import { useTranslation } from 'react-i18next';

import { SheetTitle } from '@/components/ui/overlays/SheetTitle';
import { Row } from '@/components/ui/Stack';
import type { LocalDate } from '@/domain/dates';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { openSheet } from '@/stores/overlays';

import { CycleQuickAddTile } from './CycleQuickAddTile';
import { FastingQuickAddTile } from './FastingQuickAddTile';
import { LogAgainList } from './LogAgainList';
import { QuickAddTile } from './QuickAddTile';
import { WaterCard } from './WaterCard';
import { openNewEntryForm } from '../entries/openEntryForm';
import { openPromiseForm } from '../promises/openPromiseForm';

/** `date` is the day to add to; it defaults to today. */
export function openQuickAdd(date?: LocalDate): void {
  openSheet(<QuickAddSheet date={date} />);
}

function QuickAddSheet(props: { date?: LocalDate }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const today = useToday();
  const date = props.date ?? today;
  return (
    <>
      <SheetTitle title={date === today ? t('quickAdd.title') : formatDate(date)} />
      <WaterCard date={date} />
      <Row gap="md" align="stretch">
        <QuickAddTile collection="meals" onPress={() => openNewEntryForm('meals', date)} />
        <QuickAddTile collection="workouts" onPress={() => openNewEntryForm('workouts', date)} />
        <QuickAddTile collection="weights" onPress={() => openNewEntryForm('weights', date)} />
      </Row>
      <Row gap="md" align="stretch">
        <FastingQuickAddTile date={date} />
        <CycleQuickAddTile date={date} />
        <QuickAddTile collection="promises" onPress={openPromiseForm} />
      </Row>
      {date === today && <LogAgainList />}
    </>
  );
}
