import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { HEALTH_APPEARANCES } from '@/components/entries/healthAppearances';
import { Illustration } from '@/components/Illustration';
import { Column } from '@/components/Stack';
import { Text } from '@/components/Text';
import { getLocalDate } from '@/domain/dates';
import { useAccount } from '@/hooks/useAccount';
import { useToday } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useHealthConnectionState } from '@/hooks/useHealthConnection';

export function ConnectionCard() {
  const { t } = useTranslation();
  const { formatRelativeDate, formatTime } = useFormat();
  const { status, lastImportAt } = useHealthConnectionState();
  const timezone = useAccount((account) => account.timezone);
  const today = useToday();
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
