import { useIsFocused, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { openPromiseForm } from '@/components/promises/openPromiseForm';
import { useGetPromiseHistory } from '@/components/promises/usePromiseChecks';
import { SyncNotice } from '@/components/sync/SyncNotice';
import { IconButton } from '@/components/ui/IconButton';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import type { LocalDate } from '@/domain/dates';
import { useCalendarDate } from '@/hooks/useClock';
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
  const getHistory = useGetPromiseHistory();
  const [selectedDate, setSelectedDate] = useState(route.params.date);
  const promise = useRecords('promises').find(({ id }) => id === route.params.promiseId);
  const shouldClose = useIsFocused() && promise === undefined;

  useEffect(() => {
    if (shouldClose) navigation.goBack();
  }, [shouldClose, navigation]);

  if (!promise) return null;
  const props = { promise, history: getHistory(promise), today };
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
      footer={<DayEditor {...props} date={selectedDate} />}
    >
      <SyncNotice />
      <StreakCard {...props} />
      <MonthCard {...props} selectedDate={selectedDate} onSelect={setSelectedDate} />
    </StackScreen>
  );
}
