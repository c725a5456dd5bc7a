import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme/tokens';

interface FoodRowProps {
  name: string;
  details: string;
  kcal?: number;
  icon: IconName;
  isExpanded?: boolean;
  onPress(): void;
}

export function FoodRow({ name, details, kcal, icon, isExpanded, onPress }: FoodRowProps) {
  const { formatKcal } = useFormat();
  return (
    <Touchable aria-expanded={isExpanded} onPress={() => onPress()}>
      <Row gap="sm" style={styles.row}>
        <Column grow>
          <Text weight="semibold" numberOfLines={2}>
            {name}
          </Text>
          <Text variant="caption" tone="textMuted">
            {details}
          </Text>
        </Column>
        {kcal !== undefined && <Text variant="label">{formatKcal(kcal)}</Text>}
        <Icon name={icon} size="lg" tone="meal" />
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.xs } });
