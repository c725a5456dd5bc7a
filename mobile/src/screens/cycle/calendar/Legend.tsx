import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/theme/tokens';

import { useMarkAppearances } from './useMarkAppearances';

const MARKS = ['period', 'predicted', 'fertile', 'ovulation'] as const;

/** Hidden from a screen reader, which hears the mark in each day's label. */
export function Legend() {
  const { t } = useTranslation();
  const appearances = useMarkAppearances();
  return (
    <Row gap="xs" justify="space-between" wrap aria-hidden style={styles.legend}>
      {MARKS.map((mark) => (
        <Row key={mark} gap="xs">
          <View style={[styles.swatch, appearances[mark].style]} />
          <Text variant="caption" tone="textMuted">
            {t(`cycle.marks.${mark}`)}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { paddingHorizontal: spacing.md },
  swatch: { width: spacing.md, height: spacing.md, borderRadius: radius.pill },
});
