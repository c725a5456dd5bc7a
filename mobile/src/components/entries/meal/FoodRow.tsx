import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionCircle } from '@/components/ui/ActionCircle';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable, type TouchableProps } from '@/components/ui/Touchable';
import { useFormat } from '@/hooks/useFormat';
import { useTracking } from '@/hooks/useTracking';
import { spacing } from '@/theme/tokens';

interface FoodRowProps {
  name: string;
  details: string;
  kcal?: number;
  isSaved?: boolean;
  isExpanded?: boolean;
  onPress(): void;
  /** A `RowAction`. */
  action?: ReactNode;
}

export function FoodRow({ name, details, kcal, action, ...props }: FoodRowProps) {
  const { t } = useTranslation();
  const { calories: showsCalories } = useTracking();
  const { formatNumber } = useFormat();
  return (
    <Row gap="xs">
      <Touchable aria-expanded={props.isExpanded} onPress={props.onPress} style={styles.body}>
        <Row gap="sm">
          <Column grow>
            <Row gap="xs">
              <Text weight="semibold" numberOfLines={2} style={styles.name}>
                {name}
              </Text>
              {props.isSaved && <Icon name="star" size="xs" tone="warning" />}
            </Row>
            <Text variant="caption" tone="textMuted">
              {details}
            </Text>
          </Column>
          {showsCalories && kcal !== undefined && (
            <Column align="flex-end">
              <Text weight="semibold">{formatNumber(kcal)}</Text>
              <Text variant="caption" tone="textMuted">
                {t('units.kcal')}
              </Text>
            </Column>
          )}
        </Row>
      </Touchable>
      {action}
    </Row>
  );
}

export function RowAction({ icon, ...props }: TouchableProps & { icon: IconName }) {
  return (
    <Touchable {...props} style={styles.action}>
      <ActionCircle icon={icon} isFilled={props['aria-checked'] === true} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, paddingVertical: spacing.sm },
  name: { flexShrink: 1 },
  action: { alignItems: 'flex-end' },
});
