import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { Area } from '@/theme/palettes';
import { useToneColor } from '@/theme/theme';

export function QueryRows({ rows, area }: { rows: Schemas['QueryRow'][]; area: Area }) {
  const color = useToneColor(area);
  return rows.map(({ label, detail, valueText, progress }, index) => (
    <Column key={index} gap="xs" accessible>
      <Row gap="md" align="baseline">
        <Column grow>
          <Text variant="label" numberOfLines={2}>
            {label}
          </Text>
          {detail !== null && (
            <Text variant="caption" tone="textMuted">
              {detail}
            </Text>
          )}
        </Column>
        <Text variant="label" weight="regular" align="right" style={styles.value}>
          {valueText}
        </Text>
      </Row>
      {progress !== null && (
        <ProgressBar progress={progress} initialProgress={progress} color={color} />
      )}
    </Column>
  ));
}

const styles = StyleSheet.create({ value: { maxWidth: '60%' } });
