import { useTranslation } from 'react-i18next';

import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { EntryRow } from '@/components/entries/EntryRow';
import { openQuickAdd } from '@/components/quickAdd/QuickAddSheet';
import { Section } from '@/components/Section';
import { Column, Row } from '@/components/Stack';
import { Text } from '@/components/Text';
import type { LocalDate } from '@/domain/dates';
import { listDayEntries } from '@/domain/entries';
import { useEntryLists } from '@/hooks/useRecords';

export function DayEntries({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  const entries = listDayEntries(useEntryLists(), date);
  const addAction = { label: t('common.add'), onPress: () => openQuickAdd(date) };

  if (entries.length === 0) {
    return (
      <Section>
        <EmptyState
          icon="notebook-outline"
          area="meal"
          title={t('stats.noEntriesTitle')}
          message={t('stats.noEntriesMessage')}
          action={addAction}
        />
      </Section>
    );
  }
  return (
    <Section>
      <Row justify="space-between">
        <Text variant="heading" role="heading">
          {t('stats.entries')}
        </Text>
        <Button {...addAction} variant="text" tone="meal" />
      </Row>
      <Column gap="xs" role="list" aria-label={t('stats.entries')}>
        {entries.map((entry) => (
          <EntryRow key={entry.record.id} entry={entry} />
        ))}
      </Column>
    </Section>
  );
}
