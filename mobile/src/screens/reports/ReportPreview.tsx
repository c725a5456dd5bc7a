import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Report } from '@/api/types';
import { useReportExcerpt } from '@/components/reports/useReportExcerpt';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { toCalendarDate } from '@/domain/dates';
import { capitalizeText } from '@/domain/text';
import { useFormat } from '@/hooks/useFormat';
import { radius, sizes, spacing } from '@/theme/tokens';

import { useReportMetrics } from './useReportMetrics';

const SHORT_WEEKDAY = { weekday: 'short' } as const;

/** The date, first lines and metrics of a report. A press opens it. */
export function ReportPreview({ report }: { report: Report }) {
  const { t } = useTranslation();
  const getExcerpt = useReportExcerpt();
  const { formatDate } = useFormat();
  const navigation = useNavigation();
  const metrics = useReportMetrics(report.figures);
  const isUnread = report.readAt === null;
  return (
    <Touchable onPress={() => navigation.navigate('Report', { reportId: report.id })}>
      <Card area={isUnread ? 'profile' : undefined} style={styles.card}>
        <Row gap="md" align="flex-start">
          <Column align="center" style={styles.date}>
            <Text variant="caption" weight="semibold" tone="profile">
              {capitalizeText(formatDate(report.date, SHORT_WEEKDAY))}
            </Text>
            <Text variant="subtitle">{toCalendarDate(report.date).getDate()}</Text>
          </Column>
          <Column grow gap="sm">
            <Text numberOfLines={2}>{getExcerpt(report)}</Text>
            <Row wrap style={styles.metrics}>
              {isUnread && <Badge area="profile" label={t('reports.unread')} />}
              {metrics.map(({ area, icon, label, value, unit }) => (
                <Row key={label} gap="xxs">
                  <Icon name={icon} size="xs" tone={area} />
                  <Text variant="caption" tone="textMuted">
                    {t('units.quantity', { value, unit })}
                  </Text>
                </Row>
              ))}
            </Row>
          </Column>
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, borderRadius: radius.bubble },
  date: { minWidth: sizes.badge.sm },
  metrics: { columnGap: spacing.sm, rowGap: spacing.xs },
});
