import { StyleSheet } from 'react-native';

import { CheckCircle } from '@/components/ui/CheckCircle';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column } from '@/components/ui/Stack';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { getTint } from '@/theme/theme';
import { radius, sizes, spacing } from '@/theme/tokens';

interface HabitCheckboxProps extends Pick<TouchableProps, 'onPress' | 'disabled'> {
  label: string;
  isChecked: boolean;
  /** Replaces the empty circle. */
  icon?: IconName;
  hint?: string;
}

export function HabitCheckbox({ label, isChecked, icon, hint, ...props }: HabitCheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={hint}
      style={styles.target}
      {...props}
    >
      {icon && !isChecked ? (
        <Column align="center" justify="center" style={styles.iconCircle}>
          <Icon name={icon} size="sm" tone="sleep" />
        </Column>
      ) : (
        <CheckCircle isChecked={isChecked} area="goal" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', marginLeft: -spacing.sm },
  iconCircle: {
    width: sizes.icon.lg,
    height: sizes.icon.lg,
    borderRadius: radius.pill,
    backgroundColor: getTint('sleep', 'fill'),
  },
});
