import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Area } from '@/theme/palettes';
import { radius, sizes, spacing } from '@/theme/tokens';

import { Button } from './Button';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface NoticeProps {
  icon: IconName;
  area: Area;
  title: string;
  message?: string;
  /** A secondary action, shown as a text button that is aligned with the message. */
  link?: { label: string; onPress(): void };
  /** Compact buttons. */
  children?: ReactNode;
}

export function Notice({ icon, area, title, message, link, children }: NoticeProps) {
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
      {link && (
        <Row style={styles.link}>
          <Button {...link} variant="text" tone={area} />
        </Row>
      )}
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
  // The margins offset the button's padding and the blank part of its touch target.
  link: {
    marginLeft: sizes.icon.md + spacing.md - spacing.sm,
    marginTop: -spacing.sm,
    marginBottom: -spacing.sm,
  },
  buttons: { columnGap: spacing.sm, marginBottom: -spacing.xs },
});
