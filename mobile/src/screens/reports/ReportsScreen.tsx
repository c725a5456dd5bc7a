import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RETAINED_REPORT_COUNT } from '@/api/generated/constants';
import { useReports } from '@/components/reports/useReports';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { spacing } from '@/theme/tokens';

import { NoReports } from './NoReports';
import { OlderReports } from './OlderReports';
import { ReportListItem } from './ReportListItem';
import { ReportsNotice } from './ReportsNotice';

export function ReportsScreen() {
  const { t } = useTranslation();
  const reports = useReports();
  const bottomInset = { paddingBottom: useSafeAreaInsets().bottom + spacing.lg };
  const oldestRetained = reports[RETAINED_REPORT_COUNT - 1];
  return (
    <StackScreen area="profile" title={t('reports.title')} isScrollable={reports.length === 0}>
      {reports.length === 0 ? (
        <NoReports />
      ) : (
        <FlatList
          data={reports}
          renderItem={({ item, index }) => (
            <ReportListItem reports={reports} report={item} index={index} />
          )}
          ListHeaderComponent={ReportsNotice}
          ListFooterComponent={oldestRetained && <OlderReports before={oldestRetained.date} />}
          contentContainerStyle={[styles.list, bottomInset]}
        />
      )}
    </StackScreen>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingTop: spacing.xs },
});
