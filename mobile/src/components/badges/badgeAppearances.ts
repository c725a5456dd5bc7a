import type { IconName } from '@/components/ui/Icon';
import type { BadgeName } from '@/domain/badges/badges';
import type { Area } from '@/theme/palettes';

export const BADGE_APPEARANCES: Record<BadgeName, { icon: IconName; area: Area }> = {
  first_day: { icon: 'sprout', area: 'goal' },
  week_streak: { icon: 'calendar-check', area: 'coach' },
  month_streak: { icon: 'fire', area: 'weight' },
  hundred_days: { icon: 'star-four-points', area: 'profile' },
  meal_month: { icon: 'silverware-fork-knife', area: 'meal' },
  water_week: { icon: 'water', area: 'water' },
  ten_workouts: { icon: 'run', area: 'workout' },
  fifty_workouts: { icon: 'arm-flex', area: 'workout' },
  new_best: { icon: 'trophy', area: 'workout' },
  mood_fortnight: { icon: 'emoticon-happy', area: 'sleep' },
  sleep_fortnight: { icon: 'moon-waning-crescent', area: 'sleep' },
  hundred_promises: { icon: 'weather-sunset-up', area: 'goal' },
};
