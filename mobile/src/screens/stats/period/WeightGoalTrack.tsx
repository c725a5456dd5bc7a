import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Schemas } from '@/api/types';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useAnimatedProgress } from '@/components/ui/useAnimatedProgress';
import { useFormat } from '@/hooks/useFormat';
import { shadows, useTheme, useToneColor } from '@/theme/theme';
import { radius } from '@/theme/tokens';

const MARKER_SIZE = 20;
const MARKER_BORDER_WIDTH = 3;

export function WeightGoalTrack({ goal }: { goal: Schemas['WeightGoalRead'] }) {
  const { t } = useTranslation();
  const { formatNumber, formatWeight } = useFormat();
  const { colors } = useTheme();
  const tone = goal.isReached ? 'goal' : 'weight';
  const color = useToneColor(tone);
  const animatedProgress = useAnimatedProgress(goal.progress);
  const markerPosition = useAnimatedStyle(() => ({ left: `${animatedProgress.get() * 100}%` }));
  const markerColors = { backgroundColor: color, borderColor: colors.surface };
  return (
    <Column gap="xs" accessible>
      <View style={styles.track}>
        <ProgressBar progress={goal.progress} color={color} />
        <Animated.View style={[styles.marker, markerColors, markerPosition]} />
      </View>
      <Row gap="sm" justify="space-between" wrap>
        <Column>
          <Text weight="semibold">{formatWeight(goal.startKg)}</Text>
          <Text variant="caption" tone="textMuted">
            {t('statsCharts.start')}
          </Text>
        </Column>
        <Text variant="label" tone={tone}>
          {t('statsCharts.progress', { percent: formatNumber(Math.floor(goal.progress * 100)) })}
        </Text>
        <Column align="flex-end">
          <Text weight="semibold">{formatWeight(goal.goalKg)}</Text>
          <Text variant="caption" tone="textMuted">
            {t('statsCharts.goal')}
          </Text>
        </Column>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  track: { height: MARKER_SIZE, justifyContent: 'center' },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: radius.pill,
    borderWidth: MARKER_BORDER_WIDTH,
    boxShadow: shadows.raised,
  },
});
