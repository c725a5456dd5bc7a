import { StyleSheet } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import { MISSING_VALUE } from '@/components/ui/Metric';
import { ProgressRing } from '@/components/ui/ProgressRing';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useIsSmallWindow } from '@/hooks/useIsSmallWindow';
import type { Area } from '@/theme/palettes';

/** The header does not scroll, so its text grows less than the same metrics do in Stats. */
const MAX_FONT_SCALE = 1.2;

interface HeaderMetricProps {
  icon: IconName;
  area: Area;
  /** Omitted for a metric without a target, which has a badge in place of the ring. */
  progress?: number;
  value: string | undefined;
  label: string;
}

export function HeaderMetric({ icon, area, progress, value, label }: HeaderMetricProps) {
  const isSmallWindow = useIsSmallWindow();
  return (
    <Row gap={isSmallWindow ? 'xs' : 'sm'} style={styles.shrink}>
      {progress === undefined ? (
        <IconBadge icon={icon} area={area} size="xs" />
      ) : (
        <ProgressRing progress={progress} area={area} size={isSmallWindow ? 'xs' : 'sm'}>
          <Icon name={icon} size="xs" tone={area} />
        </ProgressRing>
      )}
      <Column style={styles.shrink}>
        <Text variant="label" maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {value ?? MISSING_VALUE}
        </Text>
        <Text
          variant="caption"
          tone="textMuted"
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={MAX_FONT_SCALE}
        >
          {label}
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({ shrink: { flexShrink: 1 } });
