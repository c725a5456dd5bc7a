import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Area } from '@/theme/palettes';
import { radius, spacing } from '@/theme/tokens';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface NoticeProps {
  icon: IconName;
  area: Area;
  title: string;
  message?: string;
  /** Compact buttons. */
  children?: ReactNode;
}

export function Notice({ icon, area, title, message, children }: NoticeProps) {
  return (
    <Card area={area} role="status" style={styles.card}>
      <Row gap="md" align="flex-start">
        <Icon name={icon} tone={area} />
        <Column grow gap="xxs">
          <Text weight="semibold">{title}</Text>
          {message !== undefined && (
            <Text variant="label" weight="regular" tone="textMuted">
              {message}
            </Text>
          )}
        </Column>
      </Row>
      {children !== undefined && (
        <Row justify="flex-end" wrap style={styles.buttons}>
          {children}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md, borderRadius: radius.bubble },
  buttons: { columnGap: spacing.sm, marginBottom: -spacing.xs },
});
