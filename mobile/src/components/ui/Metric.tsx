import { useWindowDimensions } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Row } from './Stack';
import { Text } from './Text';

/** Replaces a value that is unknown or not logged. */
export const MISSING_VALUE = '–';

export interface MetricProps {
  value: string;
  unit?: string;
  /** A second value in a smaller unit, such as the minutes after the hours. */
  remainder?: { value: string; unit: string };
}

/** A large value with its unit. */
export function Metric({ value, unit, remainder }: MetricProps) {
  const columnGap = spacing.xs * useWindowDimensions().fontScale;
  if (remainder) {
    // A duration such as "6時間26分" must not wrap, so it shrinks to fit.
    return (
      <Text variant="metric" numberOfLines={1} adjustsFontSizeToFit>
        {value}
        <Text tone="textMuted">{` ${unit ?? ''} `}</Text>
        {remainder.value}
        <Text tone="textMuted">{` ${remainder.unit}`}</Text>
      </Text>
    );
  }
  return (
    <Row align="baseline" wrap accessible style={{ columnGap }}>
      <Text variant="metric">{value}</Text>
      {unit !== undefined && <Text tone="textMuted">{unit}</Text>}
    </Row>
  );
}
