import { Switch } from 'react-native';

import { fixedColors } from '@/theme/palettes';
import { useTheme } from '@/theme/theme';

import { ListRow, type ListRowProps } from './ListRow';

interface SwitchRowProps extends Omit<ListRowProps, 'accessory' | 'onPress'> {
  value: boolean;
  onChange(value: boolean): void;
}

export function SwitchRow({ value, onChange, ...props }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <ListRow
      {...props}
      accessory={
        <Switch
          // `Switch` does not translate `aria-label` into the native label.
          accessibilityLabel={props.title}
          value={value}
          onValueChange={onChange}
          thumbColor={fixedColors.white}
          trackColor={{ false: colors.border, true: colors.area[props.area] }}
        />
      }
    />
  );
}
