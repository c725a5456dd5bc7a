import { useTranslation } from 'react-i18next';

import { openQuickAdd } from '@/components/quickAdd/QuickAddSheet';
import { REPORT_APPEARANCE } from '@/components/reports/reportAppearance';
import { FirstSyncGate } from '@/components/sync/FirstSyncGate';
import { EmptyState } from '@/components/ui/EmptyState';
import { Column } from '@/components/ui/Stack';
import { useFormat } from '@/hooks/useFormat';

import { useReportRequirement } from './useReportRequirement';

const REPORT_TIME = '21:00';

export function NoReports() {
  const { t } = useTranslation();
  const { formatWallTime } = useFormat();
  const content = useReportRequirement() ?? {
    title: t('reports.empty.title'),
    message: t('reports.empty.message', { time: formatWallTime(REPORT_TIME) }),
    action: { label: t('reports.empty.action'), onPress: openQuickAdd },
  };

  return (
    <FirstSyncGate>
      <Column grow justify="center">
        <EmptyState {...REPORT_APPEARANCE} {...content} />
      </Column>
    </FirstSyncGate>
  );
}
