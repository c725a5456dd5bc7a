import { useTranslation } from 'react-i18next';

import { HEALTH_APPEARANCES } from '@/components/health/healthAppearances';
import { useHealthConnectionState } from '@/components/health/useHealthConnection';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Illustration } from '@/components/ui/Illustration';
import { Column } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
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
      <Column align="center" gap="sm">
        <Illustration {...HEALTH_APPEARANCES.connection} />
        <Text variant="subtitle" align="center">
          {t('entries.types.healthDays')}
        </Text>
        {status === 'connected' && (
          <Badge icon="check" area="goal" label={t('health.statuses.connected')} />
        )}
        <Text tone="textMuted" align="center">
          {lastImportAt
            ? t('health.lastSync', {
                date: formatRelativeDate(getLocalDate(lastImportAt, timezone), today),
                time: formatTime(lastImportAt),
              })
            : t('health.introduction')}
        </Text>
      </Column>
    </Card>
  );
}
