import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Phase } from '@/domain/cycle/cycle';
import type { Area } from '@/theme/palettes';
import { useTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';

export const PHASE_AREAS: Record<Phase, Area> = {
  menstrual: 'cycle',
  follicular: 'water',
  ovulatory: 'goal',
  luteal: 'profile',
  between: 'profile',
};

/** Names the ring's colours. Hidden from a screen reader, which hears the current phase. */
export function PhaseLegend({ phases }: { phases: readonly Phase[] }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Row gap="md" wrap aria-hidden style={styles.legend}>
      {phases.map((phase) => (
        <Row key={phase} gap="xs">
          <View style={[styles.swatch, { backgroundColor: colors.area[PHASE_AREAS[phase]] }]} />
          <Text variant="caption" tone="textMuted">
            {t(`cycle.shortPhases.${phase}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { rowGap: spacing.xs },
  swatch: { width: spacing.sm, height: spacing.sm, borderRadius: radius.pill },
});
