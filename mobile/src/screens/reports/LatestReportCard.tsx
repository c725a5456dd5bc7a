import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Report } from '@/api/types';
import { useReportExcerpt } from '@/components/reports/useReportExcerpt';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Logo } from '@/components/ui/Logo';
import { Overline } from '@/components/ui/Overline';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { spacing } from '@/theme/tokens';

import { useGreeting } from './useGreeting';

export function LatestReportCard({ report }: { report: Report }) {
  const { t } = useTranslation();
  const getExcerpt = useReportExcerpt();
  const { formatRelativeDate } = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const greeting = useGreeting();
  return (
    <Touchable onPress={() => navigation.navigate('Report', { reportId: report.id })}>
      <Card area="profile" style={styles.card}>
        <Row gap="sm">
          <Logo size="sm" />
          <Column grow>
            <Overline area="profile">{formatRelativeDate(report.date, today)}</Overline>
          </Column>
          {report.readAt === null && <Badge area="profile" label={t('reports.unread')} />}
        </Row>
        <Text variant="subtitle">{greeting}</Text>
        <Text variant="letter" numberOfLines={3}>
          {getExcerpt(report)}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm, padding: spacing.xl } });
