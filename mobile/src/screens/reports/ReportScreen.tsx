import type { StaticScreenProps } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Report } from '@/api/types';
import { ErrorState } from '@/components/ui/ErrorState';
import { IconButton } from '@/components/ui/IconButton';
import { StackScreen } from '@/components/ui/screen/StackScreen';
import { Skeleton } from '@/components/ui/Skeleton';
import { useFormat } from '@/hooks/useFormat';
import { useRedactText } from '@/hooks/useTracking';
import { useWrites } from '@/hooks/useWrites';
import { LONG_DATE } from '@/i18n/createFormatter';
import { useServices } from '@/services/services';

import { ReportMetricTiles } from './ReportMetricTiles';
import { ReportText } from './ReportText';
import { useGreeting } from './useGreeting';
import { useOpenedReport } from './useOpenedReport';

const SKELETON_HEIGHT = 460;

export function ReportScreen({ route }: StaticScreenProps<{ reportId: string }>) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { report, failure, refetch } = useOpenedReport(route.params.reportId);
  if (!report) {
    return (
      <StackScreen area="profile" title={t('reports.title')}>
        {failure ? (
          <ErrorState failure={failure} onRetry={refetch} />
        ) : (
          <Skeleton height={SKELETON_HEIGHT} />
        )}
      </StackScreen>
    );
  }
  const title = formatDate(report.date, LONG_DATE);
  return (
    <StackScreen
      area="profile"
      title={title}
      headerAccessory={<ShareButton title={title} report={report} />}
    >
      <ReportText report={report} />
      <ReportMetricTiles figures={report.figures} />
    </StackScreen>
  );
}

function ShareButton({ title, report }: { title: string; report: Report }) {
  const { t } = useTranslation();
  const { device } = useServices();
  const { reportOutcome } = useWrites();
  const greeting = useGreeting();
  const redactText = useRedactText();
  const paragraphs = [
    title,
    greeting,
    ...report.body.split('\n\n').map(redactText).filter(Boolean),
    `${t('reports.suggestion')}\n${redactText(report.suggestion)}`,
    t('reports.signature'),
  ];
  return (
    <IconButton
      icon="share-variant-outline"
      label={t('reports.share')}
      onPress={() => reportOutcome(device.shareText(paragraphs.join('\n\n')))}
    />
  );
}
