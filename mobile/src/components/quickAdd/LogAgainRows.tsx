import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AddButton } from '@/components/ui/AddButton';
import { Card } from '@/components/ui/Card';
import { DividedList } from '@/components/ui/DividedList';
import { Row } from '@/components/ui/Stack';
import type { RepeatableEntry } from '@/domain/entries/repeatSuggestions';
import { spacing } from '@/theme/tokens';

import type { LogAgain } from './useLogAgain';
import { CopySourceText } from '../copy/CopySourceText';
import { useCopyText } from '../copy/useCopyText';

interface LogAgainRowsProps {
  /** The entries of each row, which share a date and a meal type. */
  rows: RepeatableEntry[][];
  logAgain: LogAgain;
  describeOccasion(entry: RepeatableEntry): string | undefined;
}

export function LogAgainRows({ rows, logAgain, describeOccasion }: LogAgainRowsProps) {
  const { t } = useTranslation();
  const { describeTitle } = useCopyText();
  return (
    <Card style={styles.card}>
      <DividedList>
        {rows.map((entries) => {
          const name = describeTitle(entries);
          const isLogged = entries.every(logAgain.isLogged);
          return (
            <Row key={entries.map(({ record }) => record.id).join()} gap="sm">
              <CopySourceText
                entries={entries}
                occasion={entries[0] && describeOccasion(entries[0])}
              />
              <AddButton
                label={t(isLogged ? 'quickAdd.loggedLabel' : 'quickAdd.logAgainLabel', { name })}
                isAdded={isLogged}
                onPress={() => logAgain.logEntries(entries)}
              />
            </Row>
          );
        })}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0, paddingRight: spacing.md } });
