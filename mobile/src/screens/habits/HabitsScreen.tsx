import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CycleTile } from '@/components/cycle/CycleTile';
import { useIsCycleTracked } from '@/components/cycle/useCycle';
import { useActiveFast } from '@/components/fasting/useFasting';
import { GoalCelebration } from '@/components/goals/GoalCelebration';
import { useOpenWeek } from '@/components/goals/useOpenWeek';
import { AlarmNotice } from '@/components/notifications/AlarmNotice';
import { FirstSyncGate } from '@/components/sync/FirstSyncGate';
import { IconButton } from '@/components/ui/IconButton';
import { TabScreen } from '@/components/ui/screen/TabScreen';
import { Column, Row } from '@/components/ui/Stack';
import type { LocalDate } from '@/domain/dates';
import { hasUpcomingAlarm } from '@/domain/promises/promises';
import { useRecords } from '@/hooks/useRecords';
import { useTracking } from '@/hooks/useTracking';

import { FastingTile } from './FastingTile';
import { GoalPrompt } from './GoalPrompt';
import { HabitList } from './HabitList';
import { SunriseCard } from './SunriseCard';
import { useHabitDays, type HabitDays } from './useHabitDays';

export function HabitsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const habits = useHabitDays();
  // The key resets the selected day at midnight.
  const content = <HabitsContent key={habits.today.date} habits={habits} />;
  return (
    <TabScreen
      area="goal"
      title={t('common.tabs.Habits')}
      headerAccessory={
        <IconButton
          icon="calendar-month-outline"
          label={t('habits.allPromises')}
          onPress={() => navigation.navigate('Promises')}
        />
      }
    >
      {habits.isFirstVisit ? <FirstSyncGate>{content}</FirstSyncGate> : content}
      <Tiles />
    </TabScreen>
  );
}

function HabitsContent({ habits }: { habits: HabitDays }) {
  const { today } = habits;
  const week = useOpenWeek();
  const hasAlarm = useRecords('promises').some((promise) => hasUpcomingAlarm(promise, today.date));
  const [pastDate, setPastDate] = useState<LocalDate | null>(null);
  const day =
    [...habits.lastWeek, ...habits.thisWeek].find(({ date }) => date === pastDate) ?? today;

  // A return to the tab shows today, so that a check never lands on an earlier day by mistake.
  useFocusEffect(useCallback(() => () => setPastDate(null), []));

  return (
    <>
      <Column>
        <SunriseCard
          habits={habits}
          day={day}
          onSelect={(date) => setPastDate(date === today.date ? null : date)}
        />
        {week && <GoalCelebration week={week} />}
      </Column>
      {week?.isRecapDue && <GoalPrompt week={week} />}
      <HabitList day={day} />
      {hasAlarm && <AlarmNotice />}
      {!week?.isRecapDue && <GoalPrompt week={week} />}
    </>
  );
}

/** A running fast stays visible after fasting is switched off. */
function Tiles() {
  const tracking = useTracking();
  const showsFasting = useActiveFast() !== undefined || tracking.fasting;
  const showsCycle = useIsCycleTracked();
  if (!showsFasting && !showsCycle) return null;
  return (
    <Row gap="md" align="stretch">
      {showsFasting && <FastingTile isFullWidth={!showsCycle} />}
      {showsCycle && <CycleTile />}
    </Row>
  );
}
