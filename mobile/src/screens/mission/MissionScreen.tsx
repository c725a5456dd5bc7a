import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { useMissionState } from '@/components/promises/useMissionState';
import { useGetPromiseHistory, useSaveCheck } from '@/components/promises/usePromiseChecks';
import { FormScrollView } from '@/components/ui/keyboard/FormScrollView';
import {
  KeyboardAwareScreen,
  useScreenBottomPadding,
} from '@/components/ui/keyboard/KeyboardAwareScreen';
import type { LocalDate } from '@/domain/dates';
import { getDayStatus } from '@/domain/promises/checks';
import type { DailyPromise } from '@/domain/promises/promises';
import { isWeekly } from '@/domain/promises/schedules';
import { getStreak } from '@/domain/promises/streaks';
import { useRecords } from '@/hooks/useRecords';
import { sizes, spacing } from '@/theme/tokens';

import { MathMission } from './MathMission';
import { MissionExpired } from './MissionExpired';
import { MissionHeader } from './MissionHeader';
import { MissionSuccess } from './MissionSuccess';
import { PhotoMission } from './PhotoMission';
import { PhraseMission } from './PhraseMission';

/** A promise whose mission is removed while this screen is open continues with sums. */
const MISSION_COMPONENTS = {
  none: MathMission,
  math: MathMission,
  phrase: PhraseMission,
  photo: PhotoMission,
};

export function MissionScreen({
  route,
}: StaticScreenProps<{ promiseId: string; date: LocalDate }>) {
  const navigation = useNavigation();
  const paddingBottom = useScreenBottomPadding();
  const { promiseId, date } = route.params;
  const promise = useRecords('promises').find(({ id }) => id === promiseId);
  const isDeleted = promise === undefined;

  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  return (
    <KeyboardAwareScreen area="goal">
      <FormScrollView
        // Keeps the button below the phrase field in view.
        bottomOffset={sizes.control}
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom }]}
      >
        {promise && <MissionContent key={promiseId + date} promise={promise} date={date} />}
      </FormScrollView>
    </KeyboardAwareScreen>
  );
}

function MissionContent({ promise, date }: { promise: DailyPromise; date: LocalDate }) {
  const saveCheck = useSaveCheck();
  const history = useGetPromiseHistory()(promise);
  const missionState = useMissionState(promise, date);
  const Mission = MISSION_COMPONENTS[promise.mission];
  if (getDayStatus(history, date) === 'done') {
    return (
      <MissionSuccess
        title={promise.title}
        streak={getStreak(history, date)}
        isWeekly={isWeekly(promise, date)}
      />
    );
  }
  if (missionState === 'expired') return <MissionExpired title={promise.title} />;
  return (
    <>
      <MissionHeader promise={promise} date={date} />
      <Mission onSuccess={() => void saveCheck(promise, date, 'done')} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
