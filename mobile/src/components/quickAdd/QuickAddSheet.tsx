import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ScanButton } from '@/components/products/ScanButton';
import { ScannerStep } from '@/components/products/ScannerStep';
import { SheetTitle } from '@/components/ui/overlays/SheetTitle';
import { Row } from '@/components/ui/Stack';
import type { LocalDate } from '@/domain/dates';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { openSheet } from '@/stores/overlays';
import { spacing } from '@/theme/tokens';

import { CycleQuickAddTile } from './CycleQuickAddTile';
import { FastingQuickAddTile } from './FastingQuickAddTile';
import { FoodSearchButton } from './FoodSearchButton';
import { LogAgainHistory } from './LogAgainHistory';
import { LogAgainList } from './LogAgainList';
import { MoreRecordChips } from './MoreRecordChips';
import { QuickAddTile } from './QuickAddTile';
import { useLogAgain } from './useLogAgain';
import { WaterCard } from './WaterCard';
import { openMealForm } from '../entries/meal/openMealForm';
import { openNewEntryForm } from '../entries/openEntryForm';
import { openMoodForm } from '../mood/MoodForm';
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
  const logAgain = useLogAgain(date);
  const [isHistoryShown, setIsHistoryShown] = useState(false);

  if (isHistoryShown) {
    return <LogAgainHistory logAgain={logAgain} onBack={() => setIsHistoryShown(false)} />;
  }
  return (
    <>
      {date !== today && <SheetTitle title={formatDate(date)} />}
      <FoodSearchButton
        onPress={() => openMealForm({ date })}
        accessory={
          <ScanButton onPress={() => openMealForm({ date, initialStep: <ScannerStep /> })} />
        }
      />
      <Row wrap align="stretch" style={styles.tiles}>
        <QuickAddTile collection="meals" onPress={() => openMealForm({ date })} />
        <QuickAddTile
          collection="meals"
          icon="fire"
          label={t('entries.fields.kcal')}
          onPress={() => openMealForm({ date, initialView: 'calories' })}
        />
        <QuickAddTile collection="workouts" onPress={() => openNewEntryForm('workouts', date)} />
        <QuickAddTile collection="weights" onPress={() => openNewEntryForm('weights', date)} />
        <QuickAddTile collection="moodDays" onPress={() => openMoodForm(date)} />
        <FastingQuickAddTile date={date} />
        <CycleQuickAddTile date={date} />
        <QuickAddTile collection="promises" onPress={openPromiseForm} />
      </Row>
      <MoreRecordChips date={date} />
      <WaterCard date={date} />
      <LogAgainList logAgain={logAgain} onSeeAll={() => setIsHistoryShown(true)} />
    </>
  );
}

const styles = StyleSheet.create({ tiles: { rowGap: spacing.md } });
