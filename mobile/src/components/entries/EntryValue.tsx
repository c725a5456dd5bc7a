import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

export function EntryValue({ value, unit }: { value: string; unit: string }) {
  if (value === '') return null;
  return (
    <Column align="flex-end">
      <Text variant="heading">{value}</Text>
      <Text variant="caption" tone="textMuted">
        {unit}
      </Text>
    </Column>
  );
}
