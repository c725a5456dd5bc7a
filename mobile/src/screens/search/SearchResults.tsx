import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RowList } from '@/components/entries/meal/RowList';
import type { LogAgain } from '@/components/quickAdd/useLogAgain';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { Column } from '@/components/ui/Stack';
import { LockedHistoryNotice } from '@/components/upgrade/UpgradePrompts';
import { isEntry } from '@/domain/entries/entries';
import { groupResultsByDay, type SearchDay } from '@/domain/entries/search';
import { capitalizeText } from '@/domain/text';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme/tokens';

import { EntryResultRow, NoteResultRow } from './ResultRows';
import { useSearchPages, type SearchPages } from './useSearchPages';
import { useSearchResults } from './useSearchResults';

const SKELETON_HEIGHT = 72;

interface SearchResultsProps {
  query: string;
  logAgain: LogAgain;
}

export function SearchResults(props: SearchResultsProps) {
  const paddingBottom = useSafeAreaInsets().bottom + spacing.lg;
  const pages = useSearchPages(props.query);
  // A copy would join the top of the list, and move the rows under the finger.
  const days = groupResultsByDay(
    useSearchResults(props.query, pages).filter(({ record }) => !props.logAgain.isCopy(record.id)),
  );
  return (
    <FlatList
      data={days}
      keyExtractor={({ date }) => date}
      renderItem={({ item }) => <DayResults {...props} day={item} />}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      onEndReached={pages.failure ? undefined : pages.loadNextPage}
      ListHeaderComponent={pages.isDeviceOnly ? <FailureNotice pages={pages} /> : null}
      ListFooterComponent={
        <ListFooter query={props.query} pages={pages} isEmpty={days.length === 0} />
      }
    />
  );
}

function DayResults({ day, ...props }: SearchResultsProps & { day: SearchDay }) {
  const { formatRelativeDate } = useFormat();
  const today = useToday();
  return (
    <Column gap="sm">
      <SectionTitle title={capitalizeText(formatRelativeDate(day.date, today))} />
      <RowList>
        {day.results.map((result) =>
          isEntry(result) ? (
            <EntryResultRow {...props} key={result.record.id} entry={result} />
          ) : (
            <NoteResultRow {...result} key={result.record.id} />
          ),
        )}
      </RowList>
    </Column>
  );
}

function ListFooter(props: { query: string; pages: SearchPages; isEmpty: boolean }) {
  const { t } = useTranslation();
  const { query, pages, isEmpty } = props;
  if (!pages.isComplete && !pages.isDeviceOnly) {
    return pages.failure ? <FailureNotice pages={pages} /> : <Skeleton height={SKELETON_HEIGHT} />;
  }
  if (pages.hasLockedMatches) {
    return <LockedHistoryNotice area="meal" title={t('search.lockedTitle')} />;
  }
  if (!isEmpty) return null;
  return (
    <EmptyState
      icon="magnify"
      area="meal"
      title={t('search.emptyTitle', { query })}
      message={t('search.emptyMessage')}
    />
  );
}

function FailureNotice({ pages }: { pages: SearchPages }) {
  const { t } = useTranslation();
  const isOffline = pages.failure?.code === 'network_unavailable';
  return (
    <Notice
      area="coach"
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={t(isOffline ? 'search.offlineTitle' : 'search.failedTitle')}
      message={t(pages.isDeviceOnly ? 'search.deviceOnly' : 'search.incomplete')}
      link={{ label: t('common.retry'), onPress: pages.loadNextPage }}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
