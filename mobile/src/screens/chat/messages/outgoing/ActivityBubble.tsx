import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { Bubble } from '@/components/ui/Bubble';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { usePulseStyle } from '@/components/ui/usePulseStyle';
import { useTheme } from '@/theme/theme';
import { durations, radius, spacing } from '@/theme/tokens';

const DOT_SIZE = spacing.xs + spacing.xxs;

/** Pulsing dots, and what Haru is doing. */
export function ActivityBubble({ label }: { label: string }) {
  return (
    <Bubble isFromUser={false}>
      <Row gap="sm">
        <Row gap="xs">
          <Dot delayMs={0} />
          <Dot delayMs={durations.fast} />
          <Dot delayMs={durations.fast * 2} />
        </Row>
        <Text tone="textMuted" role="status" aria-live="polite" style={styles.label}>
          {label}
        </Text>
      </Row>
    </Bubble>
  );
}

function Dot({ delayMs }: { delayMs: number }) {
  const backgroundColor = useTheme().colors.accent;
  return <Animated.View style={[styles.dot, { backgroundColor }, usePulseStyle(delayMs)]} />;
}

const styles = StyleSheet.create({
  label: { flexShrink: 1 },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: radius.pill },
});
