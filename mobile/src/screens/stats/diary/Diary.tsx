import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { readData } from '@/api/client';
import { toFailure } from '@/api/errors';
import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { ErrorState } from '@/components/ui/ErrorState';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import type { LocalDate } from '@/domain/dates';
import { DIARY_MEAL_TYPES, listMealGroup } from '@/domain/entries/diary';
import { useAccountSession } from '@/hooks/useAuth';
import { useToday } from '@/hooks/useClock';
import { useRecords } from '@/hooks/useRecords';
import { useTracking } from '@/hooks/useTracking';
import { getRetentionStart } from '@/sync/replica/retention';
import { spacing } from '@/theme/tokens';

import { MealGroup } from './MealGroup';
import { OtherEntriesGroup, useOtherEntries } from './OtherEntriesGroup';

const SKELETON_HEIGHT = 220;

/** Everything that was logged on `date`: a group for each meal, and one for the other entries. */
export function Diary({ date }: { date: LocalDate }) {
  const { isMissing, error, refetch } = useOlderEntries(date);
  if (isMissing && error) {
    return (
      <Section>
        <ErrorState failure={toFailure(error)} onRetry={refetch} />
      </Section>
    );
  }
  if (isMissing) return <Skeleton height={SKELETON_HEIGHT} />;
  return <DiaryCards date={date} />;
}

/** A group with entries has a card of its own, and adjacent empty groups share one. */
function DiaryCards({ date }: { date: LocalDate }) {
  const tracking = useTracking();
  const isToday = date === useToday();
  const meals = useRecords('meals');
  const { entries, fasts } = useOtherEntries(date);
  const hasOtherEntries = entries.length + fasts.length > 0;
  const tracksOtherEntries =
    tracking.workouts || tracking.water || tracking.weight || tracking.fasting;

  const groups = (tracking.meals ? DIARY_MEAL_TYPES : []).map((mealType) => ({
    isEmpty: listMealGroup(meals, date, mealType).length === 0,
    element: <MealGroup key={mealType} date={date} mealType={mealType} />,
  }));
  // The tab bar's + adds to today, so only an earlier day needs the empty group's button.
  if (hasOtherEntries || (tracksOtherEntries && !isToday)) {
    groups.push({
      isEmpty: !hasOtherEntries,
      element: <OtherEntriesGroup key="other" date={date} />,
    });
  }
  const cards: ReactElement[][] = [];
  groups.forEach(({ isEmpty, element }, index) => {
    if (isEmpty && groups[index - 1]?.isEmpty) cards.at(-1)?.push(element);
    else cards.push([element]);
  });
  if (cards.length === 0) return null;
  return (
    <Column gap="md">
      {cards.map((elements) => (
        <Card key={elements[0]?.key} style={styles.card}>
          <DividedList>{elements}</DividedList>
        </Card>
      ))}
    </Column>
  );
}

/** Merges the entries of a day that the device does not retain into its local copy. */
function useOlderEntries(date: LocalDate) {
  const { api, replica } = useAccountSession();
  const isRetained = date >= getRetentionStart(useToday());
  const { data, error, refetch } = useQuery({
    queryKey: ['transient', 'entries', date],
    async queryFn() {
      const records = await readData(api.GET('/entries', { params: { query: { date } } }));
      replica.mergeServerChanges({ records });
      return records;
    },
    enabled: !isRetained,
  });
  return { isMissing: !isRetained && !data, error, refetch };
}

const styles = StyleSheet.create({ card: { paddingVertical: spacing.xxs } });
