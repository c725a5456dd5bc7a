import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { GOAL_DAY_COUNT } from '@/api/generated/constants';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Area } from '@/theme/palettes';
import { getTrackColor, useTheme } from '@/theme/theme';
import { radius, sizes } from '@/theme/tokens';

const DAY_NUMBERS = Array.from({ length: GOAL_DAY_COUNT }, (_, index) => index + 1);

interface WeekDotsProps {
  metDays: readonly number[];
  todayNumber: number | undefined;
  area: Area;
}

export function WeekDots({ metDays, todayNumber, area }: WeekDotsProps) {
  const { t } = useTranslation();
  const label = t('goals.metDays', { count: metDays.length });
  return (
    <Row gap="xs" justify="space-between" role="img" accessible aria-label={label}>
      {DAY_NUMBERS.map((dayNumber) => (
        <DayDot
          key={dayNumber}
          dayNumber={dayNumber}
          area={area}
          isMet={metDays.includes(dayNumber)}
          isToday={dayNumber === todayNumber}
        />
      ))}
    </Row>
  );
}

interface DayDotProps {
  dayNumber: number;
  area: Area;
  isMet: boolean;
  isToday: boolean;
}

function DayDot({ dayNumber, area, isMet, isToday }: DayDotProps) {
  const { colors } = useTheme();
  if (isMet) {
    return (
      <Column style={[styles.dot, { backgroundColor: colors.area[area] }]}>
        <Icon name="check" size="sm" tone="onAccent" />
      </Column>
    );
  }
  const fill = isToday
    ? { borderColor: colors.area[area] }
    : { backgroundColor: getTrackColor(colors) };
  return (
    <Column style={[styles.dot, fill]}>
      <Text variant="label" tone={isToday ? area : 'textMuted'} maxFontSizeMultiplier={1.3}>
        {dayNumber}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  dot: {
    flex: 1,
    maxWidth: sizes.badge.sm,
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: sizes.selectedBorder,
    borderColor: 'transparent',
  },
});
