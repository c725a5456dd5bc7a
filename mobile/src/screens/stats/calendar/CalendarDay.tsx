import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { toCalendarDate } from '@/domain/dates';
import type { StatsDay } from '@/domain/stats/statsDays';
import { joinDetails } from '@/domain/text';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { LONG_DATE } from '@/i18n/createFormatter';
import { getTint, useToneColor } from '@/theme/theme';
import { radius, sizes, spacing } from '@/theme/tokens';

const DOT_SIZE = 5;
const MAX_TEXT_SCALE = 1.3;

interface CalendarDayProps {
  day: StatsDay;
  isSelected: boolean;
  onPress(): void;
}

export function CalendarDay({ day, isSelected, onPress }: CalendarDayProps) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const color = useToneColor('meal');
  const today = useToday();
  const isFuture = day.date > today;
  return (
    <Touchable
      aria-label={joinDetails([
        formatDate(day.date, LONG_DATE),
        day.isLogged && t('stats.hasEntries'),
        day.isLocked && t('stats.lockedDay'),
      ])}
      disabled={isFuture}
      onPress={onPress}
      style={styles.target}
    >
      <Column
        align="center"
        justify="center"
        style={[
          styles.cell,
          isSelected && !isFuture && { backgroundColor: getTint('meal', 'border') },
          day.date === today && { borderColor: color },
        ]}
      >
        <Text
          weight="medium"
          tone={day.isLocked ? 'textMuted' : 'text'}
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
        >
          {toCalendarDate(day.date).getDate()}
        </Text>
        {day.isLocked ? (
          <Icon name="lock-outline" size="xs" tone="textMuted" />
        ) : (
          <View style={[styles.dot, day.isLogged && { backgroundColor: color }]} />
        )}
      </Column>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center' },
  cell: {
    width: sizes.touchTarget - spacing.xs,
    height: sizes.touchTarget - spacing.xs,
    borderRadius: radius.control,
    borderWidth: sizes.selectedBorder,
    borderColor: 'transparent',
  },
  // With its margins it is as tall as the lock, so that the digits of a row align.
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginTop: spacing.xxs,
    marginBottom: sizes.icon.xs - DOT_SIZE - spacing.xxs,
    borderRadius: radius.pill,
  },
});
