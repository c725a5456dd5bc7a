import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Report } from '@/api/types';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { collapseWhitespace } from '@/domain/text';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { radius, spacing } from '@/theme/tokens';

const DATE_WITH_YEAR = { year: 'numeric', month: 'short', day: 'numeric' } as const;

/** The date and first lines of a report. A press opens it. */
export function ReportPreview({ report }: { report: Report }) {
  const { t } = useTranslation();
  const { formatDate, formatRelativeDate } = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const isCurrentYear = report.date.slice(0, 4) === today.slice(0, 4);
  const isUnread = report.readAt === null;
  const tone = isUnread ? 'profile' : 'textMuted';
  return (
    <Touchable onPress={() => navigation.navigate('Report', { reportId: report.id })}>
      <Card area={isUnread ? 'profile' : undefined} style={styles.card}>
        <Row gap="sm">
          <Icon name={isUnread ? 'email' : 'email-open-outline'} size="sm" tone={tone} />
          <Text variant="label" tone={tone} style={styles.date}>
            {isCurrentYear
              ? formatRelativeDate(report.date, today)
              : formatDate(report.date, DATE_WITH_YEAR)}
          </Text>
          {isUnread && <Badge area="profile" label={t('reports.unread')} />}
        </Row>
        <Text variant="letter" numberOfLines={2}>
          {collapseWhitespace(report.body)}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.md, borderRadius: radius.bubble },
  date: { flex: 1 },
});
