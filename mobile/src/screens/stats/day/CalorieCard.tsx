import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { DayMetrics } from '@/domain/stats/statsDays';
import { useFormat } from '@/hooks/useFormat';
import { getTint } from '@/theme/theme';
import { sizes, spacing } from '@/theme/tokens';

import { LabeledValue } from '../LabeledValue';
import { MacroBar, MACROS } from '../MacroBar';

interface CalorieCardProps {
  day: DayMetrics;
  targets: Schemas['TargetsRead'];
}

export function CalorieCard({ day, targets }: CalorieCardProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const kcalIn = day.kcalIn ?? 0;
  const remainingKcal = targets.calorieTarget - kcalIn;
  return (
    <Card area="meal" role="group" aria-label={t('entries.fields.kcal')}>
      <Row gap="lg">
        <ProgressRing progress={kcalIn / targets.calorieTarget} area="meal" size="lg">
          <Text variant="metric">{formatNumber(Math.abs(remainingKcal))}</Text>
          <Text variant="caption" tone="textMuted" maxFontSizeMultiplier={1.2}>
            {t(remainingKcal >= 0 ? 'stats.kcalLeft' : 'stats.kcalOver')}
          </Text>
        </ProgressRing>
        <Column grow gap="md">
          {MACROS.map((macro) => (
            <MacroBar
              key={macro}
              macro={macro}
              grams={day[`${macro}G`] ?? 0}
              targetGrams={targets[`${macro}G`]}
            />
          ))}
        </Column>
      </Row>
      <Row style={styles.metrics}>
        <LabeledValue value={formatNumber(kcalIn)} label={t('stats.eaten')} />
        <LabeledValue value={formatNumber(day.kcalOut ?? 0)} label={t('stats.burned')} />
        <LabeledValue value={formatNumber(targets.calorieTarget)} label={t('stats.target')} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  metrics: {
    paddingTop: spacing.md,
    borderTopWidth: sizes.border,
    borderTopColor: getTint('meal', 'border'),
  },
});
