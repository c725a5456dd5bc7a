import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { REPORT_APPEARANCE } from '@/components/reports/reportAppearance';
import { ReportPreview } from '@/components/reports/ReportPreview';
import { useHasFeature } from '@/hooks/useFeature';
import { useReports } from '@/hooks/useReports';
import { spacing } from '@/theme/tokens';

export function ReportsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [latestReport] = useReports();
  const isLocked = !useHasFeature('reports') && !latestReport;
  return (
    <Card style={styles.card}>
      <ListRow
        {...REPORT_APPEARANCE}
        title={t('reports.title')}
        subtitle={t(latestReport ? 'reports.openList' : 'reports.summary')}
        accessory={isLocked ? <Icon name="lock" size="sm" tone="textMuted" /> : undefined}
        onPress={() => navigation.navigate('Reports')}
      />
      {latestReport && <ReportPreview report={latestReport} />}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, paddingVertical: spacing.md } });
