import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/EmptyState';
import { ErrorState } from '@/components/ErrorState';
import { openQuickAdd } from '@/components/quickAdd/QuickAddSheet';
import { REPORT_APPEARANCE } from '@/components/reports/reportAppearance';
import { Skeleton } from '@/components/Skeleton';
import { Column } from '@/components/Stack';
import { useAccountSession } from '@/hooks/useAuth';
import { useFormat } from '@/hooks/useFormat';
import { useHasSynced, useSyncFailure } from '@/hooks/useSyncStatus';

import { useReportRequirement } from './useReportRequirement';

const REPORT_TIME = '21:00';
const SKELETON_HEIGHT = 104;

export function NoReports() {
  const { t } = useTranslation();
  const { formatWallTime } = useFormat();
  const { replica } = useAccountSession();
  const hasSynced = useHasSynced();
  const syncFailure = useSyncFailure();
  const content = useReportRequirement() ?? {
    title: t('reports.empty.title'),
    message: t('reports.empty.message', { time: formatWallTime(REPORT_TIME) }),
    action: { label: t('reports.empty.action'), onPress: openQuickAdd },
  };

  if (!hasSynced && syncFailure) {
    return <ErrorState failure={syncFailure} onRetry={replica.synchronize} />;
  }
  if (!hasSynced) return <Skeleton height={SKELETON_HEIGHT} />;
  return (
    <Column grow justify="center">
      <EmptyState {...REPORT_APPEARANCE} {...content} />
    </Column>
  );
}
