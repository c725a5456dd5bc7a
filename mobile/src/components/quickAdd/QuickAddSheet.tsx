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
import { useTracking } from '@/hooks/useTracking';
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
import { useActiveFast } from '../fasting/useFasting';
import { openHealthDayForm } from '../health/HealthDayForm';
import { useHealthDayHeading } from '../health/useHealthDayHeading';
import { openMoodForm } from '../mood/MoodForm';
import { openPromiseForm } from '../promises/openPromiseForm';

/** `date` is the day to add to; it defaults to today. */
export function openQuickAdd(date?: LocalDate): void {
  openSheet(<QuickAddSheet date={date} />);
}

function QuickAddSheet(props: { date?: LocalDate }) {
  const { t } = useTranslation();
  const tracking = useTracking();
  const { formatDate } = useFormat();
  const today = useToday();
  const date = props.date ?? today;
  const activeFast = useActiveFast();
  const healthDayHeading = useHealthDayHeading();
  // Without the Calories tile, the grid has room for sleep and steps, which otherwise have a chip.
  const hasHealthTile = !tracking.calories && (tracking.sleep || tracking.steps);
  const logAgain = useLogAgain(date);
  const [isHistoryShown, setIsHistoryShown] = useState(false);

  if (isHistoryShown) {
    return <LogAgainHistory logAgain={logAgain} onBack={() => setIsHistoryShown(false)} />;
  }
  return (
    <>
      {date !== today && <SheetTitle title={formatDate(date)} />}
      {tracking.meals && (
        <FoodSearchButton
          onPress={() => openMealForm({ date })}
          accessory={
            <ScanButton onPress={() => openMealForm({ date, initialStep: <ScannerStep /> })} />
          }
        />
      )}
      <Row wrap align="stretch" style={styles.tiles}>
        {tracking.meals && (
          <QuickAddTile collection="meals" onPress={() => openMealForm({ date })} />
        )}
        {tracking.calories && (
          <QuickAddTile
            collection="meals"
            icon="fire"
            label={t('entries.fields.kcal')}
            onPress={() => openMealForm({ date, initialView: 'calories' })}
          />
        )}
        {tracking.workouts && (
          <QuickAddTile collection="workouts" onPress={() => openNewEntryForm('workouts', date)} />
        )}
        {tracking.weight && (
          <QuickAddTile collection="weights" onPress={() => openNewEntryForm('weights', date)} />
        )}
        {hasHealthTile && (
          <QuickAddTile
            collection="healthDays"
            {...healthDayHeading}
            onPress={() => openHealthDayForm(date)}
          />
        )}
        {tracking.mood && <QuickAddTile collection="moodDays" onPress={() => openMoodForm(date)} />}
        {(tracking.fasting || activeFast) && <FastingQuickAddTile date={date} />}
        {tracking.cycle && <CycleQuickAddTile date={date} />}
        <QuickAddTile collection="promises" onPress={openPromiseForm} />
      </Row>
      <MoreRecordChips
        date={date}
        hasHealthChip={!hasHealthTile && (tracking.sleep || tracking.steps)}
      />
      {tracking.water && <WaterCard date={date} />}
      <LogAgainList logAgain={logAgain} onSeeAll={() => setIsHistoryShown(true)} />
    </>
  );
}

const styles = StyleSheet.create({ tiles: { rowGap: spacing.md } });
