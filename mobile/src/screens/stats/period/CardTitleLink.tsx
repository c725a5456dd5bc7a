import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { Area } from '@/theme/palettes';
import { spacing } from '@/theme/tokens';

interface CardTitleLinkProps {
  area: Area;
  icon: IconName;
  title: string;
  hint?: string;
  onPress(): void;
}

export function CardTitleLink({ area, icon, title, hint, onPress }: CardTitleLinkProps) {
  return (
    <Touchable role="link" accessibilityHint={hint} onPress={onPress} style={styles.link}>
      <Row gap="xs">
        <Icon name={icon} size="sm" tone={area} />
        <Text variant="label">{title}</Text>
        <Icon name="chevron-right" size="sm" tone="textMuted" />
      </Row>
    </Touchable>
  );
}

// The touch target is taller than the title, and extends into the card's padding.
const styles = StyleSheet.create({ link: { marginVertical: -spacing.md } });
