import { StyleSheet } from 'react-native';

import type { Report } from '@/api/types';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme/tokens';

import { LatestReportCard } from './LatestReportCard';
import { ReportPreview } from './ReportPreview';

interface ReportListItemProps {
  /** Newest first. */
  reports: readonly Report[];
  report: Report;
  index: number;
}

/** The newest report is a large card. The others are rows under their month. */
export function ReportListItem({ reports, report, index }: ReportListItemProps) {
  const { formatMonth } = useFormat();
  const previousReport = reports[index - 1];
  if (!previousReport) return <LatestReportCard report={report} />;
  const hasHeading = index === 1 || formatMonth(previousReport.date) !== formatMonth(report.date);
  return (
    <Column gap="sm">
      {hasHeading && (
        <Text variant="label" tone="textMuted" role="heading" style={styles.heading}>
          {formatMonth(report.date)}
        </Text>
      )}
      <ReportPreview report={report} />
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.sm, marginLeft: spacing.xs } });
