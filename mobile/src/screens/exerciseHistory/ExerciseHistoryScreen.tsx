import { CommonActions, useNavigation, type StaticScreenProps } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { toFailure } from '@/api/errors';
import { useExerciseName } from '@/components/strength/useExercises';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { Skeleton } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { LockedHistoryNotice } from '@/components/upgrade/UpgradePrompts';
import { isCustomExercise, type NamedExercise } from '@/domain/strength/exercises';
import { listNewBestSets } from '@/domain/strength/performances';
import { openSheet } from '@/stores/overlays';
import { sizes, spacing } from '@/theme/tokens';

import { ExerciseSummary } from './ExerciseSummary';
import { PerformanceCard } from './PerformanceCard';
import { RenameExerciseSheet } from './RenameExerciseSheet';
import { useExerciseHistory } from './useExerciseHistory';
import { PartialStatsNotice } from '../stats/PartialStatsNotice';

export function ExerciseHistoryScreen({
  route,
}: StaticScreenProps<ReactNavigation.RootParamList['ExerciseHistory']>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getExerciseName = useExerciseName();
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const history = useExerciseHistory(route.params.exerciseId);
  const { performances, hasLockedDays, error } = history;
  const latestFirst = useMemo(() => [...performances].reverse(), [performances]);
  const newBestSets = useMemo(() => new Set(listNewBestSets(performances)), [performances]);
  // A set that beats only part of the history may not be a best.
  const isComplete = !history.isPending && !error && !hasLockedDays;

  function showRenamedExercise({ exerciseId, name }: NamedExercise): void {
    navigation.dispatch(
      CommonActions.setParams({ exerciseId, name, canRename: isCustomExercise(exerciseId) }),
    );
  }

  function renderEmptyState() {
    if (history.isPending) return <Skeleton height={sizes.glow} />;
    if (error) return <ErrorState failure={toFailure(error)} onRetry={history.refetch} />;
    if (hasLockedDays) return null;
    return (
      <EmptyState
        icon="chart-line"
        area="workout"
        title={t('strength.history.emptyTitle')}
        message={t('strength.history.emptyMessage')}
      />
    );
  }

  return (
    <StackScreen
      area="workout"
      title={getExerciseName(route.params)}
      isScrollable={false}
      headerAccessory={
        route.params.canRename && (
          <IconButton
            icon="pencil-outline"
            label={t('strength.rename.title')}
            onPress={() =>
              openSheet(
                <RenameExerciseSheet exercise={route.params} onRenamed={showRenamedExercise} />,
              )
            }
          />
        )
      }
    >
      <FlatList
        data={latestFirst}
        keyExtractor={({ workoutId }) => workoutId}
        contentContainerStyle={[styles.list, { paddingBottom }]}
        ListHeaderComponent={
          performances.length === 0 ? null : (
            <Column gap="md">
              {error && <PartialStatsNotice onRetry={history.refetch} />}
              <ExerciseSummary
                exerciseId={route.params.exerciseId}
                performances={performances}
                isComplete={isComplete}
              />
              <Text variant="label" tone="textMuted" role="heading" style={styles.heading}>
                {t('strength.history.workoutCount', { count: performances.length })}
              </Text>
            </Column>
          )
        }
        renderItem={({ item }) => (
          <PerformanceCard
            performance={item}
            hasNewBest={isComplete && item.sets.some((set) => newBestSets.has(set))}
          />
        )}
        ListEmptyComponent={renderEmptyState()}
        ListFooterComponent={hasLockedDays ? <LockedHistoryNotice area="workout" /> : null}
      />
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, padding: spacing.lg },
  heading: { marginLeft: spacing.xs },
});
