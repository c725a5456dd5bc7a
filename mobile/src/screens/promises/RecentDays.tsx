import { StyleSheet, View } from 'react-native';

import { getDayFill } from '@/components/promises/dayAppearances';
import { Row } from '@/components/ui/Stack';
import type { LocalDate } from '@/domain/dates';
import { getDayStatus } from '@/domain/promises/checks';
import type { PromiseHistory } from '@/domain/promises/streaks';
import { listDates } from '@/domain/stats/periods';
import { getRetentionStart } from '@/sync/replica/retention';
import { getTrackColor, useTheme } from '@/theme/theme';
import { sizes, spacing } from '@/theme/tokens';

/** One mark for each retained day. The promise's month grid has the accessible version. */
export function RecentDays({ history, today }: { history: PromiseHistory; today: LocalDate }) {
  const { colors } = useTheme();
  const outline = { borderColor: getTrackColor(colors) };
  return (
    <Row aria-hidden gap="xxs" style={styles.row}>
      {listDates({ start: getRetentionStart(today), end: today }).map((date) => (
        <View
          key={date}
          style={[styles.mark, outline, getDayFill(getDayStatus(history, date), colors)]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingBottom: spacing.md },
  mark: { flex: 1, height: spacing.lg, borderRadius: spacing.xs, borderWidth: sizes.border },
});
