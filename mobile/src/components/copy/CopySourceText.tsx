import { StyleSheet } from 'react-native';

import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import type { CopyableEntry } from '@/domain/entries/copies';
import { joinDetails } from '@/domain/text';
import { spacing } from '@/theme/tokens';

import { useCopyText } from './useCopyText';

interface CopySourceTextProps {
  entries: CopyableEntry[];
  /** Precedes the amount, such as "Yesterday's dinner". */
  occasion?: string;
}

/** The name and amount that a copy of `entries` logs. */
export function CopySourceText({ entries, occasion }: CopySourceTextProps) {
  const { describeTitle, describeAmount } = useCopyText();
  return (
    <Column grow style={styles.text}>
      <Text weight="semibold" numberOfLines={2}>
        {describeTitle(entries)}
      </Text>
      <Text variant="caption" tone="textMuted">
        {joinDetails([occasion, describeAmount(entries)])}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ text: { paddingVertical: spacing.sm } });
