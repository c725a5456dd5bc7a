import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { RECORD_APPEARANCES } from '@/components/entries/recordAppearances';
import { HEALTH_APPEARANCES } from '@/components/health/healthAppearances';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { MISSING_VALUE } from '@/components/ui/Metric';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { StatsDay } from '@/domain/stats/statsDays';
import { useFormat } from '@/hooks/useFormat';
import { useIsSmallWindow } from '@/hooks/useIsSmallWindow';
import { useOpenTrend } from '@/hooks/useOpenTrend';
import { useTracking } from '@/hooks/useTracking';
import type { Area } from '@/theme/palettes';
import { radius, spacing } from '@/theme/tokens';

/** At the default text size. Larger text wraps the row. */
const MIN_TILE_WIDTH = 64;

export function DayTiles({ day, targetGlasses }: { day: StatsDay; targetGlasses: number }) {
  const { t } = useTranslation();
  const { formatNumber, formatWeight } = useFormat();
  const tracking = useTracking();
  const openTrend = useOpenTrend();
  const { glasses, workoutMin, steps, weightKg } = day;
  if (!(tracking.water || tracking.workouts || tracking.steps || tracking.weight)) return null;
  return (
    <Row gap="sm" align="stretch" wrap>
      {tracking.water && (
        <DayTile
          {...RECORD_APPEARANCES.water}
          label={t('entries.types.water')}
          value={`${formatNumber(glasses ?? 0)} / ${formatNumber(targetGlasses)}`}
          onPress={() => openTrend('water')}
        />
      )}
      {tracking.workouts && (
        <DayTile
          {...RECORD_APPEARANCES.workouts}
          label={t('stats.workouts')}
          value={workoutMin ? t('units.minutes', { minutes: formatNumber(workoutMin) }) : null}
          onPress={() => openTrend('workout_minutes')}
        />
      )}
      {tracking.steps && (
        <DayTile
          {...HEALTH_APPEARANCES.steps}
          label={t('health.steps')}
          value={steps === null ? null : formatNumber(steps)}
          onPress={() => openTrend('steps')}
        />
      )}
      {tracking.weight && (
        <DayTile
          {...RECORD_APPEARANCES.weights}
          label={t('entries.types.weights')}
          value={weightKg === null ? null : formatWeight(weightKg)}
          onPress={() => openTrend('weight')}
        />
      )}
    </Row>
  );
}

interface DayTileProps {
  area: Area;
  icon: IconName;
  label: string;
  value: string | null;
  onPress(): void;
}

function DayTile({ area, icon, label, value, onPress }: DayTileProps) {
  const { t } = useTranslation();
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  const variant = useIsSmallWindow() ? 'label' : 'body';
  return (
    <Touchable
      aria-label={`${label} ${value ?? t('stats.noData')}`}
      accessibilityHint={t('trends.openHint')}
      onPress={onPress}
      style={[styles.tile, { flexBasis }]}
    >
      <Card area={area} style={styles.card}>
        <Icon name={icon} tone={area} />
        <Text
          variant={variant}
          weight="semibold"
          tone={value ? 'text' : 'textMuted'}
          align="center"
        >
          {value ?? MISSING_VALUE}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1 },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radius.bubble,
  },
});
