import { StyleSheet } from 'react-native';

import type { Area } from '@/theme/palettes';
import { sizes, spacing } from '@/theme/tokens';

import { Button } from './Button';
import type { IconName } from './Icon';
import { Illustration } from './Illustration';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  area: Area;
  title: string;
  message: string;
  action?: { label: string; onPress(): void };
}

export function EmptyState({ icon, area, title, message, action }: EmptyStateProps) {
  return (
    <Column align="center" gap="md" style={styles.container}>
      <Illustration icon={icon} area={area} />
      <Column gap="xs" style={styles.text}>
        <Text variant="heading" align="center" role="heading">
          {title}
        </Text>
        <Text tone="textMuted" align="center">
          {message}
        </Text>
      </Column>
      {action && <Button {...action} tone={area} isCompact />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { padding: spacing.lg },
  text: { maxWidth: sizes.centeredText },
});
