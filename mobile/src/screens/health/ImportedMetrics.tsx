import { useTranslation } from 'react-i18next';

import { HEALTH_APPEARANCES } from '@/components/health/healthAppearances';
import { useHealthProviderName } from '@/components/health/useHealthConnection';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useCalendarDate } from '@/hooks/useClock';
import { useFormat } from '@/hooks/useFormat';
import { useImportedHealthDays } from '@/hooks/useRecords';

/** Lists what Haru reads, with today's metrics once there are any. */
export function ImportedMetrics() {
  const { t } = useTranslation();
  const { formatNumber, formatDuration } = useFormat();
  const provider = useHealthProviderName();
  const today = useCalendarDate();
  const day = useImportedHealthDays().find(({ date }) => date === today);
  return (
    <Section title={t('health.reads')} footnote={t('health.privacy', { provider })}>
      <ListRow
        {...HEALTH_APPEARANCES.steps}
        title={t('health.steps')}
        subtitle={t(day?.steps ? 'common.today' : 'health.stepsDescription')}
        accessory={day?.steps ? <Text weight="semibold">{formatNumber(day.steps)}</Text> : null}
      />
      <ListRow
        {...HEALTH_APPEARANCES.sleep}
        title={t('health.sleep')}
        subtitle={t(day?.sleepMin ? 'common.today' : 'health.sleepDescription')}
        accessory={
          day?.sleepMin ? <Text weight="semibold">{formatDuration(day.sleepMin)}</Text> : null
        }
      />
    </Section>
  );
}
