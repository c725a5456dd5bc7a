import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { Bubble } from '@/components/ui/Bubble';
import { Row } from '@/components/ui/Stack';
import { usePulseStyle } from '@/components/ui/usePulseStyle';
import { useTheme } from '@/theme/theme';
import { durations, radius, spacing, typography } from '@/theme/tokens';

export function TypingIndicator() {
  const { t } = useTranslation();
  return (
    <Bubble isFromUser={false}>
      <Row gap="xs" accessible role="status" aria-label={t('chat.typing')} style={styles.dots}>
        <Dot delayMs={0} />
        <Dot delayMs={durations.fast} />
        <Dot delayMs={durations.fast * 2} />
      </Row>
    </Bubble>
  );
}

function Dot({ delayMs }: { delayMs: number }) {
  const backgroundColor = useTheme().colors.accent;
  return <Animated.View style={[styles.dot, { backgroundColor }, usePulseStyle(delayMs)]} />;
}

const styles = StyleSheet.create({
  dots: { height: typography.body.lineHeight },
  dot: { width: spacing.sm, height: spacing.sm, borderRadius: radius.pill },
});
