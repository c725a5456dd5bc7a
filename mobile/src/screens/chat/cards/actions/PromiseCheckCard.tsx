import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/api/types';
import { usePromiseChecks } from '@/components/promises/usePromiseChecks';
import { Button } from '@/components/ui/Button';
import { getActiveMission } from '@/domain/promises/promises';
import { joinDetails } from '@/domain/text';
import { useHasFeature } from '@/hooks/useFeature';
import { useRecord } from '@/hooks/useRecords';

import { ActionCard } from './ActionCard';
import { useDateDetail } from './useDateDetail';

export function PromiseCheckCard({ card }: { card: Schemas['PromiseCheckCard'] }) {
  const { promiseId, date } = card;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { completePromise, uncheckPromise } = usePromiseChecks();
  const hasMissionFeature = useHasFeature('mission_alarms');
  const promise = useRecord('promises', promiseId);
  const check = useRecord('promiseChecks', card.checkId);
  const dateDetail = useDateDetail(date);
  if (!promise?.title) return null;

  function getContent(livePromise: NonNullable<typeof promise>) {
    if (check?.doneAt && !check.deletedAt) {
      const undo = { label: t('common.undo'), onPress: () => uncheckPromise(livePromise, date) };
      return {
        icon: 'check-bold',
        state:
          check.streak > 1
            ? t('chatActions.streak', { count: check.streak })
            : t('chatActions.done'),
        button: card.outcome === 'completed' ? undo : undefined,
      } as const;
    }
    if (card.outcome === 'not_due') {
      return { icon: 'calendar-remove-outline', state: t('chatActions.notDue') } as const;
    }
    if (getActiveMission(livePromise, hasMissionFeature) !== 'none') {
      const onPress = () => navigation.navigate('Mission', { promiseId, date });
      const button = { label: t('chatActions.startMission'), onPress };
      return { icon: 'puzzle-outline', state: t('chatActions.needsMission'), button } as const;
    }
    const button = {
      label: t('chatActions.check'),
      onPress: () => completePromise(livePromise, date),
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
