import { useTranslation } from 'react-i18next';
import { SectionList, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { LogAgain } from '@/components/quickAdd/useLogAgain';
import { EmptyState } from '@/components/ui/EmptyState';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/Section';
import { Skeleton } from '@/components/ui/Skeleton';
import { LockedHistoryNotice } from '@/components/upgrade/UpgradePrompts';
import { isEntry } from '@/domain/entries/entries';
import { groupResultsByMonth } from '@/domain/entries/search';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme/tokens';

import { CardSegment } from './CardSegment';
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
  const { formatMonth } = useFormat();
  const pages = useSearchPages(props.query);
  // A copy would join the top of the list, and move the rows under the finger.
  const sections = groupResultsByMonth(
    useSearchResults(props.query, pages).filter(({ record }) => !props.logAgain.isCopy(record.id)),
  ).map(({ startDate, results }) => ({ key: startDate, data: results }));
  return (
    <SectionList
      sections={sections}
      keyExtractor={({ record }) => record.id}
      stickySectionHeadersEnabled={false}
      renderSectionHeader={({ section }) => (
        <View style={styles.heading}>
          <SectionTitle title={formatMonth(section.key)} />
        </View>
      )}
      renderItem={({ item, index, section }) => (
        <CardSegment isFirst={index === 0} isLast={index === section.data.length - 1}>
          {isEntry(item) ? <EntryResultRow {...props} entry={item} /> : <NoteResultRow {...item} />}
        </CardSegment>
      )}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[styles.content, { paddingBottom }]}
      onEndReached={pages.failure ? undefined : pages.loadNextPage}
      ListHeaderComponent={pages.isDeviceOnly ? <FailureNotice pages={pages} /> : null}
      ListHeaderComponentStyle={styles.heading}
      ListFooterComponent={
        <ListFooter query={props.query} pages={pages} isEmpty={sections.length === 0} />
      }
    />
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
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
  heading: { marginBottom: spacing.sm },
});
