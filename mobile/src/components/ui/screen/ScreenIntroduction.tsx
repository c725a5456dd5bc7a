import { StyleSheet } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Column } from '../Stack';
import { Text } from '../Text';

/** The large question or headline that opens a single-purpose screen. */
export function ScreenIntroduction({ title, message }: { title: string; message?: string }) {
  return (
    <Column gap="sm" style={styles.introduction}>
      <Text variant="title" role="heading">
        {title}
      </Text>
      {message !== undefined && <Text tone="textMuted">{message}</Text>}
    </Column>
  );
}

const styles = StyleSheet.create({ introduction: { marginBottom: spacing.sm } });
