import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Report } from '@/api/types';
import { RECORD_APPEARANCES } from '@/components/entries/recordAppearances';
import { HEALTH_APPEARANCES } from '@/components/health/healthAppearances';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme/tokens';

const APPEARANCES = { ...RECORD_APPEARANCES, ...HEALTH_APPEARANCES };
const MAX_TILE_COUNT = 3;

/** The first metrics that the day has. Tiles wrap when their text does not fit in one row. */
export function ReportMetricTiles({ figures }: { figures: Report['figures'] }) {
  const { t } = useTranslation();
  return (
    <Row gap="sm" align="stretch" wrap>
      {useTiles(figures).map(({ name, value, unit }) => (
        <Card key={name} area={APPEARANCES[name].area} accessible style={styles.tile}>
          <Row gap="xs">
            <Icon name={APPEARANCES[name].icon} size="sm" tone={APPEARANCES[name].area} />
            <Text variant="label">{t(`reports.figures.${name}`)}</Text>
          </Row>
          <Text variant="metric">{value}</Text>
          <Text variant="caption" tone="textMuted">
            {unit}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

function useTiles(figures: Report['figures']) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const target = figures.waterTargetGlasses;
  const candidates = [
    ['meals', figures.kcalIn, t('units.kcal')],
    ['workouts', figures.workoutMin, t('reports.figures.minutesUnit')],
    ['water', figures.glasses, t('reports.figures.glassesUnit', { target, count: target })],
    ['fasts', figures.fastingHours, t('reports.figures.hoursUnit')],
    ['steps', figures.steps, t('reports.figures.stepsUnit')],
  ] as const;
  const tiles = candidates.flatMap(([name, value, unit]) =>
    value === null
      ? []
      : { name, unit, value: formatNumber(value, Number.isInteger(value) ? 0 : 1) },
  );
  return tiles.slice(0, MAX_TILE_COUNT);
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '30%', gap: spacing.xxs, padding: spacing.md },
});
