import { StyleSheet } from 'react-native';

import { getTrackColor, shadows, useTheme } from '@/theme/theme';
import { radius, sizes, spacing } from '@/theme/tokens';

import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedControl<Value extends string>(props: SegmentedControlProps<Value>) {
  const { colors, colorScheme } = useTheme();
  const backgroundColor = colorScheme === 'dark' ? colors.border : colors.surface;
  const selectedStyle = { backgroundColor, boxShadow: shadows.raised };
  return (
    <Row
      role="radiogroup"
      aria-label={props.label}
      style={[styles.track, { backgroundColor: getTrackColor(colors) }]}
    >
      {props.options.map(({ value, label }) => {
        const isSelected = value === props.value;
        return (
          <Touchable
            key={value}
            role="radio"
            aria-checked={isSelected}
            onPress={() => props.onChange(value)}
            style={styles.option}
          >
            <Column justify="center" style={[styles.segment, isSelected && selectedStyle]}>
              <Text
                variant="label"
                weight={isSelected ? 'semibold' : 'medium'}
                tone={isSelected ? 'text' : 'textMuted'}
                align="center"
                numberOfLines={1}
                adjustsFontSizeToFit
              >
                {label}
              </Text>
            </Column>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { paddingHorizontal: spacing.xs, borderRadius: radius.pill },
  option: { flex: 1 },
  segment: {
    minHeight: sizes.compactControl,
    paddingHorizontal: spacing.xs,
    borderRadius: radius.pill,
  },
});
