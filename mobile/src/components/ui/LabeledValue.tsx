import { Column } from './Stack';
import { Text } from './Text';

/** A value above its label. Metrics in one `Row` share its width. */
export function LabeledValue({ value, label }: { value: string; label: string }) {
  return (
    <Column grow align="center" accessible>
      <Text weight="semibold" align="center">
        {value}
      </Text>
      <Text variant="caption" tone="textMuted" align="center">
        {label}
      </Text>
    </Column>
  );
}
