import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { z } from 'zod';

import { Celebration } from '@/components/ui/Celebration';
import type { OpenWeek } from '@/domain/goals/goals';
import { useAccountSession } from '@/hooks/useAuth';
import { useToday } from '@/hooks/useClock';
import { readJson, type KeyValueStorage } from '@/services/keyValueStorage';
import { useOverlays } from '@/stores/overlays';

const STORAGE_KEY = 'celebratedGoals';

/** Celebrates each goal once on a day on which it is met, as soon as the caller is visible. */
export function GoalCelebration({ week }: { week: OpenWeek }) {
  const { storage } = useAccountSession();
  const today = useToday();
  const isSheetOpen = useOverlays((state) => state.sheet !== null);
  const isVisible = useIsFocused() && !isSheetOpen;
  const metGoalCount = week.goals.filter((goal) => goal.today?.isMet).length;
  const [celebrationCount, setCelebrationCount] = useState(0);

  useEffect(() => {
    if (!isVisible) return;
    recordCelebration(storage, { setId: week.setId, date: today, metGoalCount })
      .then((isNew) => isNew && setCelebrationCount((count) => count + 1))
      // Without storage, skipping the celebration is better than repeating it.
      .catch(() => undefined);
  }, [storage, isVisible, week.setId, today, metGoalCount]);

  return celebrationCount > 0 && <Celebration key={celebrationCount} />;
}

const celebratedDaySchema = z.object({
  setId: z.string(),
  date: z.string(),
  metGoalCount: z.number(),
});

type CelebratedDay = z.infer<typeof celebratedDaySchema>;

/** Stores `day` and returns true if it has more met goals than were celebrated so far. */
async function recordCelebration(storage: KeyValueStorage, day: CelebratedDay): Promise<boolean> {
  const stored = await readJson<CelebratedDay>(storage, STORAGE_KEY, celebratedDaySchema);
  const isSameDay = stored?.setId === day.setId && stored.date === day.date;
  if (day.metGoalCount <= (isSameDay ? stored.metGoalCount : 0)) return false;
  await storage.setItem(STORAGE_KEY, JSON.stringify(day));
  return true;
}
