import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { spacing } from '@/theme/tokens';

interface HabitRowProps {
  title: string;
  subtitle: string;
  checkbox?: ReactNode;
  accessory: ReactNode;
  onPress?(): void;
}

/** The layout of a promise or a goal in a list. */
export function HabitRow({ title, subtitle, checkbox, accessory, onPress }: HabitRowProps) {
  const text = (
    <>
      <Text weight="semibold" numberOfLines={2}>
        {title}
      </Text>
      <Text variant="caption" tone="textMuted">
        {subtitle}
      </Text>
    </>
  );
  return (
    <Row gap="xs" style={styles.row}>
      {checkbox}
      {onPress ? (
        <Touchable onPress={onPress} style={styles.fill}>
          {text}
        </Touchable>
      ) : (
        <Column grow>{text}</Column>
      )}
      {accessory}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.xs }, fill: { flex: 1 } });
