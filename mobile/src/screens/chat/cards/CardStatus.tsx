import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/Icon';
import { Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { Tone } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

interface CardStatusProps {
  text: string;
  icon?: IconName;
  iconTone?: Tone;
}

export function CardStatus({ text, icon, iconTone = 'textMuted' }: CardStatusProps) {
  return (
    <Row gap="xs" style={styles.status}>
      {icon && <Icon name={icon} size="xs" tone={iconTone} />}
      <Text variant="caption" tone="textMuted">
        {text}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ status: { paddingVertical: spacing.sm } });
