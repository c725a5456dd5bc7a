import { StyleSheet } from 'react-native';

import type { Area } from '@/theme/palettes';
import { useTheme } from '@/theme/theme';
import { radius, sizes } from '@/theme/tokens';

import { Icon } from './Icon';
import { Column } from './Stack';

/** The mark of a checkbox or radio button. The control around it has the role and the state. */
export function CheckCircle({ isChecked, area }: { isChecked: boolean; area: Area }) {
  const { colors } = useTheme();
  const fill = isChecked
    ? { backgroundColor: colors.area[area] }
    : { borderWidth: sizes.border, borderColor: colors.textMuted };
  return (
    <Column align="center" justify="center" style={[styles.circle, fill]}>
      {isChecked && <Icon name="check" size="sm" tone="onAccent" />}
    </Column>
  );
}

const styles = StyleSheet.create({
  circle: { width: sizes.icon.lg, height: sizes.icon.lg, borderRadius: radius.pill },
});
