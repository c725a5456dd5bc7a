import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { EVERY_WEEKDAY, listWeekdaysFrom } from '@/domain/weekdays';
import { useAccount } from '@/hooks/useAccount';
import { useFormat } from '@/hooks/useFormat';
import { useServices } from '@/services/services';
import { getTrackColor, useTheme } from '@/theme/theme';
import { radius, sizes, spacing } from '@/theme/tokens';

interface WeekdayPickerProps {
  value: number[];
  onChange(weekdays: number[]): void;
}

/** At least one weekday stays selected. */
export function WeekdayPicker({ value, onChange }: WeekdayPickerProps) {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const { formatWeekday } = useFormat();
  const firstWeekday = useAccount((account) => account.firstWeekday);
  const options = listWeekdaysFrom(firstWeekday).map((weekday) => ({
    weekday,
    name: formatWeekday(weekday, 'long'),
    initial: formatWeekday(weekday, 'narrow'),
  }));

  function setSelected(weekday: number, isSelected: boolean): void {
    const weekdays = EVERY_WEEKDAY.filter((day) =>
      day === weekday ? isSelected : value.includes(day),
    );
    if (weekdays.length > 0) onChange(weekdays);
    else haptics.playWarning();
  }

  return (
    <Row justify="center" style={styles.row}>
      {options.map(({ weekday, name, initial }) => {
        const isSelected = value.includes(weekday);
        const backgroundColor = isSelected ? colors.area.goal : getTrackColor(colors);
        return (
          <Touchable
            key={weekday}
            role="checkbox"
            aria-label={name}
            aria-checked={isSelected}
            onPress={() => setSelected(weekday, !isSelected)}
            style={styles.target}
          >
            <Column align="center" justify="center" style={[styles.circle, { backgroundColor }]}>
              <Text variant="label" tone={isSelected ? 'onAccent' : 'textMuted'}>
                {initial}
              </Text>
            </Column>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  // Seven full-size targets fit a 320-point screen only if they extend into the sheet's padding.
  row: { marginHorizontal: -spacing.sm },
  target: { flex: 1, alignItems: 'center' },
  circle: { minWidth: sizes.badge.sm, minHeight: sizes.badge.sm, borderRadius: radius.pill },
});
