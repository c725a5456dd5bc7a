import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Area } from '@/theme/palettes';
import type { Tone } from '@/theme/theme';
import { sizes, spacing } from '@/theme/tokens';

import { Icon, type IconName } from './Icon';
import { IconBadge } from './IconBadge';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ListRowProps {
  icon: IconName;
  area: Area;
  title: string;
  subtitle?: string;
  subtitleTone?: Tone;
  /** Replaces the chevron of a row with `onPress`. */
  accessory?: ReactNode;
  onPress?(): void;
}

export function ListRow({ onPress, ...props }: ListRowProps) {
  const content = (
    <Row gap="md" style={styles.row}>
      <IconBadge icon={props.icon} area={props.area} />
      <Column grow>
        <Text weight="semibold" numberOfLines={2}>
          {props.title}
        </Text>
        {props.subtitle !== undefined && (
          <Text variant="caption" tone={props.subtitleTone ?? 'textMuted'}>
            {props.subtitle}
          </Text>
        )}
      </Column>
      {props.accessory ?? (onPress && <Icon name="chevron-right" tone="textMuted" />)}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.control, paddingVertical: spacing.xs },
});
