import { useIsFocused, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { openPromiseForm } from '@/components/promises/openPromiseForm';
import { useGetPromiseHistory } from '@/components/promises/usePromiseChecks';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import type { LocalDate } from '@/domain/dates';
import { useCalendarDate } from '@/hooks/useClock';
import { useIsSmallWindow } from '@/hooks/useIsSmallWindow';
import { useRecords } from '@/hooks/useRecords';

import { DayEditor } from './DayEditor';
import { MonthCard } from './MonthCard';
import { StreakCard } from './StreakCard';

export function PromiseScreen({
  route,
}: StaticScreenProps<{ promiseId: string; date: LocalDate }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useCalendarDate();
  const isSmallWindow = useIsSmallWindow();
  const getHistory = useGetPromiseHistory();
  const [selectedDate, setSelectedDate] = useState(route.params.date);
  const promise = useRecords('promises').find(({ id }) => id === route.params.promiseId);
  const shouldClose = useIsFocused() && promise === undefined;

  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [shouldClose, navigation]);

  if (!promise) return null;
  const props = { promise, history: getHistory(promise), today };
  // On a small phone the editor would be out of view below the grid.
  const editor = <DayEditor {...props} date={selectedDate} />;
  return (
    <StackScreen
      area="goal"
      title={promise.title}
      headerAccessory={
        <IconButton
          icon="pencil-outline"
          label={t('common.edit')}
          onPress={() => openPromiseForm(promise)}
        />
      }
      footer={isSmallWindow ? editor : undefined}
    >
      <SyncNotice />
      <StreakCard {...props} />
      <MonthCard {...props} selectedDate={selectedDate} onSelect={setSelectedDate} />
      {!isSmallWindow && <Card>{editor}</Card>}
    </StackScreen>
  );
}
