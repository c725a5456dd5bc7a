import { useNavigation } from '@react-navigation/native';
import { use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Schemas } from '@/api/types';
import { REPORT_APPEARANCE } from '@/components/reports/reportAppearance';
import { useReportExcerpt } from '@/components/reports/useReportExcerpt';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useRecord } from '@/hooks/useRecords';
import { spacing } from '@/theme/tokens';

import { CardOriginContext } from './CardOriginContext';
import { CardCaption } from './frame/CardCaption';
import { CardFrame } from './frame/CardFrame';

/** The first lines of a report. It has a compact form only after it has been read. */
export function ReportCard({ card }: { card: Schemas['ReportCard'] }) {
  const { t } = useTranslation();
  const getExcerpt = useReportExcerpt();
  const { formatRelativeDate, formatTime } = useFormat();
  const navigation = useNavigation();
  const today = useToday();
  const origin = use(CardOriginContext);
  const report = useRecord('reports', card.reportId);
  if (!report) return null;

  const { area, icon } = REPORT_APPEARANCE;
  const isToday = report.date === today;
  const title = t(isToday ? 'cards.report.tonight' : 'entries.types.reports');
  const detail =
    isToday && origin
      ? formatTime(origin.message.createdAt)
      : formatRelativeDate(report.date, today);
  return (
    <CardFrame
      area={area}
      title={title}
      summary={report.readAt ? { icon, value: detail } : undefined}
    >
      <Touchable
        aria-label={t('cards.report.read')}
        onPress={() => navigation.navigate('Report', { reportId: report.id })}
      >
        <Column gap="sm" style={styles.content}>
          <CardCaption icon={icon} area={area} title={title} detail={detail} />
          <Text variant="letter" numberOfLines={2}>
            {getExcerpt(report)}
          </Text>
          <Text weight="semibold" tone={area}>
            {t('cards.report.read')}
          </Text>
        </Column>
      </Touchable>
    </CardFrame>
  );
}

const styles = StyleSheet.create({ content: { paddingBottom: spacing.md } });
