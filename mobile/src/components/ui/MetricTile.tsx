import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Area } from '@/theme/palettes';
import { spacing } from '@/theme/tokens';

import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Metric, type MetricProps } from './Metric';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface MetricTileProps extends Partial<MetricProps> {
  area: Area;
  icon: IconName;
  label: string;
  caption?: string;
  onPress?(): void;
  children?: ReactNode;
}

/** Tiles in one `Row` with `align="stretch"` share its width and height. */
export function MetricTile(props: MetricTileProps) {
  const card = (
    <Card area={props.area} style={styles.card}>
      <Row gap="sm">
        <Icon name={props.icon} size="sm" tone={props.area} />
        <Text variant="label" style={styles.fill}>
          {props.label}
        </Text>
      </Row>
      {props.value !== undefined && (
        <Metric value={props.value} unit={props.unit} remainder={props.remainder} />
      )}
      {props.children}
      {props.caption !== undefined && (
        <Text variant="caption" tone="textMuted">
          {props.caption}
        </Text>
      )}
    </Card>
  );
  if (!props.onPress) return <Column grow>{card}</Column>;
  return (
    <Touchable onPress={props.onPress} style={styles.fill}>
      {card}
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, gap: spacing.xs }, fill: { flex: 1 } });
