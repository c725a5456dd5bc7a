import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { REPORT_APPEARANCE } from '@/components/reports/reportAppearance';
import { useReportExcerpt } from '@/components/reports/useReportExcerpt';
import { useReports } from '@/components/reports/useReports';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { ProMaxAccessory } from '@/components/upgrade/ProMaxBadge';
import { useHasFeature } from '@/hooks/useFeature';
import { spacing } from '@/theme/tokens';

/** The first lines of the latest report. A press opens the list. */
export function ReportsCard() {
  const { t } = useTranslation();
  const getExcerpt = useReportExcerpt();
  const navigation = useNavigation();
  const [latestReport] = useReports();
  const isLocked = !useHasFeature('reports') && !latestReport;
  const isUnread = latestReport?.readAt === null;
  return (
    <Touchable onPress={() => navigation.navigate('Reports')}>
      <Card area="profile" style={styles.card}>
        <Row gap="sm">
          <Icon name={REPORT_APPEARANCE.icon} tone="profile" />
          <Text variant="label" style={styles.title}>
            {t('reports.title')}
          </Text>
          {isLocked && <ProMaxAccessory />}
          {isUnread && <Badge area="profile" label={t('reports.unread')} />}
          {!isLocked && !isUnread && <Icon name="chevron-right" tone="textMuted" />}
        </Row>
        <Text variant="letter" numberOfLines={3}>
          {latestReport ? getExcerpt(latestReport) : t('reports.summary')}
        </Text>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.sm }, title: { flex: 1 } });
