import { useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useEffect } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePromiseChecks } from '@/components/promises/usePromiseChecks';
import { ScreenBackground } from '@/components/ui/screen/ScreenBackground';
import type { LocalDate } from '@/domain/dates';
import { countStreak, isPromiseDone, type DailyPromise } from '@/domain/promises/promises';
import { useRecords } from '@/hooks/useRecords';
import { spacing } from '@/theme/tokens';

import { MathMission } from './MathMission';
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
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, spacing.lg);
  const { promiseId, date } = route.params;
  const promise = useRecords('promises').find(({ id }) => id === promiseId);
  const isDeleted = promise === undefined;

  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <ScreenBackground area="goal">
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, { paddingBottom }]}
        >
          {promise && <MissionContent key={promiseId + date} promise={promise} date={date} />}
        </ScrollView>
      </ScreenBackground>
    </KeyboardAvoidingView>
  );
}

function MissionContent({ promise, date }: { promise: DailyPromise; date: LocalDate }) {
  const { checks, completePromise } = usePromiseChecks();
  const Mission = MISSION_COMPONENTS[promise.mission];
  if (isPromiseDone(promise.id, checks, date)) {
    return <MissionSuccess title={promise.title} streak={countStreak(promise, checks, date)} />;
  }
  return (
    <>
      <MissionHeader promise={promise} date={date} />
      <Mission onSuccess={() => void completePromise(promise, date)} />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
});
