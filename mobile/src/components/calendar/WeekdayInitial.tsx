import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';

/** The heading of a calendar's column. `weekday` is ISO: Monday is 1. */
export function WeekdayInitial({ weekday }: { weekday: number }) {
  const initial = useFormat().formatWeekday(weekday, 'narrow');
  return (
    <Text variant="caption" tone="textMuted" align="center">
      {initial}
    </Text>
  );
}
