import { useQuery } from '@tanstack/react-query';

import { readData } from '@/api/client';
import { toFailure } from '@/api/errors';
import { ErrorState } from '@/components/ui/ErrorState';
import { Section } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import type { LocalDate } from '@/domain/dates';
import { DIARY_MEAL_TYPES } from '@/domain/entries/diary';
import { useAccountSession } from '@/hooks/useAuth';
import { useToday } from '@/hooks/useClock';
import { useTracking } from '@/hooks/useTracking';
import { getRetentionStart } from '@/sync/replica/retention';

import { MealGroupCard } from './MealGroupCard';
import { OtherEntriesCard } from './OtherEntriesCard';

const SKELETON_HEIGHT = 220;

/** Everything that was logged on `date`: a card for each meal, and one for the other entries. */
export function Diary({ date }: { date: LocalDate }) {
  const { isMissing, error, refetch } = useOlderEntries(date);
  const tracking = useTracking();
  if (isMissing && error) {
    return (
      <Section>
        <ErrorState failure={toFailure(error)} onRetry={refetch} />
      </Section>
    );
  }
  if (isMissing) return <Skeleton height={SKELETON_HEIGHT} />;
  return (
    <Column gap="md">
      {tracking.meals &&
        DIARY_MEAL_TYPES.map((mealType) => (
          <MealGroupCard key={mealType} date={date} mealType={mealType} />
        ))}
      <OtherEntriesCard date={date} />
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
