import { StyleSheet } from 'react-native';

import type { RecordOf } from '@/api/types';
import type { FormCollection } from '@/components/entries/recordAppearances';
import { useSummaryContext } from '@/components/entries/useSummaryContext';
import { usePromiseSummary } from '@/components/promises/usePromiseSummary';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/theme/tokens';

import { FIELD_DESCRIBERS } from './describeFields';
import { PreviousText } from './PreviousText';

interface FieldChangesProps<C extends FormCollection> {
  collection: C;
  previous: RecordOf<C>;
  record: RecordOf<C>;
}

/** One row per field that differs: its label, its previous value and its stored value. */
export function FieldChanges<C extends FormCollection>(props: FieldChangesProps<C>) {
  const context = { ...useSummaryContext(), ...usePromiseSummary() };
  const describeFields = FIELD_DESCRIBERS[props.collection];
  const previousFields = describeFields(props.previous, context);
  const changes = describeFields(props.record, context)
    .map(([label, value], index) => ({ label, value, previousValue: previousFields[index]?.[1] }))
    .filter(({ value, previousValue }) => value !== previousValue);
  if (changes.length === 0) return null;
  return (
    <Column gap="xs" style={styles.list}>
      {changes.map(({ label, value, previousValue }) => (
        <Text key={label} variant="caption">
          <Text variant="label">{`${label}  `}</Text>
          {previousValue ? <PreviousText>{previousValue}</PreviousText> : null}
          {previousValue && value ? ' ' : null}
          {value}
        </Text>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ list: { paddingBottom: spacing.sm } });
