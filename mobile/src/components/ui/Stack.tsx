import { View, type ViewProps, type ViewStyle } from 'react-native';

import { spacing } from '@/theme/tokens';

interface StackProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the free space of its parent. */
  grow?: boolean;
}

export function Column({ gap, align, justify, grow, style, ...props }: StackProps) {
  const layout: ViewStyle = {
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: grow ? 1 : undefined,
  };
  return <View style={[layout, style]} {...props} />;
}

export function Row({ align = 'center', wrap, style, ...props }: StackProps & { wrap?: boolean }) {
  const layout: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };
  return <Column align={align} style={[layout, style]} {...props} />;
}
