import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { opacity, sizes } from '@/theme/tokens';

import { useSinglePress } from './useSinglePress';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  /** If it returns a promise, presses are ignored until that settles. */
  onPress?(): unknown;
  /** Takes every press, however fast: for steppers, keypads and paging arrows. */
  isRepeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

const MINIMUM_TARGET: ViewStyle = {
  minWidth: sizes.touchTarget,
  minHeight: sizes.touchTarget,
  justifyContent: 'center',
};

/** The base of every control: a thumb-sized target that shows when it is pressed or disabled. */
export function Touchable({
  role = 'button',
  style,
  onPress,
  isRepeatable,
  ...props
}: TouchableProps) {
  const handleSinglePress = useSinglePress(onPress);
  return (
    <Pressable
      role={role}
      onPress={isRepeatable ? () => onPress?.() : handleSinglePress}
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
