import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { opacity, sizes } from '@/theme/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

const MINIMUM_TARGET: ViewStyle = {
  minWidth: sizes.touchTarget,
  minHeight: sizes.touchTarget,
  justifyContent: 'center',
};

/** The base of every control: a thumb-sized target that shows when it is pressed or disabled. */
export function Touchable({ role = 'button', style, ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [
        MINIMUM_TARGET,
        style,
        pressed && { opacity: opacity.pressed },
        props.disabled && { opacity: opacity.disabled },
      ]}
      {...props}
    />
  );
}
