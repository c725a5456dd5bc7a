import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RECORD_APPEARANCES } from '@/components/entries/recordAppearances';
import { HEALTH_APPEARANCES } from '@/components/health/healthAppearances';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import type { StatsDay } from '@/domain/stats/statsDays';
import { useFormat } from '@/hooks/useFormat';
import { useIsSmallWindow } from '@/hooks/useIsSmallWindow';
import { useOpenTrend } from '@/hooks/useOpenTrend';
import { useTextRelativeWidth } from '@/hooks/useTextRelativeWidth';
import { useTracking } from '@/hooks/useTracking';
import type { Area } from '@/theme/palettes';
import { radius, spacing } from '@/theme/tokens';

const TOPICS = ['water', 'workouts', 'steps', 'weight'] as const;
const MIN_FOUR_COLUMN_WINDOW_WIDTH = 320;

export function DayTiles({ day, targetGlasses }: { day: StatsDay; targetGlasses: number }) {
  const { t } = useTranslation();
  const { formatNumber, formatWeight } = useFormat();
  const tracking = useTracking();
  const openTrend = useOpenTrend();
  const { glasses, workoutMin, steps, weightKg } = day;
  const isNarrow = useTextRelativeWidth() < MIN_FOUR_COLUMN_WINDOW_WIDTH;
  const tileCount = TOPICS.filter((topic) => tracking[topic]).length;
  const hasTwoColumns = isNarrow && tileCount === TOPICS.length;
  if (tileCount === 0) return null;
  return (
    <Row gap="sm" align="stretch" wrap>
      {tracking.water && (
        <DayTile
          {...RECORD_APPEARANCES.water}
          label={t('entries.types.water')}
          value={`${formatNumber(glasses ?? 0)} / ${formatNumber(targetGlasses)}`}
          isHalfWidth={hasTwoColumns}
          onPress={() => openTrend('water')}
        />
      )}
      {tracking.workouts && (
        <DayTile
          {...RECORD_APPEARANCES.workouts}
          label={t('stats.workouts')}
          value={workoutMin ? t('units.minutes', { minutes: formatNumber(workoutMin) }) : null}
          isHalfWidth={hasTwoColumns}
          onPress={() => openTrend('workout_minutes')}
        />
      )}
      {tracking.steps && (
        <DayTile
          {...HEALTH_APPEARANCES.steps}
          label={t('health.steps')}
          value={steps === null ? null : formatNumber(steps)}
          isHalfWidth={hasTwoColumns}
          onPress={() => openTrend('steps')}
        />
      )}
      {tracking.weight && (
        <DayTile
          {...RECORD_APPEARANCES.weights}
          label={t('entries.types.weights')}
          value={weightKg === null ? null : formatWeight(weightKg)}
          isHalfWidth={hasTwoColumns}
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
  isHalfWidth: boolean;
  onPress(): void;
}

function DayTile({ area, icon, label, value, isHalfWidth, onPress }: DayTileProps) {
  const { t } = useTranslation();
  const variant = useIsSmallWindow() ? 'label' : 'body';
  return (
    <Touchable
      aria-label={`${label} ${value ?? t('stats.noData')}`}
      accessibilityHint={t('trends.openHint')}
      onPress={onPress}
      style={[styles.tile, isHalfWidth && styles.halfWidth]}
    >
      <Card area={area} style={styles.card}>
        <Icon name={icon} tone={area} />
        {value === null ? (
          <Text variant="caption" tone="textMuted" numberOfLines={1} adjustsFontSizeToFit>
            {label}
          </Text>
        ) : (
          <Text variant={variant} weight="semibold" align="center">
            {value}
          </Text>
        )}
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, flexBasis: '20%' },
  halfWidth: { flexBasis: '40%' },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xxs,
    paddingHorizontal: spacing.xxs,
    paddingVertical: spacing.sm,
    borderRadius: radius.bubble,
  },
});
