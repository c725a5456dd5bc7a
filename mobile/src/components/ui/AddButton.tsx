import { StyleSheet } from 'react-native';

import { getTint, useToneColor } from '@/theme/theme';
import { radius, sizes, spacing } from '@/theme/tokens';

import { Icon } from './Icon';
import { Column } from './Stack';
import { Touchable } from './Touchable';

interface AddButtonProps {
  label: string;
  /** Shows a check mark, which is not a control. */
  isAdded?: boolean;
  onPress(): void;
}

/** The round + at the end of a row. */
export function AddButton({ label, isAdded, onPress }: AddButtonProps) {
  const addedColor = useToneColor('meal');
  const backgroundColor = isAdded ? addedColor : getTint('meal', 'fill');
  const circle = (
    <Column align="center" justify="center" style={[styles.circle, { backgroundColor }]}>
      <Icon name={isAdded ? 'check' : 'plus'} tone={isAdded ? 'onAccent' : 'meal'} />
    </Column>
  );
  if (isAdded) {
    return (
      <Column accessible role="img" aria-label={label} style={styles.target}>
        {circle}
      </Column>
    );
  }
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.target}>
      {circle}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { width: sizes.touchTarget, alignItems: 'center' },
  circle: { width: spacing.xxxl, height: spacing.xxxl, borderRadius: radius.pill },
});
