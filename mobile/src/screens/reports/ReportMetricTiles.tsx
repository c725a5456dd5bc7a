import { StyleSheet } from 'react-native';

import type { Report } from '@/api/types';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';

import { useReportMetrics } from './useReportMetrics';

/** Tiles wrap when their text does not fit in one row. */
export function ReportMetricTiles({ figures }: { figures: Report['figures'] }) {
  return (
    <Row gap="sm" align="stretch" wrap>
      {useReportMetrics(figures).map(({ area, icon, label, value, caption }) => (
        <Card key={label} area={area} accessible style={styles.tile}>
          <Row gap="xs">
            <Icon name={icon} size="sm" tone={area} />
            <Text variant="label">{label}</Text>
          </Row>
          <Text variant="metric">{value}</Text>
          <Text variant="caption" tone="textMuted">
            {caption}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, minWidth: '30%', gap: spacing.xxs, padding: spacing.md },
});
