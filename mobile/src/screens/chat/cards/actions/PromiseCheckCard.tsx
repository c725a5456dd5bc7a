import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { REST_ICON } from '@/components/promises/dayAppearances';
import { useMissionState } from '@/components/promises/useMissionState';
import { useSaveCheck } from '@/components/promises/usePromiseChecks';
import { Button } from '@/components/ui/Button';
import { getCheckState, isBackfillExpired } from '@/domain/promises/checks';
import { isWeekly } from '@/domain/promises/schedules';
import { joinDetails } from '@/domain/text';
import { useCalendarDate } from '@/hooks/useClock';
import { useRecord } from '@/hooks/useRecords';

import { ActionCard } from './ActionCard';
import { useDateDetail } from './useDateDetail';

export function PromiseCheckCard({ card }: { card: Schemas['PromiseCheckCard'] }) {
  const { promiseId, date } = card;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saveCheck = useSaveCheck();
  const isExpired = isBackfillExpired(date, useCalendarDate());
  const promise = useRecord('promises', promiseId);
  const check = useRecord('promiseChecks', card.checkId);
  const missionState = useMissionState(promise, date);
  const dateDetail = useDateDetail('promiseChecks', date);
  if (!promise?.title) return null;

  function getContent(livePromise: NonNullable<typeof promise>) {
    const checkState = check && !check.deletedAt ? getCheckState(check) : 'open';
    const isClosed = isExpired || missionState === 'expired';
    const undo =
      card.outcome === 'completed' && !isExpired
        ? { label: t('common.undo'), onPress: () => saveCheck(livePromise, date, 'open') }
        : undefined;
    if (checkState === 'rest') {
      return { icon: REST_ICON, state: t('promises.states.rest'), button: undo } as const;
    }
    if (check && checkState === 'done') {
      const streakKey = isWeekly(livePromise, date) ? 'promises.weekStreak' : 'chatActions.streak';
      const state =
        check.streak > 1 ? t(streakKey, { count: check.streak }) : t('chatActions.done');
      return { icon: 'check-bold', state, button: undo } as const;
    }
    if (card.outcome === 'not_due') {
      return { icon: 'calendar-remove-outline', state: t('chatActions.notDue') } as const;
    }
    if (isClosed) return { icon: 'lock-outline', state: t('chatActions.notDone') } as const;
    if (missionState === 'open') {
      const onPress = () => navigation.navigate('Mission', { promiseId, date });
      const button = { label: t('chatActions.startMission'), onPress };
      return { icon: 'puzzle-outline', state: t('chatActions.needsMission'), button } as const;
    }
    const button = {
      label: t('chatActions.check'),
      onPress: () => saveCheck(livePromise, date, 'done'),
    };
    return { icon: 'circle-outline', state: t('chatActions.notDone'), button } as const;
  }

  const { icon, state, button } = getContent(promise);
  return (
    <ActionCard
      area="goal"
      icon={icon}
      variant={icon === 'check-bold' ? 'tinted' : 'plain'}
      title={promise.title}
      subtitle={joinDetails([state, dateDetail])}
      action={button && !promise.deletedAt && <Button variant="text" tone="goal" {...button} />}
    />
  );
}
