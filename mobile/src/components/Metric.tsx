import { Row } from './Stack';
import { Text } from './Text';

/** A large figure with its unit. */
export function Metric({ value, unit }: { value: string; unit?: string }) {
  return (
    <Row gap="xs" align="baseline" wrap accessible>
      <Text variant="metric">{value}</Text>
      {unit !== undefined && <Text tone="textMuted">{unit}</Text>}
    </Row>
  );
}
