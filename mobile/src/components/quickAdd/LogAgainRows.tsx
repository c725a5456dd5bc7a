import { useTranslation } from 'react-i18next';

import { AddButton } from '@/components/ui/AddButton';
import { Row } from '@/components/ui/Stack';
import type { RepeatableEntry } from '@/domain/entries/repeatSuggestions';

import type { LogAgain } from './useLogAgain';
import { CopySourceText } from '../copy/CopySourceText';
import { useCopyText } from '../copy/useCopyText';
import { RowList } from '../entries/meal/RowList';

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
    <RowList>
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
    </RowList>
  );
}
