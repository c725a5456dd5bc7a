import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/theme/tokens';

import { useMarkAppearances } from './useMarkAppearances';

const PERIOD_MARKS = ['period', 'predicted'] as const;
const ALL_MARKS = [...PERIOD_MARKS, 'fertile', 'ovulation'] as const;

/** Hidden from a screen reader, which announces the mark in each day's label. */
export function Legend({ hasFertileWindow }: { hasFertileWindow: boolean }) {
  const { t } = useTranslation();
  const appearances = useMarkAppearances();
  return (
    <Row gap="md" wrap aria-hidden style={styles.legend}>
      {(hasFertileWindow ? ALL_MARKS : PERIOD_MARKS).map((mark) => (
        <Row key={mark} gap="xs">
          <View
            style={[
              styles.swatch,
              appearances[mark].circle ?? [styles.bandSwatch, appearances[mark].band],
            ]}
          />
          <Text variant="caption" tone="textMuted">
            {t(`cycle.marks.${mark}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { paddingHorizontal: spacing.md, paddingTop: spacing.xs, rowGap: spacing.xs },
  bandSwatch: { width: spacing.lg + spacing.xs },
  swatch: { width: spacing.md, height: spacing.md, borderRadius: radius.pill },
});
