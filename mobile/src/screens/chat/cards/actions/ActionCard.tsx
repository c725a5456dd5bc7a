import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Area } from '@/theme/palettes';
import { sizes, spacing } from '@/theme/tokens';

import { CardFrame, type CardFrameProps } from '../frame/CardFrame';

interface ActionCardProps extends Pick<CardFrameProps, 'variant' | 'status' | 'actions'> {
  area: Area;
  icon: IconName;
  title: string;
  subtitle: string;
  /** What the operation replaced. */
  previousText?: string;
  /** One button at the end of the row. */
  action?: ReactNode;
}

/** The one-row card of a small change. `status` and `actions` add a footer. */
export function ActionCard({ icon, subtitle, previousText, action, ...props }: ActionCardProps) {
  return (
    <CardFrame {...props}>
      <Row gap="md" style={styles.row}>
        <IconBadge icon={icon} area={props.area} />
        <Column grow>
          {previousText !== undefined && (
            <Text variant="caption" tone="textMuted" style={styles.previous}>
              {previousText}
            </Text>
          )}
          <Text weight="semibold">{props.title}</Text>
          <Text variant="caption" tone="textMuted">
            {subtitle}
          </Text>
        </Column>
        {action && <Column style={styles.action}>{action}</Column>}
      </Row>
    </CardFrame>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: sizes.control, paddingVertical: spacing.xs },
  previous: { textDecorationLine: 'line-through' },
  action: { maxWidth: '40%', marginHorizontal: -spacing.sm },
});
