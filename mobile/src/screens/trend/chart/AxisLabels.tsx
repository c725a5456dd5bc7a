import { StyleSheet, View } from 'react-native';

import type { Axis } from '@/components/charts/axis';
import { MOOD_ICONS } from '@/components/mood/MoodField';
import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { MOODS } from '@/domain/mood/mood';
import { useFormat } from '@/hooks/useFormat';
import { sizes, spacing, typography } from '@/theme/tokens';

import { listDateTicks, PLOT_HEIGHT, type Scales } from './scales';

export const MOOD_AXIS: Axis = { minimum: 0, step: 1, sectionCount: MOODS.length - 1 };

const MAX_LABEL_SCALE = 1.3;
const LABEL_HEIGHT = Math.ceil(typography.tab.lineHeight * MAX_LABEL_SCALE);
const DATE_LABEL_WIDTH = 60;
const MIN_TICK_DISTANCES = { week: 56, month: 40, year: 44 };
const DATE_FORMATS = {
  week: { month: 'short', day: 'numeric' },
  month: { month: 'short' },
  year: { year: 'numeric' },
} as const;

/** As wide as its longest label, so that large text is not cut. */
export function ValueLabels({ axis }: { axis: Axis }) {
  const { formatNumber } = useFormat();
  const values = Array.from(
    { length: axis.sectionCount + 1 },
    (_, index) => axis.minimum + (axis.sectionCount - index) * axis.step,
  );
  return (
    <Column aria-hidden justify="space-between" style={styles.values}>
      {values.map((value) => (
        <Column key={value} justify="center" style={styles.row}>
          <AxisLabel text={formatNumber(value)} />
        </Column>
      ))}
    </Column>
  );
}

/** The faces of `MOOD_AXIS`, with the best mood at the top. */
export function MoodLabels() {
  return (
    <Column aria-hidden justify="space-between" style={styles.moods}>
      {[...MOODS].reverse().map((mood) => (
        <Column key={mood} justify="center" style={styles.mood}>
          <Icon name={MOOD_ICONS[mood]} tone="textMuted" />
        </Column>
      ))}
    </Column>
  );
}

export function DateLabels({ scales }: { scales: Scales }) {
  const { formatDate } = useFormat();
  const { period, dates } = listDateTicks(scales.dates);
  const stride = Math.ceil((dates.length * MIN_TICK_DISTANCES[period]) / scales.width);
  return (
    <View aria-hidden style={[styles.row, styles.dates]}>
      {dates
        .filter((_, index) => index % stride === 0)
        .map((date) => (
          <View key={date} style={[styles.date, { left: scales.getX(date) }]}>
            <AxisLabel text={formatDate(date, DATE_FORMATS[period])} />
          </View>
        ))}
    </View>
  );
}

function AxisLabel({ text }: { text: string }) {
  return (
    <Text variant="tab" tone="textMuted" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  values: { height: PLOT_HEIGHT + LABEL_HEIGHT, marginTop: -LABEL_HEIGHT / 2 },
  moods: { height: PLOT_HEIGHT + sizes.icon.md, marginTop: -sizes.icon.md / 2 },
  mood: { height: sizes.icon.md },
  row: { height: LABEL_HEIGHT },
  dates: { marginTop: spacing.sm },
  date: {
    position: 'absolute',
    width: DATE_LABEL_WIDTH,
    marginLeft: -DATE_LABEL_WIDTH / 2,
    alignItems: 'center',
  },
});
