import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Area } from '@/theme/palettes';
import { spacing } from '@/theme/tokens';

interface CardCaptionProps {
  icon: IconName;
  area: Area;
  title: string;
  detail?: string;
  /** Leaves room for a button in the card's corner. */
  hasCornerButton?: boolean;
}

/** The small heading of a card whose main content is a number, a list or a text. */
export function CardCaption({ icon, area, title, detail, hasCornerButton }: CardCaptionProps) {
  return (
    <Row gap="sm" style={[styles.row, hasCornerButton && styles.besideButton]}>
      <Icon name={icon} size="sm" tone={area} />
      <Text variant="label" style={styles.title}>
        {title}
      </Text>
      {detail !== undefined && (
        <Text variant="caption" tone="textMuted">
          {detail}
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingTop: spacing.sm + spacing.xxs, paddingBottom: spacing.xxs },
  besideButton: { paddingRight: spacing.xxl },
  title: { flex: 1 },
});
