import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { Card } from '@/components/Card';
import { ProgressBar } from '@/components/ProgressBar';
import { ProgressRing } from '@/components/ProgressRing';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { DayTotals } from '@/domain/entries';
import { useFormat } from '@/hooks/useFormat';
import { getTint, useTheme } from '@/theme/theme';
import { sizes, spacing } from '@/theme/tokens';

const MACROS = ['protein', 'carbs', 'fat'] as const;

interface CalorieCardProps {
  totals: DayTotals;
  targets: Schemas['TargetsRead'];
}

export function CalorieCard({ totals, targets }: CalorieCardProps) {
  const { t } = useTranslation();
  const { formatGrams, formatNumber } = useFormat();
  const { colors } = useTheme();
  const remainingKcal = targets.calorieTarget - totals.kcalIn;
  return (
    <Card area="meal" role="group" aria-label={t('entries.fields.kcal')}>
      <Row gap="lg">
        <ProgressRing progress={totals.kcalIn / targets.calorieTarget} area="meal" size="lg">
          <Text variant="metric">{formatNumber(Math.abs(remainingKcal))}</Text>
          <Text variant="caption" tone="textMuted" maxFontSizeMultiplier={1.2}>
            {t(remainingKcal >= 0 ? 'stats.kcalLeft' : 'stats.kcalOver')}
          </Text>
        </ProgressRing>
        <Column grow gap="md">
          {MACROS.map((macro) => (
            <Column key={macro} gap="xs" accessible>
              <Row justify="space-between" wrap>
                <Text variant="label">{t(`entries.fields.${macro}`)}</Text>
                <Text variant="caption" tone="textMuted">
                  {formatNumber(totals[`${macro}G`])} / {formatGrams(targets[`${macro}G`])}
                </Text>
              </Row>
              <ProgressBar
                progress={totals[`${macro}G`] / targets[`${macro}G`]}
                color={colors.macro[macro]}
              />
            </Column>
          ))}
        </Column>
      </Row>
      <Row style={styles.figures}>
        <Figure value={formatNumber(totals.kcalIn)} label={t('stats.eaten')} />
        <Figure value={formatNumber(totals.kcalOut)} label={t('stats.burned')} />
        <Figure value={formatNumber(targets.calorieTarget)} label={t('stats.target')} />
      </Row>
    </Card>
  );
}

function Figure({ value, label }: { value: string; label: string }) {
  return (
    <Column grow align="center" accessible>
      <Text weight="semibold">{value}</Text>
      <Text variant="caption" tone="textMuted">
        {label}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  figures: {
    paddingTop: spacing.md,
    borderTopWidth: sizes.border,
    borderTopColor: getTint('meal', 'border'),
  },
});
