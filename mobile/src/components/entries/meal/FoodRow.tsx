import { StyleSheet } from 'react-native';

import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme/tokens';

import { Icon, type IconName } from '../../Icon';
import { Column, Row } from '../../Stack';
import { Text } from '../../Text';
import { Touchable } from '../../Touchable';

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
