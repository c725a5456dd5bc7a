import { StyleSheet } from 'react-native';

import type { Report } from '@/api/types';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { capitalizeText } from '@/domain/text';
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
  const { formatDate } = useFormat();
  const previousReport = reports[index - 1];
  if (!previousReport) return <LatestReportCard report={report} />;
  const formatMonth = ({ date }: Report) => formatDate(date, { year: 'numeric', month: 'long' });
  const hasHeading = index === 1 || formatMonth(previousReport) !== formatMonth(report);
  return (
    <Column gap="sm">
      {hasHeading && (
        <Text variant="label" tone="textMuted" role="heading" style={styles.heading}>
          {capitalizeText(formatMonth(report))}
        </Text>
      )}
      <ReportPreview report={report} />
    </Column>
  );
}

const styles = StyleSheet.create({ heading: { marginTop: spacing.sm, marginLeft: spacing.xs } });
