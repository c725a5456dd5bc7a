import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/theme';
import { radius, sizes, spacing } from '@/theme/tokens';

import { Text } from './Text';

interface BubbleProps {
  isFromUser: boolean;
  text?: string;
  children?: ReactNode;
}

export function Bubble({ isFromUser, text, children }: BubbleProps) {
  const { colors } = useTheme();
  const senderStyle = isFromUser
    ? [styles.user, { backgroundColor: colors.accent }]
    : [styles.coach, { backgroundColor: colors.surface, borderColor: colors.border }];
  return (
    <View style={[styles.bubble, senderStyle]}>
      {children}
      {text !== undefined && <Text tone={isFromUser ? 'onAccent' : 'text'}>{text}</Text>}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    paddingHorizontal: spacing.md + spacing.xxs,
    paddingVertical: spacing.sm + spacing.xxs,
    borderRadius: radius.bubble,
  },
  user: { alignSelf: 'flex-end', maxWidth: '84%', borderBottomRightRadius: radius.tail },
  coach: {
    alignSelf: 'flex-start',
    maxWidth: '92%',
    borderWidth: sizes.border,
    borderBottomLeftRadius: radius.tail,
  },
});
