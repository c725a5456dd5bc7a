import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { CheckCircle } from '@/components/ui/CheckCircle';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useServices } from '@/services/services';
import type { Area } from '@/theme/palettes';
import { useTheme } from '@/theme/theme';
import { radius, sizes, spacing } from '@/theme/tokens';

interface ChoiceCardProps {
  role: 'radio' | 'checkbox';
  /** Two tiles fit side by side in a wrapping row. */
  layout: 'row' | 'tile';
  area: Area;
  picture: ReactNode;
  label: string;
  hint?: string;
  isSelected: boolean;
  onPress(): void;
}

export function ChoiceCard({ area, picture, label, hint, isSelected, ...props }: ChoiceCardProps) {
  const { colors } = useTheme();
  const { haptics } = useServices();
  const isTile = props.layout === 'tile';
  const checkCircle = <CheckCircle isChecked={isSelected} area={area} />;

  function handlePress(): void {
    haptics.playTap();
    props.onPress();
  }

  return (
    <Touchable
      role={props.role}
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={hint}
      onPress={handlePress}
      style={isTile && styles.tile}
    >
      <Card area={isSelected ? area : undefined} style={isTile && styles.tileCard}>
        {isTile ? (
          <>
            {picture}
            <Text weight="semibold">{label}</Text>
            <View style={styles.tileCheck}>{checkCircle}</View>
          </>
        ) : (
          <Row gap="md">
            {picture}
            <Column grow>
              <Text weight="semibold">{label}</Text>
              {hint !== undefined && (
                <Text variant="label" weight="regular" tone="textMuted">
                  {hint}
                </Text>
              )}
            </Column>
            {checkCircle}
          </Row>
        )}
      </Card>
      {isSelected && (
        <View
          style={[StyleSheet.absoluteFill, styles.outline, { borderColor: colors.area[area] }]}
        />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexBasis: '40%', flexGrow: 1 },
  tileCard: { flexGrow: 1, justifyContent: 'space-between' },
  tileCheck: { position: 'absolute', top: spacing.lg, right: spacing.lg },
  outline: { borderWidth: sizes.selectedBorder, borderRadius: radius.card },
});
