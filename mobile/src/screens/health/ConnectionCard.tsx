import { useTranslation } from 'react-i18next';

import { HEALTH_APPEARANCES } from '@/components/health/healthAppearances';
import { useHealthConnectionState } from '@/components/health/useHealthConnection';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { getLocalDate } from '@/domain/dates';
import { useAccount } from '@/hooks/useAccount';
import { useCalendarDate } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';

export function ConnectionCard() {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime } = useFormat();
  const { status, lastImportAt } = useHealthConnectionState();
  const timezone = useAccount((account) => account.timezone);
  const today = useCalendarDate();
  return (
    <Card area={HEALTH_APPEARANCES.connection.area}>
      <ListRow
        {...HEALTH_APPEARANCES.connection}
        title={t(`health.statuses.${status}`)}
        subtitle={
          lastImportAt
            ? t('health.lastSync', {
                date: formatRelativeDate(getLocalDate(lastImportAt, timezone), today),
                time: formatTime(lastImportAt),
              })
            : t('health.introduction')
        }
      />
    </Card>
  );
}
