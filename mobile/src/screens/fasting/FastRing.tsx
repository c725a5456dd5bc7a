import { StyleSheet } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import type { IconName } from '@/components/ui/Icon';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';

/** HH:MM:SS at this size keeps clear of the ring. */
const DIGIT_FONT_SIZE = 40;

interface FastRingProps {
  progress: number;
  label: string;
  value: string;
  detail: string;
  detailIcon?: IconName;
}

export function FastRing({ progress, label, value, detail, detailIcon }: FastRingProps) {
  return (
    <Column align="center" role="timer" accessible style={styles.ring}>
      <ProgressRing progress={progress} area="fasting" size="xl">
        <Column align="center" gap="xs" style={styles.content}>
          <Text variant="caption" tone="textMuted">
            {label}
          </Text>
          <Text
            variant="display"
            numberOfLines={1}
            adjustsFontSizeToFit
            allowFontScaling={false}
            style={styles.digits}
          >
            {value}
          </Text>
          <Badge area="fasting" icon={detailIcon} label={detail} />
        </Column>
      </ProgressRing>
    </Column>
  );
}

const styles = StyleSheet.create({
  ring: { paddingVertical: spacing.sm },
  content: { paddingHorizontal: spacing.xxl },
  digits: { fontSize: DIGIT_FONT_SIZE, fontVariant: ['tabular-nums'] },
});
